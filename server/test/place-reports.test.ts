import { DAY_MS, MINUTE_MS } from '../src/rules/limits.ts'
import {
    ORIGIN,
    PLACE_REPORT_TYPES,
    createId,
    formatMinutesAfterStart,
    gymStateFactory,
    invasionFactory,
    lureFactory,
    questFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { PLACE_KINDS } from '../src/rules/types.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const addPlaceId = async (kind, coordinate = ORIGIN) =>
    (await server.addPlace({ kind, ...coordinate })).id

describe.each(PLACE_REPORT_TYPES)(
    'a $type report',
    ({ factory, kind, list }) => {
        const listIds = async () =>
            (await server.scan())[list].map(({ id }) => id)
        const addTwoReports = async () => {
            const placeId = await addPlaceId(kind)
            const reporter = server.createDevice()
            const older = await server.addReport(factory.build({ placeId }))
            const newer = await reporter.addReport(factory.build({ placeId }))
            return { older, newer, reporter }
        }

        it(`is refused at every kind of place but a ${kind}`, async () => {
            for (const otherKind of PLACE_KINDS.filter(other => other !== kind))
                expect(
                    getOutcome(
                        await server.reportAtNewPlace(
                            otherKind,
                            factory.build(),
                        ),
                    ),
                ).toBe('wrong_place_kind')
        })

        it('is refused at an unknown place', async () => {
            const response = await server
                .createDevice()
                .report(factory.build({ placeId: createId() }))

            expect(getOutcome(response)).toBe('place_not_found')
        })

        it('covers the older one at its place', async () => {
            const { newer } = await addTwoReports()

            expect(await listIds()).toEqual([newer.id])
        })

        it('uncovers the older one when deleted', async () => {
            const { older, newer, reporter } = await addTwoReports()

            const { body } = await reporter.deleteReport(newer)

            expect(body.mapUpdate.objects).toMatchObject([{ id: older.id }])
            expect(await listIds()).toEqual([older.id])
        })

        it('uncovers the older one when hidden', async () => {
            const { older, newer } = await addTwoReports()

            await server.addFlags(newer, 3)

            expect(await listIds()).toEqual([older.id])
        })

        it("updates the device's own live report, which becomes the newest", async () => {
            const { newer: own, reporter } = await addTwoReports()
            await server.addReport(factory.build({ placeId: own.placeId }))

            await reporter.addReport(factory.build({ placeId: own.placeId }))

            expect(await listIds()).toEqual([own.id])
            expect(await reporter.listReports()).toHaveLength(1)
        })
    },
)

describe('a quest', () => {
    it.each([
        [
            'Berlin on a 25-hour day',
            ORIGIN,
            '2026-10-24T22:30:00Z',
            '2026-10-25',
            '2026-10-25T23:00:00Z',
        ],
        [
            'Berlin on a 23-hour day',
            ORIGIN,
            '2027-03-27T23:00:00Z',
            '2027-03-28',
            '2027-03-28T22:00:00Z',
        ],
        [
            'Berlin just before midnight',
            ORIGIN,
            '2027-03-10T22:59:59Z',
            '2027-03-10',
            '2027-03-10T23:00:00Z',
        ],
        [
            'Kathmandu',
            { lat: 27.7, lon: 85.3 },
            '2027-03-10T12:00:00Z',
            '2027-03-10',
            '2027-03-10T18:15:00Z',
        ],
        [
            'Auckland',
            { lat: -36.85, lon: 174.76 },
            '2027-03-10T12:00:00Z',
            '2027-03-11',
            '2027-03-11T11:00:00Z',
        ],
        [
            'Santiago, which skips midnight',
            { lat: -33.45, lon: -70.67 },
            '2026-09-05T16:00:00Z',
            '2026-09-05',
            '2026-09-06T04:00:00Z',
        ],
        [
            'the open Pacific',
            { lat: 30, lon: -150 },
            '2027-03-10T12:00:00Z',
            '2027-03-10',
            '2027-03-11T10:00:00Z',
        ],
    ])(
        'ends at local midnight in %s',
        async (_, coordinate, now, day, endAt) => {
            server.setClock(now)
            const placeId = await addPlaceId('stop', coordinate)

            expect(
                await server.addReport(questFactory.build({ placeId })),
            ).toMatchObject({ day, endAt })
        },
    )
})

describe('an invasion or lure', () => {
    const factories = { invasion: invasionFactory, lure: lureFactory }

    it.each([
        ['invasion', 0, 44, 'invalid_time'],
        ['invasion', 0, 45, 201],
        ['invasion', 1440, 15, 201],
        ['invasion', 1440, 16, 'invalid_time'],
        ['lure', 0, 44, 'invalid_time'],
        ['lure', 0, 45, 201],
        ['lure', 360, 15, 201],
        ['lure', 360, 16, 'invalid_time'],
    ])(
        'of type %s that ends in %i min %i s gives %s',
        async (type, minutes, seconds, outcome) => {
            const input = factories[type].build({
                endAt: formatMinutesAfterStart(minutes, seconds),
            })

            expect(
                getOutcome(await server.reportAtNewPlace('stop', input)),
            ).toBe(outcome)
        },
    )

    it('does not cover another kind of invasion at the stop', async () => {
        const reporter = server.createDevice()
        const placeId = await addPlaceId('stop')
        for (const kind of ['grunt', 'leader', 'boss'])
            await reporter.addReport(invasionFactory.build({ placeId, kind }))
        await reporter.addReport(lureFactory.build({ placeId }))

        expect((await server.scan()).invasions).toHaveLength(3)
    })

    it('uncovers an older report that outlasts it', async () => {
        const placeId = await addPlaceId('stop')
        const { id } = await server.addReport(lureFactory.build({ placeId }))
        await server.addReport(
            lureFactory.build({ placeId, endAt: formatMinutesAfterStart(5) }),
        )
        server.advanceClock(5 * MINUTE_MS)

        expect((await server.scan()).lures).toMatchObject([{ id }])
    })
})

describe('a gym state', () => {
    it.each([
        ['blue', 2, 4, 201],
        ['blue', 3, 4, 'invalid_request'],
        ['none', 0, 6, 201],
        ['none', 1, 5, 'invalid_request'],
    ])(
        'of team %s with %i defenders and %i open slots gives %s',
        async (team, defenderCount, openSlots, outcome) => {
            const defenders = Array(defenderCount).fill({
                speciesId: 242,
                cp: 2757,
            })

            expect(
                getOutcome(
                    await server.reportAtNewPlace(
                        'gym',
                        gymStateFactory.build({ team, defenders, openSlots }),
                    ),
                ),
            ).toBe(outcome)
        },
    )

    it.each([
        [DAY_MS - 1, 1],
        [DAY_MS, 0],
    ])('is listed, after %i ms, %i times', async (elapsedMs, count) => {
        await server.reportAtNewPlace('gym', gymStateFactory.build())
        server.advanceClock(elapsedMs)

        expect((await server.scan()).gymStates).toHaveLength(count)
    })
})
