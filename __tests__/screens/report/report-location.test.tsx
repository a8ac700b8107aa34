import { ORIGIN, moveFromOrigin } from '../../../test-data/factories'
import {
    PLACES,
    getPinCoordinate,
    launchForm,
    openForm,
    pickSpecies,
    sendReport,
} from '../../support/report-form'
import {
    createTestServer,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { screen, within } from '@testing-library/react-native'
import { fireMapEvent } from '../../support/moderation'

const WITHOUT_LOCATION = { phoneState: { allowsLocation: false } }
const elsewhere = moveFromOrigin(290)

const listPickerRows = () =>
    within(screen.getByLabelText('Choose a stop'))
        .queryAllByRole('button', { name: /· Stop ·/ })
        .map(row => row.props.accessibilityLabel)

describe('the pin', () => {
    it.each(['Spawn', 'Place'])(
        'of the %s form follows the GPS fix',
        async typeLabel => {
            const { updatePhone } = await launchForm(typeLabel)

            await updatePhone({ position: elsewhere })

            expect(getPinCoordinate()).toEqual(elsewhere)
        },
    )

    it('stays where the player moved it', async () => {
        const { updatePhone } = await launchForm('Spawn')
        await fireMapEvent('Pin map', 'press', moveFromOrigin(50))

        await updatePhone({ position: elsewhere })
        await press('tab', 'Map')
        await press('tab', 'Report')

        expect(getPinCoordinate()).toEqual(moveFromOrigin(50))
    })

    it('follows the GPS fix again after a reset', async () => {
        const { updatePhone } = await launchForm('Spawn')
        await fireMapEvent('Pin map', 'press', moveFromOrigin(50))

        await press('button', 'Move the pin to my location')
        await updatePhone({ position: elsewhere })

        expect(getPinCoordinate()).toEqual(elsewhere)
    })

    it('is required with location refused', async () => {
        const { client } = await launchForm('Spawn', WITHOUT_LOCATION)
        await pickSpecies('Gible')

        expect(await sendReport(client)).toBeUndefined()
        expect(screen.getByRole('alert')).toHaveTextContent(
            'Tap the map to place the pin.',
        )
    })

    it('can be placed anywhere on the large map', async () => {
        const { client } = await launchForm('Spawn', WITHOUT_LOCATION)
        await pickSpecies('Gible')
        await press('button', 'Open a larger map')
        await fireMapEvent('Large pin map', 'press', { lat: -16.8, lon: 179.9 })
        await press('button', 'Done')

        expect(await sendReport(client)).toMatchObject({
            lat: -16.8,
            lon: 179.9,
        })
    })
})

describe('the preselected place', () => {
    it('follows a walking player', async () => {
        const { client, updatePhone } = await launchForm('Lure')

        await updatePhone({ position: elsewhere })

        expect((await sendReport(client)).placeId).toBe(PLACES.farStop.id)
    })

    it('stays once the player has changed a field', async () => {
        const { client, updatePhone } = await launchForm('Lure')
        await press('radio', 'Mossy')

        await updatePhone({ position: elsewhere })

        expect((await sendReport(client)).placeId).toBe(PLACES.nearStop.id)
    })

    it('is absent with location refused', async () => {
        const { client } = await launchForm('Lure', {
            ...WITHOUT_LOCATION,
            storedSlices: {
                viewport: { camera: { center: ORIGIN, zoom: 16 } },
            },
        })

        expect(await sendReport(client)).toBeUndefined()
        expect(screen.getByRole('alert')).toHaveTextContent(
            'Choose where you saw it.',
        )
    })
})

describe('the place picker', () => {
    it('lists the fitting places by distance', async () => {
        await launchForm('Quest')

        await press('button', /^Fern Fountain/)

        expect(listPickerRows()).toEqual([
            'Fern Fountain · Stop · 30 m',
            'Café Müller · Stop · 300 m',
        ])
    })

    it('finds a name without its accents', async () => {
        const { client } = await launchForm('Lure')
        await press('button', /^Fern Fountain/)

        await typeText('Search by name', 'cafe mul')
        expect(listPickerRows()).toHaveLength(1)
        await press('button', /^Café Müller/)

        expect((await sendReport(client)).placeId).toBe(PLACES.farStop.id)
    })

    it('lists the places around a pin with location refused', async () => {
        await launchForm('Lure', WITHOUT_LOCATION)
        await press('button', 'Choose a stop')

        await press('button', 'Place a pin')
        await fireMapEvent('Large pin map', 'press', elsewhere)
        await press('button', 'Done')

        expect(listPickerRows()[0]).toBe('Café Müller · Stop · 10 m')
    })

    it('offers Retry after a failed load', async () => {
        const { updatePhone } = await launchForm('Spawn')
        await updatePhone({ nextRequestFailure: 'serverError' })
        await press('radio', 'Lure')
        await press('button', 'Choose a stop')

        await press('button', 'Retry')

        expect(listPickerRows()).toHaveLength(2)
    })

    it('adds a missing place without losing the draft', async () => {
        const { client } = await launchApp({ server: createTestServer() })
        await openForm('Quest')
        await typeText('Task', 'Spin 5 stops')
        await press('radio', 'XP')
        await press('button', 'Choose a stop')
        expect(screen.getByText('No stops within 2 km')).toBeOnTheScreen()

        await press('button', 'Add a missing place')
        await typeText('Name', 'New Mural')
        await press('button', 'Add place')

        expect(await sendReport(client)).toMatchObject({
            task: 'Spin 5 stops',
            place: { name: 'New Mural' },
        })
    })
})
