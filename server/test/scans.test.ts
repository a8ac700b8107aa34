import { ORIGIN, spawnFactory } from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('GET /live', () => {
    it("returns another device's spawn", async () => {
        const spawn = spawnFactory.build()
        await server.createDevice().report(spawn)

        const { body } = await server.createDevice().scan(ORIGIN)

        expect(body.spawns).toMatchObject([
            { id: spawn.id, speciesId: 184, reporterTrust: 50, isOwn: false },
        ])
    })

    it('omits a spawn at its despawn time', async () => {
        await server.createDevice().report(spawnFactory.build())
        server.advanceClock(10 * 60_000)

        expect((await server.createDevice().scan(ORIGIN)).body.spawns).toEqual(
            [],
        )
    })

    it('refuses a scan within the cooldown and states the remaining seconds', async () => {
        const device = server.createDevice()
        await device.scan(ORIGIN)
        server.advanceClock(29_000)

        expect(await device.scan(ORIGIN)).toMatchObject({
            status: 429,
            body: { code: 'scan_cooldown', retryAfter: 1 },
        })
    })

    it('names the invalid query parameter', async () => {
        const { status, body } = await server
            .createDevice()
            .scan({ lat: 'Infinity', lon: 0 })

        expect([status, body.message]).toEqual([
            400,
            expect.stringContaining('lat'),
        ])
    })
})
