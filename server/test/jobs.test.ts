import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/rules/limits.ts'
import {
    buildDistinctSpawns,
    formatMinutesAfterStart,
    questFactory,
    spawnFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const SPAWN_DURATION_MS = 10 * MINUTE_MS

const addOwnSpawn = async () => {
    const reporter = server.createDevice()
    return { reporter, spawn: await reporter.addReport(spawnFactory.build()) }
}
const runJobsAfter = durationMs => {
    server.advanceClock(durationMs)
    return server.runJobs()
}

describe('crediting trust', () => {
    it.each([
        [SPAWN_DURATION_MS - 1, 50],
        [SPAWN_DURATION_MS, 51],
    ])(
        'after %i ms of a 10-minute spawn gives trust %i',
        async (elapsedMs, trust) => {
            const { reporter } = await addOwnSpawn()

            await runJobsAfter(elapsedMs)

            expect(await reporter.getTrust()).toBe(trust)
        },
    )

    it('credits a report once', async () => {
        const { reporter } = await addOwnSpawn()

        await runJobsAfter(SPAWN_DURATION_MS)
        await runJobsAfter(HOUR_MS)

        expect(await reporter.getTrust()).toBe(51)
    })

    it('credits each reporter of a merged spawn', async () => {
        const reports = [await addOwnSpawn(), await addOwnSpawn()]

        await runJobsAfter(SPAWN_DURATION_MS)

        for (const { reporter } of reports)
            expect(await reporter.getTrust()).toBe(51)
    })

    it('credits a repeated report at a place once', async () => {
        const reporter = server.createDevice()
        const { id: placeId } = await server.addPlace()
        for (const quest of questFactory.buildList(2, { placeId }))
            await reporter.addReport(quest)

        await runJobsAfter(DAY_MS)

        expect(await reporter.getTrust()).toBe(51)
    })

    it('stops at 100', async () => {
        const reporter = server.createDevice()
        await server.setTrust(reporter, 99)
        for (const spawn of buildDistinctSpawns(2))
            await reporter.addReport(spawn)

        await runJobsAfter(SPAWN_DURATION_MS)

        expect(await reporter.getTrust()).toBe(100)
    })

    it.each([
        ['flagged', ({ spawn }) => server.addFlags(spawn, 1), 50],
        ['hidden', ({ spawn }) => server.addFlags(spawn, 3), 40],
        ['deleted', ({ spawn, reporter }) => reporter.deleteReport(spawn), 50],
    ])('does not credit a %s report', async (_, change, trust) => {
        const { reporter, spawn } = await addOwnSpawn()
        await change({ reporter, spawn })

        await runJobsAfter(SPAWN_DURATION_MS)

        expect(await reporter.getTrust()).toBe(trust)
    })

    it('credits a report once a moderator has dismissed its flags', async () => {
        const { reporter, spawn } = await addOwnSpawn()
        await server.addFlags(spawn, 3)
        await runJobsAfter(SPAWN_DURATION_MS)
        await (await server.createModerator()).decide(spawn, 'keep')

        await server.runJobs()

        expect(await reporter.getTrust()).toBe(51)
    })

    it('credits 240 reports in one run', async () => {
        const reporters = server.createDevices(8)
        await Promise.all(
            reporters.map(async reporter => {
                for (const spawn of buildDistinctSpawns(30))
                    await reporter.addReport(spawn)
            }),
        )

        await runJobsAfter(SPAWN_DURATION_MS)

        for (const reporter of reporters)
            expect(await reporter.getTrust()).toBe(80)
    })
})

describe('deleting old data', () => {
    it.each([
        [7 * DAY_MS - 1, 1],
        [7 * DAY_MS, 0],
    ])('%i ms after a report ended, keeps %i', async (elapsedMs, count) => {
        const { reporter } = await addOwnSpawn()

        await runJobsAfter(SPAWN_DURATION_MS + elapsedMs)

        expect(await reporter.listReports()).toHaveLength(count)
    })

    it('keeps the trust that a deleted report earned', async () => {
        const { reporter } = await addOwnSpawn()

        await runJobsAfter(8 * DAY_MS)

        expect(await reporter.getTrust()).toBe(51)
    })

    it('leaves no row that refers to the report', async () => {
        const { spawn } = await addOwnSpawn()
        await server.addFlags(spawn, 1)
        await server.createDevice().confirm(spawn, true)

        await runJobsAfter(8 * DAY_MS)

        expect(await server.dumpDatabase()).not.toContain(spawn.id)
    })

    it('leaves a merged spawn on the map after its first report ended', async () => {
        await addOwnSpawn()
        await server.addReport(
            spawnFactory.build({ despawnAt: formatMinutesAfterStart(20) }),
        )

        await runJobsAfter(15 * MINUTE_MS)

        expect((await server.scan()).spawns).toHaveLength(1)
    })
})
