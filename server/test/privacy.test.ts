import { CLIENT_ADDRESS, setUpTestServer } from './utils/test-server.ts'
import {
    buildDistinctSpawns,
    spawnFactory,
    watchFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { lockTable } from './utils/table-lock.ts'

const server = setUpTestServer()

const SCAN_CENTER = { lat: 52.519871, lon: 13.404983 }
const SCAN_POLYGON = [
    SCAN_CENTER,
    { lat: 52.53, lon: 13.4 },
    { lat: 52.53, lon: 13.41 },
]
const SCAN_POSITION_PATTERN = /52\.5198|13\.4049/
const FLAG_REASON = 'A private remark'

/** Sends successful, refused and failing requests, and returns all responses as one string. */
const sendMixedRequests = async () => {
    const [device, other] = server.createDevices(2)
    const moderator = await server.createModerator()
    const spawn = spawnFactory.build()
    const responses = [
        await device.send('GET', '/me'),
        await other.putWatches(watchFactory.buildList(1)),
        await device.report(spawn),
        await device.suggestPlace(),
        await other.send('GET', '/alerts'),
        await other.flag(spawn, FLAG_REASON),
        await other.deleteReport(spawn),
        await device.send('GET', '/me/reports'),
        await device.scan(SCAN_CENTER),
        await device.scan(SCAN_CENTER),
        await device.scan(SCAN_CENTER, 1),
        await other.scanPolygon(SCAN_POLYGON),
        await device.send('GET', `/unknown?lat=${SCAN_CENTER.lat}`),
        await device.send(
            'POST',
            '/live/scan',
            JSON.stringify({ polygon: SCAN_POLYGON }).slice(0, -1),
        ),
        await moderator.send('GET', '/moderation/queue'),
    ]
    const lock = await lockTable(server.databaseUrl, 'live_objects')
    const failedScan = moderator.scan(SCAN_CENTER)
    await lock.cancelBlockedStatements()
    await lock.release()
    return {
        responseText: JSON.stringify([...responses, await failedScan]),
        credentials: [device, other, moderator].map(
            ({ credential }) => credential,
        ),
    }
}

describe.each([
    ['responses', responseText => responseText, 'scan_cooldown'],
    ['logs', () => server.logLines.join(''), 'request failed'],
    ['tables', () => server.dumpDatabase(), 'credential_hash'],
])('%s', (_, readText, expectedContent) => {
    it('hold no device id header, IP address or scan position', async () => {
        const { responseText, credentials } = await sendMixedRequests()

        const text = await readText(responseText)

        expect(text).toContain(expectedContent)
        for (const secret of [...credentials, CLIENT_ADDRESS])
            expect(text).not.toContain(secret)
        expect(text).not.toMatch(SCAN_POSITION_PATTERN)
    })
})

describe('logs', () => {
    it('hold no query string, body or id', async () => {
        await sendMixedRequests()

        expect(server.logLines.join('')).not.toMatch(
            new RegExp(`lat=|52\\.52|${FLAG_REASON}|-4000-8000-`),
        )
    })
})

describe("a reporter's device code", () => {
    it('is in no scan and no queue entry', async () => {
        const reporter = server.createDevice()
        for (const spawn of buildDistinctSpawns(2))
            await server.addFlags(await reporter.addReport(spawn), 1)
        await reporter.suggestPlace()

        const results = [
            await server.scan(),
            await (await server.createModerator()).listQueue(),
        ]

        expect(results).toMatchObject([{ spawns: [{}, {}] }, [{}, {}, {}]])
        expect(JSON.stringify(results)).not.toContain(
            (await reporter.get('/me')).id,
        )
    })

    it('is not accepted as a credential', async () => {
        const moderator = await server.createModerator()
        const { id } = await moderator.get('/me')

        const { body } = await moderator.send('GET', '/me', undefined, {
            'x-device-id': id,
        })

        expect(body.role).toBe('player')
    })
})
