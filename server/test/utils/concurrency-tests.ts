import { countOutcomes, expectSuccess } from './test-device.ts'
import { expect, it } from 'vitest'
import { offsetPoint, spawnFactory, watchFactory } from './factories.ts'
import { MINUTE_MS } from '../../src/rules/limits.ts'

/** Returns a spawn that is valid on the server's clock. */
export const buildLiveSpawn = async (instance, fields = {}) => {
    const { headers } = await instance.createDevice().send('GET', '/health')
    const despawnAt = Date.parse(headers['x-server-time']) + 30 * MINUTE_MS
    return spawnFactory.build({
        despawnAt: new Date(despawnAt).toISOString(),
        ...fields,
    })
}

/** Defines the tests of simultaneous requests. getInstances returns servers that share an empty database. */
export const defineConcurrencyTests = getInstances => {
    const setUp = async () => {
        const instances = await getInstances()
        const { despawnAt } = await buildLiveSpawn(instances[0])
        const { createDevice } = instances[0]
        return {
            createDevice,
            buildSpawn: (fields?) =>
                spawnFactory.build({ despawnAt, ...fields }),
            listSpawns: async () =>
                (await expectSuccess(createDevice().scan())).spawns,
            /** Sends count requests at once, spread over the instances, from device or from a new device each. */
            sendAtOnce: (count, send, device?) =>
                Promise.all(
                    Array.from({ length: count }, (_, index) =>
                        send(
                            (device ?? createDevice()).connectTo(
                                instances[index % instances.length],
                            ),
                            index,
                        ),
                    ),
                ),
        }
    }

    it('first requests create one device', async () => {
        const { createDevice, sendAtOnce } = await setUp()

        const profiles = await sendAtOnce(
            10,
            device => device.get('/me'),
            createDevice(),
        )

        expect(new Set(profiles.map(({ id }) => id)).size).toBe(1)
    })

    it('one of ten scans passes the cooldown', async () => {
        const { createDevice, sendAtOnce } = await setUp()

        const responses = await sendAtOnce(
            10,
            device => device.scan(),
            createDevice(),
        )

        expect(countOutcomes(responses)).toEqual({ 200: 1, scan_cooldown: 9 })
    })

    it('two of ten reports pass the limit after 28', async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const reporter = createDevice()
        for (let speciesId = 101; speciesId <= 128; speciesId++)
            await reporter.addReport(buildSpawn({ speciesId }))

        const responses = await sendAtOnce(
            10,
            (device, index) =>
                device.report(buildSpawn({ speciesId: index + 1 })),
            reporter,
        )

        expect(countOutcomes(responses)).toEqual({ 201: 2, report_limit: 8 })
    })

    it('retries store one report', async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const spawn = buildSpawn()

        const responses = await sendAtOnce(
            10,
            device => device.report(spawn),
            createDevice(),
        )

        expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 9 })
    })

    it('one of several devices gets an id', async () => {
        const { buildSpawn, sendAtOnce } = await setUp()
        const spawn = buildSpawn()

        const responses = await sendAtOnce(6, (device, index) =>
            device.report({ ...spawn, speciesId: index + 1 }),
        )

        expect(countOutcomes(responses)).toEqual({ 201: 1, id_conflict: 5 })
    })

    it('duplicates merge into one spawn', async () => {
        const { buildSpawn, listSpawns, sendAtOnce } = await setUp()

        await sendAtOnce(10, (device, index) =>
            device.addReport(buildSpawn(offsetPoint(index))),
        )

        expect(await listSpawns()).toHaveLength(1)
    })

    it('duplicates give one alert', async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const watcher = createDevice()
        await watcher.putWatches(watchFactory.buildList(2))
        const seenAlertIds = new Set()

        await sendAtOnce(10, async device => {
            await device.addReport(buildSpawn())
            for (const { id } of await watcher.listAlerts())
                seenAlertIds.add(id)
        })

        expect(seenAlertIds.size).toBe(1)
    })

    it('flags hide a report and lower trust once', async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const reporter = createDevice()
        const spawn = await reporter.addReport(buildSpawn())

        const responses = await sendAtOnce(10, device => device.flag(spawn))

        expect(countOutcomes(responses)).toEqual({ 201: 3, report_not_live: 7 })
        expect(await reporter.getTrust()).toBe(40)
    })

    it("flags on four of a device's reports lower its trust four times", async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const reporter = createDevice()
        const spawns = await sendAtOnce(
            4,
            (device, index) =>
                device.addReport(buildSpawn({ speciesId: index + 1 })),
            reporter,
        )

        await sendAtOnce(12, (device, index) =>
            expectSuccess(device.flag(spawns[index % 4])),
        )

        expect(await reporter.getTrust()).toBe(10)
    })

    it('flags from one device count once', async () => {
        const { createDevice, buildSpawn, sendAtOnce } = await setUp()
        const spawn = await createDevice().addReport(buildSpawn())

        const responses = await sendAtOnce(
            6,
            device => device.flag(spawn),
            createDevice(),
        )

        expect(countOutcomes(responses)).toEqual({ 201: 1, already_flagged: 5 })
    })

    it('confirmations are all counted', async () => {
        const { createDevice, buildSpawn, listSpawns, sendAtOnce } =
            await setUp()
        const spawn = await createDevice().addReport(buildSpawn())

        await sendAtOnce(10, (device, index) =>
            device.confirm(spawn, index < 4),
        )

        expect(await listSpawns()).toMatchObject([
            { presentCount: 4, goneCount: 6 },
        ])
    })
}
