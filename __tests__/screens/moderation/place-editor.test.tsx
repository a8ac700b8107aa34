import {
    ORIGIN,
    START_TIME,
    formatMinutesAhead,
    moveFromOrigin,
    placeFactory,
    questFactory,
} from '../../../test-data/factories'
import {
    createTestServer,
    flushUpdates,
    press,
    typeText,
} from '../../support/render-app'
import {
    fireMapEvent,
    launchModeratorApp,
    openMenuItem,
    queryMarker,
} from '../../support/moderation'
import { HOUR_MS } from '../../../src/domain/time'
import { TEST_DEVICE_IDS } from '../../../server/dev/test-devices'
import { screen } from '@testing-library/react-native'

let server

beforeEach(() => {
    server = createTestServer()
})

const addPlace = fields => server.addPlace(placeFactory.build(fields))

const openEditor = async () => {
    const app = await launchModeratorApp({ server })
    await press('button', 'Scan now')
    await openMenuItem('Place editor')
    return app
}

/** Opens the form of a stop that has a quest. */
const openStopForm = async (fields = {}) => {
    const stop = await addPlace(fields)
    await server.addReport(questFactory.build({ placeId: stop.id }))
    const app = await openEditor()
    await press('radio', 'List')
    await press('button', /^Fern Fountain/)
    return { ...app, stop }
}

const getStoredPlace = () => server.store.places[0]

describe('finding a place', () => {
    it('searches the list by name', async () => {
        await addPlace({ name: 'Café Müller' })
        await addPlace({ name: 'Old Mill' })
        await openEditor()
        await press('radio', 'List')

        await typeText('Search by name', 'muller cafe')

        expect(screen.getByText('Café Müller')).toBeOnTheScreen()
        expect(screen.queryByText('Old Mill')).toBeNull()
    })

    it('says when no name matches', async () => {
        await addPlace()
        await openEditor()
        await press('radio', 'List')

        await typeText('Search by name', 'mill')

        expect(screen.getByText('No place matches')).toBeOnTheScreen()
    })

    it('lists an event stop that has ended', async () => {
        await addPlace({ eventEnds: formatMinutesAhead(-60) })
        await openEditor()

        await press('radio', 'List')

        expect(screen.getByText(/event ended/)).toBeOnTheScreen()
    })

    it('offers every place under a tapped marker', async () => {
        await addPlace({ name: 'Old Mill' })
        await addPlace({ name: 'Mill Wheel', kind: 'portal' })
        await openEditor()

        await press('button', 'Old Mill')
        await press('button', 'Mill Wheel · Portal')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mill Wheel')
    })

    it('loads the places of the area that the map moves to', async () => {
        await addPlace({ name: 'Old Mill', ...moveFromOrigin(5000) })
        await openEditor()
        expect(screen.getByText(/^No places here yet/)).toBeOnTheScreen()

        await fireMapEvent('Place map', 'pan', {
            center: moveFromOrigin(5000),
            zoom: 16,
        })

        expect(queryMarker('Old Mill')).toBeDefined()
    })

    it('mounts the 150 nearest markers and says that there are more', async () => {
        for (let index = 0; index < 160; index++) {
            await addPlace({ name: `Stop ${index}`, ...moveFromOrigin(index) })
        }
        await launchModeratorApp({ server })

        await openMenuItem('Place editor')

        expect(screen.getAllByLabelText(/^Stop \d+$/)).toHaveLength(150)
        expect(queryMarker('Stop 150')).toBeUndefined()
        expect(screen.getByText(/^Showing 150 of 160 places/)).toBeOnTheScreen()
    })

    it('offers Retry after an area fails to load', async () => {
        await addPlace({ name: 'Old Mill', ...moveFromOrigin(5000) })
        const { updatePhone } = await openEditor()
        await updatePhone({ nextRequestFailure: 'serverError' })
        await fireMapEvent('Place map', 'pan', {
            center: moveFromOrigin(5000),
            zoom: 16,
        })

        await press('button', 'Retry')

        expect(queryMarker('Old Mill')).toBeDefined()
    })
})

describe('adding a place', () => {
    it('stores a confirmed place at the long-pressed point', async () => {
        await openEditor()
        await fireMapEvent('Place map', 'longPress', moveFromOrigin(100))

        await press('radio', 'Power spot')
        await typeText('Name', 'Old Mill')
        await press('button', 'Add place')

        expect(getStoredPlace()).toMatchObject({
            kind: 'powerSpot',
            name: 'Old Mill',
            lat: expect.closeTo(moveFromOrigin(100).lat, 5),
        })
        expect(getStoredPlace().isUnconfirmed).toBeUndefined()
    })

    it('requires a name', async () => {
        await openEditor()
        await press('button', 'New place')

        await press('button', 'Add place')

        expect(screen.getByRole('alert')).toHaveTextContent(/Enter the name/)
    })

    it('opens an existing place at the pin instead', async () => {
        await addPlace()
        await openEditor()
        await press('button', 'New place')

        await press('button', /^Fern Fountain · Stop/)

        expect(
            screen.getByRole('heading', { name: 'Edit place' }),
        ).toBeOnTheScreen()
    })
})

