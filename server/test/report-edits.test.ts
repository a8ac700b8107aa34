import { MINUTE_MS, SECOND_MS } from '../src/rules/limits.ts'
import {
    ORIGIN,
    PERFECT_IVS,
    createId,
    formatMinutesAfterStart,
    offsetPoint,
    questFactory,
    raidFactory,
    spawnFactory,
} from './utils/factories.ts'
import { beforeEach, describe, expect, it } from 'vitest'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('PATCH /reports/{id}', () => {
    let reporter, spawn

    beforeEach(async () => {
        reporter = server.createDevice()
        spawn = await reporter.addReport(
            spawnFactory.build({
                cp: 500,
                despawnAt: formatMinutesAfterStart(30),
            }),
        )
    })

    it('changes the given fields and keeps the others', async () => {
        await reporter.editReport(spawn, PERFECT_IVS)

        expect((await server.scan()).spawns).toMatchObject([
            { id: spawn.id, cp: 500, ...PERFECT_IVS },
        ])
    })

    it('removes a field that is null', async () => {
        await reporter.editReport(spawn, { cp: null })

        expect((await server.scan()).spawns[0]).not.toHaveProperty('cp')
    })

    it('moves a spawn', async () => {
        await server.scan(ORIGIN)

        await reporter.editReport(spawn, offsetPoint(5000))

        expect((await server.scan(ORIGIN)).spawns).toEqual([])
        expect((await server.scan(offsetPoint(5000))).spawns).toHaveLength(1)
    })

    it.each([
        [599, 200],
        [601, 'edit_window_closed'],
    ])('after %i seconds gives %s', async (seconds, outcome) => {
        server.advanceClock(seconds * SECOND_MS)

        expect(getOutcome(await reporter.editReport(spawn, { cp: 600 }))).toBe(
            outcome,
        )
    })

    it('does not extend the edit window', async () => {
        server.advanceClock(9 * MINUTE_MS)
        await reporter.editReport(spawn, { cp: 600 })
        server.advanceClock(2 * MINUTE_MS)

        expect(getOutcome(await reporter.editReport(spawn, { cp: 700 }))).toBe(
            'edit_window_closed',
        )
    })

    it.each([
        [60, 200],
        [61, 'invalid_time'],
    ])(
        'answers a despawn %i minutes after the first report with %s',
        async (minutes, outcome) => {
            server.advanceClock(9 * MINUTE_MS)

            const response = await reporter.editReport(spawn, {
                despawnAt: formatMinutesAfterStart(minutes),
            })

            expect(getOutcome(response)).toBe(outcome)
        },
    )

    it('keeps the flags', async () => {
        await server.addFlags(spawn, 2)
        await reporter.editReport(spawn, { speciesId: 1 })

        await server.addFlags(spawn, 1)

        expect((await server.scan()).spawns).toEqual([])
    })

    it.each([
        ['type', { type: 'weather' }],
        ['id', { id: createId() }],
        ['speciesId', { speciesId: null }],
        ['ivDef', { ivAtk: 15 }],
        ['cp', { cp: '600' }],
        ['reporterTrust', { reporterTrust: 100 }],
    ])('refuses an invalid %s and changes nothing', async (field, patch) => {
        const before = await server.dumpDatabase()

        expect(await reporter.editReport(spawn, patch)).toMatchObject({
            status: 400,
            body: { message: expect.stringContaining(field) },
        })
        expect(await server.dumpDatabase()).toBe(before)
    })

    it.each([
        ['another player', () => server.createDevice()],
        ['a moderator', () => server.createModerator()],
    ])('refuses %s', async (_, createDevice) => {
        const response = await (
            await createDevice()
        ).editReport(spawn, { cp: 600 })

        expect(getOutcome(response)).toBe('forbidden')
        expect((await server.scan()).spawns).toMatchObject([{ cp: 500 }])
    })

    it('refuses a hidden report', async () => {
        await server.addFlags(spawn, 3)

        expect(getOutcome(await reporter.editReport(spawn, { cp: 600 }))).toBe(
            'report_not_live',
        )
    })

    it('does not revive an ended report', async () => {
        await reporter.editReport(spawn, {
            despawnAt: formatMinutesAfterStart(1),
        })
        server.advanceClock(2 * MINUTE_MS)

        const response = await reporter.editReport(spawn, {
            despawnAt: formatMinutesAfterStart(30),
        })

        expect(getOutcome(response)).toBe('report_not_live')
    })

    it('checks the kind of place again when the tier changes', async () => {
        const { id: placeId } = await server.addPlace({ kind: 'gym' })
        const raid = await reporter.addReport(raidFactory.build({ placeId }))

        expect(
            getOutcome(await reporter.editReport(raid, { tier: 'max' })),
        ).toBe('wrong_place_kind')
    })

    it('uncovers the older report at the place that a report leaves', async () => {
        const [first, second] = [
            await server.addPlace(),
            await server.addPlace(),
        ]
        const older = await server.addReport(
            questFactory.build({ placeId: first.id }),
        )
        const moved = await reporter.addReport(
            questFactory.build({ placeId: first.id }),
        )

        await reporter.editReport(moved, { placeId: second.id })

        const { quests } = await server.scan()
        expect(
            Object.fromEntries(quests.map(({ id, placeId }) => [placeId, id])),
        ).toEqual({
            [first.id]: older.id,
            [second.id]: moved.id,
        })
    })
})
