import { ORIGIN, moveFromOrigin } from '../../test-data/factories'
import { MINUTE_MS } from '../../src/domain/time'
import fc from 'fast-check'
import { planRoute } from '../../src/domain/route-plan'
import { scoreEveryOrder } from '../../test-data/brute-force-route'

const PROPERTY_OPTIONS = { seed: 20_270_310, numRuns: 500 }

/** The plans start at time 0. */
const buildWaypoint = (
    name,
    northM,
    { eastM = 0, startMinute = -Infinity, endMinute = Infinity } = {},
) => ({
    name,
    ...moveFromOrigin(northM, eastM),
    startAt: startMinute * MINUTE_MS,
    endAt: endMinute * MINUTE_MS,
})

const planFromOrigin = (waypoints, order) =>
    planRoute(ORIGIN, waypoints, order, 0)
const listNames = plan => plan.legs.map(leg => leg.waypoint.name)

const offsetArbitrary = fc.integer({ min: -8, max: 8 }).map(step => step * 100)
const timerArbitrary = fc.oneof(
    { weight: 1, arbitrary: fc.constant({}) },
    { weight: 1, arbitrary: fc.constant({ endMinute: -Infinity }) },
    {
        weight: 6,
        arbitrary: fc
            .integer({ min: 1, max: 60 })
            .map(minute => ({ endMinute: minute + 0.123 })),
    },
    {
        weight: 3,
        arbitrary: fc.integer({ min: -15, max: 40 }).map(minute => ({
            startMinute: minute,
            endMinute: minute + 20.123,
        })),
    },
)
const createRouteArbitrary = maxLength =>
    fc
        .array(fc.tuple(offsetArbitrary, offsetArbitrary, timerArbitrary), {
            maxLength,
            size: 'max',
        })
        .map(rows =>
            rows.map(([northM, eastM, timer], index) =>
                buildWaypoint(index, northM, { eastM, ...timer }),
            ),
        )

describe('"Nearest first"', () => {
    it('goes to the point nearest to the previous stop', () => {
        const waypoints = [
            buildWaypoint('south', -200),
            buildWaypoint('far north', 300),
            buildWaypoint('north', 150),
        ]

        expect(listNames(planFromOrigin(waypoints, 'nearestFirst'))).toEqual([
            'north',
            'far north',
            'south',
        ])
    })

    it('sums straight legs and walks them at 4 km/h', () => {
        const plan = planFromOrigin(
            [buildWaypoint('a', 250), buildWaypoint('b', -500)],
            'nearestFirst',
        )

        expect(plan.distanceM).toBeCloseTo(1000)
        expect(plan.durationMs / MINUTE_MS).toBeCloseTo(15)
    })

    it('takes the short way across the antimeridian', () => {
        const waypoint = {
            ...buildWaypoint('east', 0),
            lat: -16.8,
            lon: -179.999,
        }

        const plan = planRoute(
            { lat: -16.8, lon: 179.999 },
            [waypoint],
            'nearestFirst',
            0,
        )

        expect(plan.distanceM).toBeCloseTo(213, 0)
    })
})

describe('"Beat the timers"', () => {
    it('goes to a farther object first if that one ends sooner', () => {
        const waypoints = [
            buildWaypoint('near', 100),
            buildWaypoint('urgent', -300, { endMinute: 6 }),
        ]

        expect(planFromOrigin(waypoints, 'nearestFirst').inTimeCount).toBe(1)
        expect(listNames(planFromOrigin(waypoints, 'beatTimers'))).toEqual([
            'urgent',
            'near',
        ])
    })

    it('waits for an egg to hatch, after the other stops', () => {
        const plan = planFromOrigin(
            [
                buildWaypoint('egg', 100, { startMinute: 20, endMinute: 65 }),
                buildWaypoint('stop', 300),
            ],
            'beatTimers',
        )

        expect(listNames(plan)).toEqual(['stop', 'egg'])
        expect(plan.durationMs).toBe(20 * MINUTE_MS)
    })

    it('takes the shorter walk when both wait for the same egg', () => {
        const plan = planFromOrigin(
            [
                buildWaypoint('a', 100),
                buildWaypoint('b', 200),
                buildWaypoint('egg', 300, { startMinute: 50, endMinute: 95 }),
            ],
            'beatTimers',
        )

        expect(plan.distanceM).toBeCloseTo(300)
    })

    it('equals brute force on up to 7 points', () => {
        fc.assert(
            fc.property(createRouteArbitrary(7), waypoints => {
                const { legs, inTimeCount } = planFromOrigin(
                    waypoints,
                    'beatTimers',
                )
                const expected = scoreEveryOrder(ORIGIN, waypoints, 0)

                expect(inTimeCount).toBe(expected.inTimeCount)
                expect(legs[inTimeCount - 1]?.departureAt ?? 0).toBeCloseTo(
                    expected.finishAt,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('never reaches fewer objects than "Nearest first"', () => {
        fc.assert(
            fc.property(createRouteArbitrary(10), waypoints => {
                expect(
                    planFromOrigin(waypoints, 'beatTimers').inTimeCount,
                ).toBeGreaterThanOrEqual(
                    planFromOrigin(waypoints, 'nearestFirst').inTimeCount,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('lists every point once, with the missed ones last', () => {
        fc.assert(
            fc.property(createRouteArbitrary(10), waypoints => {
                const plan = planFromOrigin(waypoints, 'beatTimers')

                expect(listNames(plan).sort()).toEqual(
                    waypoints.map(({ name }) => name),
                )
                expect(plan.legs.map(leg => leg.isInTime)).toEqual(
                    waypoints.map((_, index) => index < plan.inTimeCount),
                )
            }),
            PROPERTY_OPTIONS,
        )
    })
})
