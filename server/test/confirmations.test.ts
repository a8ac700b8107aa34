import { PLACE_REPORT_TYPES, spawnFactory } from './utils/factories.ts'
import { beforeEach, describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const getCounts = async () => {
    const [{ presentCount, goneCount }] = (await server.scan()).spawns
    return { presentCount, goneCount }
}

describe('POST /confirmations', () => {
    let reporter, spawn

    beforeEach(async () => {
        reporter = server.createDevice()
        spawn = await reporter.addReport(spawnFactory.build())
    })

    it('counts the answers of each device', async () => {
        for (const isPresent of [true, false, false])
            await server.createDevice().confirm(spawn, isPresent)

        expect(await getCounts()).toEqual({ presentCount: 1, goneCount: 2 })
    })

    it('returns the updated object', async () => {
        const { body } = await server.createDevice().confirm(spawn, true)

        expect(body.mapUpdate.objects).toMatchObject([{ presentCount: 1 }])
    })

    it("replaces a device's earlier answer", async () => {
        const device = server.createDevice()
        await device.confirm(spawn, true)
        await device.confirm(spawn, false)

        expect(await getCounts()).toEqual({ goneCount: 1 })
    })

    it('counts a device once across the reports of a merged spawn', async () => {
        const device = server.createDevice()
        await device.confirm(spawn, true)

        await device.confirm(
            await server.addReport(spawnFactory.build()),
            false,
        )

        expect(await getCounts()).toEqual({ goneCount: 1 })
    })

    it('does not prevent the trust credit, however many answer "Gone"', async () => {
        for (const device of server.createDevices(4))
            await device.confirm(spawn, false)
        server.advanceClock(10 * MINUTE_MS)
        await server.runJobs()

        expect(await reporter.getTrust()).toBe(51)
    })

    it('refuses the reporter', async () => {
        expect(getOutcome(await reporter.confirm(spawn, true))).toBe(
            'own_report',
        )
    })

    it('refuses an ended report', async () => {
        server.advanceClock(10 * MINUTE_MS)

        expect(
            getOutcome(await server.createDevice().confirm(spawn, true)),
        ).toBe('report_not_live')
    })

    it.each([
        ['raid', 200],
        ['quest', 200],
        ['invasion', 200],
        ['lure', 'invalid_request'],
        ['gym', 'invalid_request'],
    ])('answers a %s report with %s', async (type, outcome) => {
        const { factory, kind } = PLACE_REPORT_TYPES.find(
            entry => entry.type === type,
        )
        const { id: placeId } = await server.addPlace({ kind })
        const report = await reporter.addReport(factory.build({ placeId }))

        expect(
            getOutcome(await server.createDevice().confirm(report, true)),
        ).toBe(outcome)
    })
})
