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
    weatherFactory,
} from '../../../test-data/factories'
import {
    advanceClock,
    createTestServer,
    flushUpdates,
    launchApp,
    press,
} from '../../support/render-app'
import { panMap, queryMarker } from '../../support/map-screen'
import Supercluster from 'supercluster'
import { launchAndScan } from '../../support/scan-objects'
import { plainMap } from '../../../dev/stand-ins/plain-map'
import { screen } from '@testing-library/react-native'

afterEach(() => jest.restoreAllMocks())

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
