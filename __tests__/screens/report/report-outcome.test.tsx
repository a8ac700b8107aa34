import {
    advanceClock,
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { moveFromOrigin, placeFactory } from '../../../test-data/factories'
import { DEFAULT_FILTERS } from '../../../src/domain/filters'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { pickSpecies } from '../../support/report-form'

const reportSpawnAt = async coordinate => {
    fireEvent(screen.getByTestId('Map'), 'longPress', coordinate)
    await flushUpdates()
    await pickSpecies('Pidgey')
    await press('button', 'Send report')
}

describe('after a report', () => {
    it.each([
        [300, 'Scan now'],
        [900, 'Scan here'],
    ])(
        '%i m from the player, the map offers "%s"',
        async (distanceM, expectedLabel) => {
            await launchApp()

            await reportSpawnAt(moveFromOrigin(distanceM))

            expect(
                screen.getByRole('button', { name: expectedLabel }),
            ).toBeOnTheScreen()
        },
    )

    it('that the filters hide, the toast says so', async () => {
        await launchApp({
            storedSlices: { filters: { ...DEFAULT_FILTERS, minIv: 90 } },
        })

        await reportSpawnAt(moveFromOrigin(50))

        expect(screen.getByText(/your filters hide it/)).toBeOnTheScreen()
    })

    it('a later scan of another area does not list it on the radar', async () => {
        await launchApp()
        await reportSpawnAt(moveFromOrigin(900))
        await advanceClock(2000)
        await press('button', 'Go to my location')

        await press('button', 'Scan now')
        await press('tab', 'Radar')

        expect(screen.getByRole('heading', { name: 'Radar' })).toBeOnTheScreen()
        expect(screen.queryByText('Pidgey')).toBeNull()
    })
})

describe('before a report', () => {
    it.each([
        [390, true],
        [410, false],
    ])('a gym %i m away is preselected: %s', async (distanceM, expected) => {
        const { server } = await launchApp()
        await server.addPlace(
            placeFactory.build({ kind: 'gym', ...moveFromOrigin(distanceM) }),
        )

        await press('tab', 'Report')
        await press('radio', 'Raid')
        await flushUpdates()

        expect(screen.queryByText('Fern Fountain') !== null).toBe(expected)
    })

    it('a blocked player is told so', async () => {
        const server = createTestServer()
        server.store.identifyDevice(TEST_DEVICE_IDS['player-1']).isBlocked =
            true
        await launchApp({ server, deviceId: TEST_DEVICE_IDS['player-1'] })

        await press('tab', 'Report')
        await flushUpdates()

        expect(screen.getByText(/has blocked this device/)).toBeOnTheScreen()
    })
})
