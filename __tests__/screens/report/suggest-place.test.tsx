import {
    createTestServer,
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { moveFromOrigin, placeFactory } from '../../../test-data/factories'
import { AxiosError } from 'axios'

const openPlaceForm = async options => {
    const app = await launchApp(options)
    await press('tab', 'Report')
    await press('radio', 'Place')
    await flushUpdates()
    return app
}

const openModalFromRaidForm = async () => {
    await launchApp()
    await press('tab', 'Report')
    await press('radio', 'Raid')
    await press('radio', 'Mega')
    await press('button', 'Choose a gym')
    await press('button', 'Add a missing place')
}

describe('adding a missing place', () => {
    it('stores it unconfirmed and shows it on the map without a scan', async () => {
        const { server } = await openPlaceForm()
        await typeText('Name', 'Old Mill')

        await press('button', 'Add place')

        expect(server.store.places).toMatchObject([
            { name: 'Old Mill', isUnconfirmed: true },
        ])
        expect(
            screen.getByRole('button', { name: 'Old Mill, Stop' }),
        ).toBeOnTheScreen()
    })

    it('offers the places within 40 m first', async () => {
        const server = createTestServer()
        await server.addPlace(
            placeFactory.build({ name: 'Old Mill', ...moveFromOrigin(39) }),
        )
        await server.addPlace(
            placeFactory.build({ name: 'Far Gate', ...moveFromOrigin(41) }),
        )

        await openPlaceForm({ server })

        expect(
            screen.getByRole('button', { name: 'Old Mill · Stop · 39 m' }),
        ).toBeOnTheScreen()
        expect(screen.queryByText('Far Gate')).toBeNull()
    })

    it('cleans a pasted name', async () => {
        await openPlaceForm()

        await typeText('Name', '\n  Old\r\nMill')

        expect(screen.getByLabelText('Name').props.value).toBe('Old Mill')
    })

    it('stores one place when a retry follows a lost response', async () => {
        const server = createTestServer()
        let attemptCount = 0
        const adapter = async config => {
            const response = await server.adapter(config)
            if (config.url === '/place-suggestions' && ++attemptCount === 1)
                throw new AxiosError(
                    'timeout exceeded',
                    AxiosError.ECONNABORTED,
                    config,
                )
            return response
        }
        await openPlaceForm({ server: { ...server, adapter } })
        await typeText('Name', 'Old Mill')
        await press('button', 'Add place')

        await press('button', 'Retry')

        expect(attemptCount).toBe(2)
        expect(server.store.places).toHaveLength(1)
    })
})

describe('adding a missing place from a place picker', () => {
    it('selects the new place and keeps the draft', async () => {
        await openModalFromRaidForm()
        await typeText('Name', 'Old Mill')

        await press('button', 'Add place')

        expect(
            screen.getByRole('button', { name: /^Old Mill · Gym/ }),
        ).toBeOnTheScreen()
        expect(screen.getByRole('radio', { name: 'Mega' })).toBeChecked()
    })

    it('asks before discarding a typed name', async () => {
        await openModalFromRaidForm()
        await typeText('Name', 'Old Mill')

        fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1))
        await press('button', 'Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old Mill')
    })
})
