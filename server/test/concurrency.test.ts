import {
    buildDistinctSpawns,
    questFactory,
    spawnFactory,
    watchFactory,
} from './utils/factories.ts'
import { countOutcomes, getOutcome } from './utils/test-device.ts'
import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { defineConcurrencyTests } from './utils/concurrency-tests.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('simultaneous requests to one instance', () =>
    defineConcurrencyTests(async () => [server]))

describe('simultaneous requests to two instances', () => {
    defineConcurrencyTests(async () => [server, await server.addInstance()])

    it('jobs credit each report once', async () => {
        const other = await server.addInstance()
        const reporter = server.createDevice()
        for (const spawn of buildDistinctSpawns(10))
            await reporter.addReport(spawn)
        server.advanceClock(10 * MINUTE_MS)

        await Promise.all(
            [server, other, server, other].map(instance => instance.runJobs()),
        )

        expect(await reporter.getTrust()).toBe(60)
    })

    it('one of two opposite decisions on a queue entry applies', async () => {
        const other = await server.addInstance()
        const [first, second] = [
            await server.createModerator(),
            await server.createModerator(),
        ]
        const reporter = server.createDevice()
        const spawn = await reporter.addReport(spawnFactory.build())
        await server.addFlags(spawn, 3)

        const responses = await Promise.all([
            first.decide(spawn, 'keep', 0),
            second.connectTo(other).decide(spawn, 'hide', 0),
        ])

        expect(countOutcomes(responses)).toEqual({ 200: 1, already_handled: 1 })
        expect(await reporter.getTrust()).toBe(
            responses[0].status === 200 ? 50 : 40,
        )
    })

    it('no report of a device outlives its blocking', async () => {
        const other = await server.addInstance()
        const moderator = await server.createModerator()
        const reporter = other.createDevice()
        const spawn = await reporter.addReport(spawnFactory.build())

        await Promise.all([
            ...buildDistinctSpawns(8).map(input => reporter.report(input)),
            moderator.decide(spawn, 'block-reporter'),
        ])

        expect((await server.scan()).spawns).toEqual([])
    })

    it('no report outlives the removal of its place', async () => {
        const other = await server.addInstance()
        const moderator = await server.createModerator()
        const { id: placeId } = await moderator.addPlace()

        await Promise.all([
            ...questFactory
                .buildList(8, { placeId })
                .map(input => other.createDevice().report(input)),
            moderator.send('DELETE', `/places/${placeId}`),
        ])

        expect((await server.scan()).quests).toEqual([])
    })

    it("no row outlives a device's deletion during its other requests", async () => {
        const other = await server.addInstance()
        const device = server.createDevice()
        const { id } = await device.get('/me')
        await device.putWatches(watchFactory.buildList(1))
        const spawn = await server.addReport(spawnFactory.build())

        const [deletion] = await Promise.all([
            device.connectTo(other).deleteData(),
            device.scan(),
            device.flag(spawn),
            device.confirm(spawn, true),
            device.suggestPlace(),
            server.addReport(spawnFactory.build({ lat: 52.521 })),
            ...buildDistinctSpawns(4).map(input => device.report(input)),
        ])

        expect(getOutcome(deletion)).toBe(204)
        expect(await server.dumpDatabase()).not.toContain(id)
    })
})