describe('editing a place', () => {
    it('shows the new name in the list', async () => {
        await openStopForm()

        await typeText('Name', 'Moss Fountain')
        await press('button', 'Save')

        expect(
            screen.getByRole('button', { name: /^Moss Fountain/ }),
        ).toBeOnTheScreen()
    })

    it("preserves another moderator's change of a different field", async () => {
        const { stop } = await openStopForm()
        await server
            .createClient(TEST_DEVICE_IDS.moderator)
            .patch(`/places/${stop.id}`, { name: 'Moss Fountain' })

        await fireMapEvent('Pin map', 'press', moveFromOrigin(100))
        await press('button', 'Save')

        expect(getStoredPlace().name).toBe('Moss Fountain')
        expect(getStoredPlace().lat).toBeGreaterThan(ORIGIN.lat)
    })

    it('moves its quest on the Map without a scan', async () => {
        await openStopForm()

        await fireMapEvent('Pin map', 'press', moveFromOrigin(100))
        await press('button', 'Save')
        await press('button', 'Back')

        expect(queryMarker('Rare Candy').props.coordinate.lat).toBeCloseTo(
            moveFromOrigin(100).lat,
            5,
        )
    })

    it('names the reports that a new kind removes before it saves', async () => {
        await openStopForm()
        await press('radio', 'Gym')

        await press('button', 'Save')
        await flushUpdates()

        expect(screen.getByText('3 Rare Candy')).toBeOnTheScreen()
        expect(getStoredPlace().kind).toBe('stop')
    })

    it('drops those reports from the Map once confirmed', async () => {
        await openStopForm()
        await press('radio', 'Gym')
        await press('button', 'Save')
        await flushUpdates()

        await press('button', 'Change kind')
        await press('button', 'Back')

        expect(queryMarker('Rare Candy')).toBeUndefined()
        expect(queryMarker('Fern Fountain')).toBeDefined()
    })

    it('makes a stop event-only with an end time', async () => {
        await openStopForm()

        await press('switch', 'Event only')
        await press('button', '1 hour later')
        await press('button', 'Save')

        expect(getStoredPlace().eventOnly).toBe(true)
        expect(Date.parse(getStoredPlace().eventEnds)).toBe(
            START_TIME + 10 * HOUR_MS,
        )
    })

    it('makes an event stop permanent', async () => {
        await openStopForm({ eventEnds: formatMinutesAhead(60) })

        await press('switch', 'Event only')
        await press('button', 'Save')

        expect(getStoredPlace().eventOnly).toBe(false)
        expect(getStoredPlace().eventEnds).toBeUndefined()
    })

    it('keeps the form and offers Retry after a server error', async () => {
        const { updatePhone } = await openStopForm()
        await typeText('Name', 'Moss Fountain')
        await updatePhone({ nextRequestFailure: 'serverError' })
        await press('button', 'Save')

        await press('button', 'Retry')

        expect(getStoredPlace().name).toBe('Moss Fountain')
    })

    it('says when the place was removed meanwhile', async () => {
        const { stop, client } = await openStopForm()
        await client.delete(`/places/${stop.id}`)

        await press('button', 'Save')

        expect(screen.getByRole('alert')).toHaveTextContent(
            'That place is no longer on the map.',
        )
    })

    it('asks before discarding changes', async () => {
        await openStopForm()
        await typeText('Name', 'Moss Fountain')

        await press('button', 'Back')
        await press('button', 'Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue(
            'Moss Fountain',
        )
    })
})

describe('removing a place', () => {
    it('names its live reports first', async () => {
        await openStopForm()

        await press('button', 'Remove')

        expect(screen.getByText(/removes its 1 live report/)).toBeOnTheScreen()
        expect(screen.getByText('3 Rare Candy')).toBeOnTheScreen()
        expect(getStoredPlace()).toBeDefined()
    })

    it('cannot be confirmed while its reports are unknown', async () => {
        const { updatePhone } = await openStopForm()
        await updatePhone({ nextRequestFailure: 'timeout' })

        await press('button', 'Remove')
        expect(
            screen.queryByRole('button', { name: 'Remove place' }),
        ).toBeNull()
        await press('button', 'Retry')

        expect(
            screen.getByRole('button', { name: 'Remove place' }),
        ).toBeEnabled()
    })

    it('drops it and its reports from the Map without a scan', async () => {
        await openStopForm()
        await press('button', 'Remove')

        await press('button', 'Remove place')
        await press('button', 'Back')

        expect(server.store.places).toEqual([])
        expect(queryMarker('Fern Fountain')).toBeUndefined()
        expect(queryMarker('Rare Candy')).toBeUndefined()
    })

    it('succeeds if another moderator removed it first', async () => {
        const { stop, client } = await openStopForm()
        await client.delete(`/places/${stop.id}`)
        await press('button', 'Remove')

        await press('button', 'Remove place')

        expect(screen.getByText('No places here yet')).toBeOnTheScreen()
    })
})
