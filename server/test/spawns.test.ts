import { MINUTE_MS, SECOND_MS } from '../src/rules/limits.ts'
import {
    PERFECT_IVS,
    formatMinutesAfterStart,
    offsetPoint,
    spawnFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const addSpawn = (fields?, device = server.createDevice()) =>
    device.addReport(spawnFactory.build(fields))
const listSpawns = async () => (await server.scan()).spawns
const despawnIn = (minutes, isDespawnEstimated?) => ({
    despawnAt: formatMinutesAfterStart(minutes),
    isDespawnEstimated,
})

describe('a spawn report', () => {
    it.each([
        [44, 'invalid_time'],
        [45, 201],
        [3615, 201],
        [3616, 'invalid_time'],
    ])('that despawns in %i seconds gives %s', async (seconds, outcome) => {
        const spawn = spawnFactory.build({
            despawnAt: formatMinutesAfterStart(0, seconds),
        })

        expect(getOutcome(await server.createDevice().report(spawn))).toBe(
            outcome,
        )
    })

    it.each([
        [{ ivAtk: 0, ivDef: 0, ivSta: 0 }, 201],
        [{ ...PERFECT_IVS, ivSta: 16 }, 'invalid_request'],
        [{ ...PERFECT_IVS, ivAtk: -1 }, 'invalid_request'],
        [{ ivAtk: 15, ivDef: 15 }, 'invalid_request'],
        [{ level: 0.5 }, 'invalid_request'],
        [{ level: 1 }, 201],
        [{ level: 20.25 }, 'invalid_request'],
        [{ level: 50 }, 201],
        [{ level: 50.5 }, 'invalid_request'],
        [{ cp: 9 }, 'invalid_request'],
        [{ cp: 10 }, 201],
    ])('with %j gives %s', async (fields, outcome) => {
        expect(
            getOutcome(
                await server.createDevice().report(spawnFactory.build(fields)),
            ),
        ).toBe(outcome)
    })
})

describe('merging', () => {
    it.each([
        [19, 1],
        [21, 2],
    ])('of reports %i m apart shows %i', async (distanceM, count) => {
        await addSpawn()
        await addSpawn(offsetPoint(0, distanceM))

        expect(await listSpawns()).toHaveLength(count)
    })

    it.each([
        [119, 1],
        [121, 2],
    ])('of reports %i seconds apart shows %i', async (seconds, count) => {
        await addSpawn()
        server.advanceClock(seconds * SECOND_MS)
        await addSpawn()

        expect(await listSpawns()).toHaveLength(count)
    })

    it('works across the antimeridian', async () => {
        await addSpawn({ lat: 0, lon: 179.99995 })

        expect((await addSpawn({ lat: 0, lon: -179.99995 })).isMerged).toBe(
            true,
        )
    })

    it.each([
        ['species', {}, { speciesId: 183 }],
        ['form', {}, { form: 'Alola' }],
        [
            'IVs',
            { ivAtk: 0, ivDef: 15, ivSta: 15 },
            { ivAtk: 15, ivDef: 0, ivSta: 0 },
        ],
        ['level', { level: 20 }, { level: 20.5 }],
        ['CP', { cp: 500 }, { cp: 501 }],
    ])('keeps reports with different %s apart', async (_, first, second) => {
        await addSpawn(first)
        await addSpawn(second)

        expect(await listSpawns()).toHaveLength(2)
    })

    it('does not join conflicting reports through one without stats', async () => {
        await addSpawn()
        await addSpawn({ cp: 500 })
        await addSpawn({ cp: 501 })

        expect((await listSpawns()).map(({ cp }) => cp).sort()).toEqual([
            500, 501,
        ])
    })

    it('does not join a hidden spawn', async () => {
        await server.addFlags(await addSpawn(), 3)

        expect((await addSpawn()).isMerged).toBe(false)
    })

    it('does not join a spawn whose exact time has passed', async () => {
        await addSpawn(despawnIn(1))
        await addSpawn(despawnIn(15, true))
        server.advanceClock(90 * SECOND_MS)

        const { id } = await addSpawn(despawnIn(15, true))

        expect(await listSpawns()).toMatchObject([{ id }])
    })

    it('follows an edit that removes a conflict', async () => {
        const reporter = server.createDevice()
        await addSpawn({ cp: 500 })
        const spawn = await addSpawn({ cp: 600 }, reporter)

        await reporter.editReport(spawn, { cp: 500 })

        expect(await listSpawns()).toHaveLength(1)
    })

    it.each([0, 1])(
        'is undone by a conflicting edit of report %i',
        async index => {
            const reporters = server.createDevices(2)
            const spawns = [
                await addSpawn({ cp: 500 }, reporters[0]),
                await addSpawn({ cp: 500 }, reporters[1]),
            ]

            await reporters[index].editReport(spawns[index], { cp: 600 })

            expect((await listSpawns()).map(({ cp }) => cp).sort()).toEqual([
                500, 600,
            ])
        },
    )

    it('survives a late edit without a conflict', async () => {
        const reporter = server.createDevice()
        const spawn = await addSpawn({}, reporter)
        await addSpawn()
        server.advanceClock(5 * MINUTE_MS)

        await reporter.editReport(spawn, { cp: 600 })

        expect(await listSpawns()).toMatchObject([{ id: spawn.id, cp: 600 }])
    })
})

describe('a merged spawn', () => {
    it('has the id of the first report and the most complete stats', async () => {
        const { id } = await addSpawn({ level: 20 })
        await addSpawn(PERFECT_IVS)
        await addSpawn({ level: 20, cp: 907 })

        expect(await listSpawns()).toMatchObject([
            { id, level: 20, cp: 907, ...PERFECT_IVS },
        ])
    })

    it('is own for each of its reporters', async () => {
        const reporter = server.createDevice()
        await addSpawn()
        await addSpawn({}, reporter)

        expect((await reporter.scan()).body.spawns).toMatchObject([
            { isOwn: true },
        ])
    })

    it('prefers an exact despawn time to a later estimate', async () => {
        await addSpawn(despawnIn(15, true))
        await addSpawn(despawnIn(5))

        const [spawn] = await listSpawns()

        expect([spawn.despawnAt, spawn.isDespawnEstimated]).toEqual([
            formatMinutesAfterStart(5),
            undefined,
        ])
    })

    it('does not reappear from an estimate after its exact time', async () => {
        await addSpawn(despawnIn(5))
        const estimated = await addSpawn(despawnIn(15, true))
        server.advanceClock(6 * MINUTE_MS)

        await server.createDevice().confirm(estimated, true)

        expect(await listSpawns()).toEqual([])
    })

    it('keeps its id and stats after its first report ended', async () => {
        const first = await addSpawn({ ...despawnIn(5), ...PERFECT_IVS })
        await addSpawn(despawnIn(15))
        server.advanceClock(6 * MINUTE_MS)

        await server.createDevice().confirm(first, true)

        expect(await listSpawns()).toMatchObject([
            { id: first.id, presentCount: 1, ...PERFECT_IVS },
        ])
    })

    it('stays, without its stats, when one report is deleted', async () => {
        const reporter = server.createDevice()
        const first = await addSpawn({ cp: 907 }, reporter)
        const second = await addSpawn()

        await reporter.deleteReport(first)

        expect((await listSpawns()).map(({ id, cp }) => [id, cp])).toEqual([
            [second.id, undefined],
        ])
    })
})
