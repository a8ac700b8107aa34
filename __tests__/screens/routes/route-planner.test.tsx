import {
    advanceClock,
    createTestServer,
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import {
    formatMinutesAhead,
    moveFromOrigin,
    placeFactory,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'

/** Azumarill is nearer, but Pikachu is gone unless the player walks there first. */
const createServerWithSpawns = async () => {
    const server = createTestServer()
    await server.addReport(
        spawnFactory.build({
            ...moveFromOrigin(100),
            despawnAt: formatMinutesAhead(30),
        }),
    )
    await server.addReport(
        spawnFactory.build({
            ...moveFromOrigin(-300),
            speciesId: 25,
            despawnAt: formatMinutesAhead(6),
        }),
    )
    return server
}

const openPlanner = async (options = {}) => {
    const app = await launchApp(options)
    if (options.server) await press('button', 'Scan now')
    await press('button', 'Route planner')
    return app
}

const openFilledPlanner = async (options = {}) => {
    const app = await openPlanner({
        server: await createServerWithSpawns(),
        ...options,
    })
    await press('button', 'Fill with nearest')
    return app
}

const pressMap = async (...northOffsets) => {
    for (const northM of northOffsets)
        fireEvent.press(screen.getByTestId('Route map'), moveFromOrigin(northM))
    await flushUpdates()
}

const saveRoute = async name => {
    await press('button', 'Save route')
    await typeText('Name', name)
    await press('button', 'Save')
}

const listLegLabels = () =>
    screen.queryAllByLabelText(/^\d+\. /).map(row => row.props['aria-label'])
const listStopTitles = () =>
    listLegLabels().map(label => label.match(/^\d+\. ([^,]+)/)[1])

describe('picking stops', () => {
    it('drops the ended stops of an unsaved route when another is added', async () => {
        await openFilledPlanner()
        await advanceClock(7 * 60_000)

        await pressMap(500)

        expect(listStopTitles()).toHaveLength(2)
        expect(listStopTitles()).not.toContain('Pikachu')
    })

    it('adds a pressed marker', async () => {
        await openPlanner({ server: await createServerWithSpawns() })

        await press('button', /^Pikachu/)

        expect(listStopTitles()).toEqual(['Pikachu'])
    })

    it('adds an object with "Route here"', async () => {
        await launchApp({ server: await createServerWithSpawns() })
        await press('button', 'Scan now')
        await press('button', /^Azumarill/)

        await press('button', 'Route here')

        expect(listStopTitles()).toEqual(['Azumarill'])
    })

    it('refuses the same object twice', async () => {
        await openFilledPlanner()

        await press('button', /^Pikachu/)

        expect(screen.getByText(/already on your route/)).toBeOnTheScreen()
        expect(listStopTitles()).toHaveLength(2)
    })

    it('refuses an eleventh stop with the reason', async () => {
        await openPlanner()

        await pressMap(...Array.from({ length: 11 }, (_, index) => index * 20))

        expect(screen.getByText(/holds up to 10 stops/)).toBeOnTheScreen()
        expect(listStopTitles()).toHaveLength(10)
    })

    it('fills only with objects that pass the filters', async () => {
        await openFilledPlanner({
            storedSlices: { filters: { speciesKeys: ['25'] } },
        })

        expect(listStopTitles()).toEqual(['Pikachu'])
    })

    it('says so when there is nothing to fill with', async () => {
        await openPlanner()

        await press('button', 'Fill with nearest')

        expect(screen.getByText(/Nothing live to add/)).toBeOnTheScreen()
    })

    it('removes a stop and restores it with Undo', async () => {
        await openFilledPlanner()
        await press('button', 'Remove stop 1, Azumarill')
        expect(listStopTitles()).toEqual(['Pikachu'])

        await press('button', 'Undo')

        expect(listStopTitles()).toEqual(['Azumarill', 'Pikachu'])
    })

    it('clears unsaved stops only after a confirmation', async () => {
        await openFilledPlanner()
        await press('button', 'Clear')
        expect(screen.getByText('Clear this route?')).toBeOnTheScreen()

        await press('button', 'Clear route')

        expect(screen.getByText('Plan a walk')).toBeOnTheScreen()
    })

    it('keeps unsaved stops after a relaunch', async () => {
        const { relaunch } = await openFilledPlanner()

        await relaunch()
        await press('button', 'Route planner')

        expect(listStopTitles()).toEqual(['Azumarill', 'Pikachu'])
    })
})

describe('the plan', () => {
    it('marks what "Nearest first" reaches too late', async () => {
        await openFilledPlanner()

        expect(listLegLabels()).toEqual([
            '1. Azumarill, Gone at 12:30, arrive 12:01, 28 min spare',
            '2. Pikachu, Gone at 12:06, arrive 12:07, 2 min late',
        ])
        expect(screen.getByText('1 of 2 in time')).toBeOnTheScreen()
    })

    it('reorders for "Beat the timers"', async () => {
        await openFilledPlanner()

        await press('radio', 'Beat the timers')

        expect(listStopTitles()).toEqual(['Pikachu', 'Azumarill'])
        expect(screen.getByText('All 2 in time')).toBeOnTheScreen()
    })

    it('replans as time passes', async () => {
        await openFilledPlanner()
        await press('radio', 'Beat the timers')

        await advanceClock(3 * 60_000)

        expect(listStopTitles()).toEqual(['Azumarill', 'Pikachu'])
    })

    it('shows the wait for an egg', async () => {
        const server = createTestServer()
        const gym = await server.addPlace(
            placeFactory.build({
                kind: 'gym',
                name: 'Old Mill',
                ...moveFromOrigin(200),
            }),
        )
        await server.addReport(
            raidFactory.build({
                placeId: gym.id,
                startAt: formatMinutesAhead(10),
            }),
        )

        await openFilledPlanner({ server })

        expect(listLegLabels()).toEqual([
            '1. Tier 5 egg, Hatches 12:10 · Old Mill, arrive 12:03, Wait 7 min',
        ])
    })

    it.each([
        ['metric', '2 km · 30 min'],
        ['imperial', '1.24 mi · 30 min'],
    ])('shows its totals in %s units', async (units, expectedText) => {
        await openPlanner({ storedSlices: { settings: { units } } })

        await pressMap(2000, 500)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('starts at the first point without a location', async () => {
        const { updatePhone } = await openPlanner()
        await updatePhone({ position: undefined })

        await pressMap(2000, 1000)

        expect(screen.getByText('1 km · 15 min')).toBeOnTheScreen()
        expect(
            screen.getByText(/straight lines, from your first point/),
        ).toBeOnTheScreen()
    })
})

describe('a saved route', () => {
    const openSavedRoutes = async () => {
        const app = await openFilledPlanner()
        await saveRoute('Lunch loop')
        await press('button', 'Clear')
        await press('button', 'Saved routes')
        return app
    }

    it('opens offline after a relaunch and keeps the stops that have ended', async () => {
        const { relaunch, updatePhone } = await openSavedRoutes()
        await updatePhone({ isOnline: false })
        await advanceClock(3_600_000)
        await relaunch()
        await press('button', 'Route planner')
        await press('button', 'Saved routes')

        await press('button', /^Lunch loop/)

        expect(listLegLabels()).toEqual([
            expect.stringMatching(/^1\. Azumarill, No longer on the map/),
            expect.stringMatching(/^2\. Pikachu, No longer on the map/),
        ])
    })

    it('is drawn on the Map', async () => {
        const { relaunch } = await openSavedRoutes()

        await relaunch()

        expect(
            screen
                .getAllByTestId('polyline')
                .map(line => line.props.points.slice(1)),
        ).toContainEqual(
            [100, -300].map(northM => ({
                lat: expect.closeTo(moveFromOrigin(northM).lat, 5),
                lon: expect.closeTo(moveFromOrigin(northM).lon, 5),
            })),
        )
    })

    it('can be renamed', async () => {
        await openSavedRoutes()
        await press('button', 'Options for Lunch loop')
        await press('button', 'Rename')
        await typeText('Name', 'Park walk')

        await press('button', 'Save')

        expect(
            screen.getByRole('button', { name: /^Park walk/ }),
        ).toHaveTextContent(/2 stops · 500 m · 8 min/)
    })

    it('can be deleted', async () => {
        await openSavedRoutes()
        await press('button', 'Options for Lunch loop')
        await press('button', 'Delete…')

        await press('button', 'Delete')

        expect(screen.getByText('No saved routes yet')).toBeOnTheScreen()
    })

    it.each([
        ['Lunch loop', ['3 stops']],
        ['Longer loop', ['3 stops', '2 stops']],
    ])(
        'when changed and saved as "%s", leaves routes of %j',
        async (name, expectedCounts) => {
            await openSavedRoutes()
            await press('button', /^Lunch loop/)
            await pressMap(400)

            await saveRoute(name)
            await press('button', 'Saved routes')

            expect(
                screen
                    .getAllByText(/^\d stops/)
                    .map(text => text.props.children.split(' · ')[0]),
            ).toEqual(expectedCounts)
        },
    )

    it('asks before it replaces unsaved stops', async () => {
        await openSavedRoutes()
        await press('button', 'Back')
        await pressMap(400)
        await press('button', 'Saved routes')

        await press('button', /^Lunch loop/)

        expect(
            screen.getByText('Replace the route you’re planning?'),
        ).toBeOnTheScreen()
    })

    it('survives a damaged draft and a damaged neighbor in storage', async () => {
        const stop = { id: 'stop', name: 'Map point', lat: 1, lon: 2 }
        const route = {
            id: 'route',
            name: 'Lunch loop',
            order: 'nearestFirst',
            stops: [stop],
            distanceM: 0,
            durationS: 0,
            geometry: {
                type: 'LineString',
                coordinates: [
                    [2, 1],
                    [2, 1],
                ],
            },
        }
        await openPlanner({
            storedSlices: {
                routes: {
                    savedRoutes: [{ id: 'damaged' }, route],
                    draft: { stops: 7 },
                },
            },
        })

        await press('button', 'Saved routes')

        expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(1)
    })
})
