import {
    ORIGIN,
    formatMinutesAhead,
    gymStateFactory,
    invasionFactory,
    lureFactory,
    moveFromOrigin,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
    toLiveReport,
    weatherFactory,
} from '../../test-data/factories'
import {
    advanceClock,
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import Supercluster from 'supercluster'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import { launchAndScan } from '../support/scan-objects'
import { plainMap } from '../../dev/stand-ins/plain-map'

const EMPTY_MESSAGE = 'Nothing reported here yet — scan or add a report.'

const queryMarker = name => screen.queryByRole('button', { name })
const getCamera = () => screen.getByTestId('Map').props.camera

const panMap = async (center, zoom = 16) => {
    fireEvent(screen.getByTestId('Map'), 'pan', { center, zoom })
    await flushUpdates()
}

afterEach(() => jest.restoreAllMocks())

describe('scanning', () => {
    it('does not happen at launch', async () => {
        const server = createTestServer()
        await server.addReport(spawnFactory.build())

        await launchApp({ server })

        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })

    it("covers the map's center after a pan", async () => {
        const { server } = await launchApp()
        await server.addReport(spawnFactory.build(moveFromOrigin(3000)))
        await panMap(moveFromOrigin(3000))

        await press('button', 'Scan here')

        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it("returns to the player's position with the locate button", async () => {
        await launchApp()
        await panMap(moveFromOrigin(3000))

        await press('button', 'Go to my location')

        expect(screen.getByRole('button', { name: 'Scan now' })).toBeEnabled()
    })

    it.each(['serverError', 'timeout'])(
        'keeps the last results and offers Retry after a %s',
        async nextRequestFailure => {
            const { updatePhone } = await launchAndScan({
                reports: [spawnFactory.build()],
            })
            await advanceClock(31_000)
            await updatePhone({ nextRequestFailure })

            await press('button', 'Scan now')

            expect(
                screen.getByRole('button', { name: 'Retry' }),
            ).toBeOnTheScreen()
            expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
        },
    )

    it('succeeds from the Retry of a failed scan', async () => {
        await launchAndScan({
            reports: [spawnFactory.build()],
            phoneState: { nextRequestFailure: 'serverError' },
        })

        await press('button', 'Retry')

        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it('says that a result was truncated', async () => {
        const lastScan = {
            at: Date.now(),
            shape: { shape: 'circle', center: ORIGIN, radiusM: 500 },
            isTruncated: true,
        }

        await launchApp({
            storedSlices: {
                feed: { places: [], reports: [], evaluatedAt: 0, lastScan },
            },
        })

        expect(screen.getByText(/only the nearest are shown/)).toBeOnTheScreen()
    })
})

describe('location', () => {
    it('follows the player', async () => {
        const { updatePhone } = await launchApp()

        await updatePhone({ position: moveFromOrigin(200) })

        expect(getCamera().center).toEqual(moveFromOrigin(200))
    })

    it('stops following the player after a pan', async () => {
        const { updatePhone } = await launchApp()
        await panMap(moveFromOrigin(3000))

        await updatePhone({ position: moveFromOrigin(200) })

        expect(getCamera().center).toEqual(moveFromOrigin(3000))
    })

    it('does not recenter during a drag', async () => {
        const { updatePhone } = await launchApp()
        fireEvent(screen.getByTestId('Map'), 'touchStart')

        await updatePhone({ position: moveFromOrigin(20) })

        expect(getCamera().center).toEqual(ORIGIN)
    })

    it('asks for a point when refused', async () => {
        await launchApp({ phoneState: { allowsLocation: false } })

        expect(screen.getByText('Pick an area to explore')).toBeOnTheScreen()
    })

    it('starts on the active area when refused', async () => {
        const area = {
            id: 'area',
            name: 'Park',
            active: true,
            shape: 'circle',
            center: moveFromOrigin(5000),
            radiusM: 300,
        }

        await launchApp({
            phoneState: { allowsLocation: false },
            storedSlices: { areas: { areas: [area] } },
        })

        expect(getCamera().center).toEqual(area.center)
    })

    it('keeps a picked point after a relaunch', async () => {
        const { relaunch } = await launchApp({
            phoneState: { allowsLocation: false },
        })
        fireEvent(screen.getByTestId('Map'), 'press', moveFromOrigin(700))

        await relaunch()

        expect(getCamera().center).toEqual(moveFromOrigin(700))
    })

    it('links to the system settings when blocked', async () => {
        const { phone } = await launchApp({
            phoneState: { allowsLocation: false },
        })
        await press('button', 'Go to my location')

        await press('button', 'Open settings')

        expect(phone.settingsOpenCount).toBe(1)
    })

    it('says that the position is unavailable', async () => {
        await launchApp({ phoneState: { position: null } })

        expect(screen.getByText(/Can’t find your location/)).toBeOnTheScreen()
    })
})

describe('offline', () => {
    it('shows cached objects and the banner after a relaunch', async () => {
        const { updatePhone, relaunch } = await launchAndScan({
            reports: [spawnFactory.build()],
        })
        await updatePhone({ isOnline: false })

        await relaunch()

        expect(
            screen.getByText('Offline — last update 12:00'),
        ).toBeOnTheScreen()
        expect(queryMarker(/^Azumarill/)).toBeOnTheScreen()
    })

    it('drops the objects that ended while the app was closed', async () => {
        const ended = toLiveReport(
            spawnFactory.build({ despawnAt: formatMinutesAhead(-1) }),
        )

        await launchApp({
            phoneState: { isOnline: false },
            storedSlices: {
                feed: { places: [], reports: [ended], evaluatedAt: 0 },
            },
        })

        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })

    it('disables scanning', async () => {
        await launchApp({ phoneState: { isOnline: false } })

        expect(screen.getByRole('button', { name: 'Scan now' })).toBeDisabled()
    })
})

describe('markers', () => {
    it.each([
        ['gym', raidFactory, {}, 'Tier 5 egg, Fern Fountain'],
        ['gym', gymStateFactory, {}, 'Fern Fountain, Gym, Red team'],
        ['stop', questFactory, {}, '3 Rare Candy, Fern Fountain'],
        ['stop', invasionFactory, {}, 'Grunt · Fire, Fern Fountain'],
        ['stop', lureFactory, {}, 'Fern Fountain, Stop, Glacial lure'],
        [
            'powerSpot',
            raidFactory,
            { tier: 'gmax' },
            'G-Max battle, Fern Fountain',
        ],
    ])(
        'describe a %s with a report (%#)',
        async (kind, factory, overrides, expectedLabel) => {
            const place = placeFactory.build({ kind })

            await launchAndScan({
                places: [place],
                reports: [factory.build({ ...overrides, placeId: place.id })],
            })

            expect(queryMarker(expectedLabel)).toBeOnTheScreen()
        },
    )

    it('turn an egg into a raid without a scan', async () => {
        const gym = placeFactory.build({ kind: 'gym' })
        await launchAndScan({
            places: [gym],
            reports: [raidFactory.build({ placeId: gym.id })],
        })

        await advanceClock(301_000)

        expect(queryMarker(/^Tier 5 raid/)).toBeOnTheScreen()
    })

    it('drop an event-only stop when its event ends', async () => {
        await launchAndScan({
            places: [
                placeFactory.build({
                    eventOnly: true,
                    eventEnds: formatMinutesAhead(2),
                }),
            ],
        })
        expect(queryMarker('Fern Fountain, Event-only stop')).toBeOnTheScreen()

        await advanceClock(121_000)

        expect(queryMarker(/^Fern Fountain/)).toBeNull()
    })

    it.each([
        [9, true],
        [10, false],
    ])(
        'with reporter trust %i have the low-trust mark: %s',
        async (trust, expected) => {
            const server = createTestServer()
            await server.addReport(spawnFactory.build())
            server.store.getDevice(server.store.reports[0].deviceId).trust =
                trust

            await launchAndScan({ server })

            expect(queryMarker(/Low trust/) !== null).toBe(expected)
        },
    )

    it('zoom in on a pressed cluster', async () => {
        await launchAndScan({
            reports: [
                spawnFactory.build(),
                spawnFactory.build({ ...moveFromOrigin(25), speciesId: 1 }),
            ],
        })

        await press('button', '2 reports here')

        expect(queryMarker(/^Bulbasaur/)).toBeOnTheScreen()
    })

    it('list the objects at one point', async () => {
        await launchAndScan({
            reports: [
                spawnFactory.build(),
                spawnFactory.build({ speciesId: 1 }),
            ],
        })

        await press('button', '2 reports here')

        expect(screen.getByText('At this spot')).toBeOnTheScreen()
        expect(screen.getByText('Bulbasaur')).toBeOnTheScreen()
    })

    it('do not re-render on a one-second tick', async () => {
        const Marker = jest.spyOn(plainMap, 'Marker')
        await launchAndScan({ reports: [spawnFactory.build()] })
        expect(Marker).toHaveBeenCalled()
        Marker.mockClear()

        await flushUpdates(5000)

        expect(Marker).not.toHaveBeenCalled()
    })

    it('reuse the cluster index when the map pans', async () => {
        await launchAndScan({ reports: [spawnFactory.build()] })
        const load = jest.spyOn(Supercluster.prototype, 'load')

        await panMap(moveFromOrigin(200))

        expect(load).not.toHaveBeenCalled()
    })
})

describe('layers', () => {
    const turnOnLayer = async name => {
        await press('button', 'Layers')
        await press('switch', name)
    }

    it('keep the S2 grid on after a relaunch', async () => {
        const { relaunch } = await launchApp()
        await turnOnLayer('S2 grid')

        await relaunch()

        expect(screen.getAllByTestId('polygon').length).toBeGreaterThan(10)
    })

    it('replace too many cells with a hint', async () => {
        await launchApp({
            storedSlices: {
                layers: { grid: true, weather: false, routes: false },
            },
        })

        await panMap(ORIGIN, 6)

        expect(screen.getByText('Zoom in to see the S2 grid')).toBeOnTheScreen()
        expect(screen.queryByTestId('polygon')).toBeNull()
    })

    it('load the weather of the cells in view without a scan', async () => {
        const { server } = await launchApp()
        await server.addReport(weatherFactory.build())

        await turnOnLayer('Weather')

        expect(
            screen.getByLabelText('Rain weather', {
                includeHiddenElements: true,
            }),
        ).toBeOnTheScreen()
    })
})

describe('the menu', () => {
    it.each([
        ['player-1', false],
        ['moderator', true],
    ])('of %s lists the moderation screens: %s', async (device, expected) => {
        await launchApp({ deviceId: TEST_DEVICE_IDS[device] })

        await press('button', 'Menu')
        await flushUpdates()

        expect(
            screen.queryByRole('button', { name: 'Moderation queue' }) !== null,
        ).toBe(expected)
    })
})
