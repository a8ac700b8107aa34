import {
    ORIGIN,
    buildSquare,
    formatMinutesAfterStart,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { SECOND_MS } from '../src/rules/limits.ts'
import { getOutcome } from './utils/test-device.ts'
import { lockTable } from './utils/table-lock.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const createDeviceInCooldown = async () => {
    const device = server.createDevice()
    await device.scan()
    return device
}

describe('the scan cooldown', () => {
    it('is announced in nextScanAt', async () => {
        expect((await server.scan()).nextScanAt).toBe(
            formatMinutesAfterStart(0, 30),
        )
    })

    it.each([
        [0, 30],
        [29_999, 1],
    ])(
        'refuses a scan after %i ms with retryAfter %i',
        async (elapsedMs, retryAfter) => {
            const device = await createDeviceInCooldown()
            server.advanceClock(elapsedMs)

            expect(await device.scan()).toMatchObject({
                status: 429,
                body: { code: 'scan_cooldown', retryAfter },
            })
        },
    )

    it('ends after 30 seconds, regardless of refused scans', async () => {
        const device = await createDeviceInCooldown()
        server.advanceClock(20 * SECOND_MS)
        await device.scan()
        server.advanceClock(10 * SECOND_MS)

        expect(getOutcome(await device.scan())).toBe(200)
    })

    it('is shared by circle and polygon scans', async () => {
        const device = await createDeviceInCooldown()

        expect(getOutcome(await device.scanPolygon(buildSquare(100)))).toBe(
            'scan_cooldown',
        )
    })

    it('applies in an instance that started after the scan', async () => {
        const device = await createDeviceInCooldown()

        const response = await device
            .connectTo(await server.addInstance())
            .scan()

        expect(getOutcome(response)).toBe('scan_cooldown')
    })

    it('is not consumed by an invalid scan', async () => {
        const device = server.createDevice()
        await device.scan(ORIGIN, 5)
        await device.scanPolygon(buildSquare(9000))

        expect(getOutcome(await device.scan())).toBe(200)
    })

    it('is not consumed by a scan that fails in the database', async () => {
        const device = server.createDevice()
        await device.get('/me')
        const lock = await lockTable(server.databaseUrl, 'live_objects')
        const failedScan = device.scan()
        await lock.cancelBlockedStatements()
        await lock.release()

        expect(getOutcome(await failedScan)).toBe('unavailable')
        expect(getOutcome(await device.scan())).toBe(200)
    })

    it.each(['/places?lat=52.52&lon=13.405', '/weather?s2L10=47a851'])(
        'does not apply to GET %s',
        async url => {
            const device = await createDeviceInCooldown()

            expect(getOutcome(await device.send('GET', url))).toBe(200)
        },
    )
})
