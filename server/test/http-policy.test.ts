import { describe, expect, it } from 'vitest'
import { START_TIME } from './utils/factories.ts'
import { getOutcome } from './utils/test-device.ts'
import { openApiDocument } from './utils/api-schema.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const OTHER_ADDRESS = '198.51.100.9'
const PROXY_ADDRESS = '192.0.2.1'

const requestProfile = async (device, headers?) =>
    getOutcome(await device.send('GET', '/me', undefined, headers))

describe('the limit of requests per IP address', () => {
    it('refuses the request after the limit, from any device at that address only', async () => {
        const { createDevice } = await server.addInstance({
            IP_REQUEST_LIMIT: '2',
        })

        const outcomes = []
        for (const address of [undefined, undefined, undefined, OTHER_ADDRESS])
            outcomes.push(await requestProfile(createDevice(address)))

        expect(outcomes).toEqual([200, 200, 'ip_limit', 200])
    })

    it.each([
        ['ignores X-Forwarded-For by default', '', 'ip_limit'],
        [
            'ignores X-Forwarded-For from another address',
            '10.0.0.0/8',
            'ip_limit',
        ],
        ['follows X-Forwarded-For from a trusted proxy', '192.0.2.0/24', 200],
    ])('%s', async (_, trustedProxies, outcome) => {
        const instance = await server.addInstance({
            IP_REQUEST_LIMIT: '1',
            TRUST_PROXY: trustedProxies,
        })
        const device = instance.createDevice(PROXY_ADDRESS)
        await requestProfile(device, { 'x-forwarded-for': '203.0.113.1' })

        expect(
            await requestProfile(device, { 'x-forwarded-for': '203.0.113.2' }),
        ).toBe(outcome)
    })
})

describe('the limit of new devices per IP address', () => {
    it('refuses the device after the limit and stores nothing for it', async () => {
        const { createDevice } = await server.addInstance({
            IP_NEW_DEVICE_LIMIT: '2',
        })

        const outcomes = []
        for (const address of [undefined, undefined, undefined, OTHER_ADDRESS])
            outcomes.push(await requestProfile(createDevice(address)))

        expect(outcomes).toEqual([200, 200, 'ip_limit', 200])
        expect(await server.countRows('devices')).toBe(3)
    })

    it('does not affect a known device', async () => {
        const { createDevice } = await server.addInstance({
            IP_NEW_DEVICE_LIMIT: '1',
        })
        const device = createDevice()
        await requestProfile(device)
        await requestProfile(createDevice())

        expect(await requestProfile(device)).toBe(200)
    })
})

describe('the X-Device-Id header', () => {
    it('registers a player with trust 50', async () => {
        expect(await server.createDevice().get('/me')).toMatchObject({
            role: 'player',
            trust: 50,
        })
    })

    it.each([
        ['GET', '/me', 400],
        ['DELETE', '/me', 400],
        ['GET', '/health', 200],
    ])(
        'may be missing from %s %s with status %i',
        async (method, url, status) => {
            expect((await server.app.inject({ method, url })).statusCode).toBe(
                status,
            )
        },
    )
})

describe('response headers', () => {
    it("state the server's time and forbid caching and sniffing", async () => {
        const { headers } = await server.createDevice().scan()

        expect(Date.parse(headers['x-server-time'])).toBe(START_TIME)
        expect(headers).toMatchObject({
            'cache-control': 'no-store',
            'x-content-type-options': 'nosniff',
        })
    })

    it.each([
        ['https://map.example', 'https://map.example'],
        ['https://other.example', undefined],
    ])(
        'answer the origin %s with the allowed origin %s',
        async (origin, allowedOrigin) => {
            const { createDevice } = await server.addInstance({
                CORS_ORIGINS: 'https://map.example',
            })

            const { headers } = await createDevice().send(
                'GET',
                '/me',
                undefined,
                { origin },
            )

            expect(headers['access-control-allow-origin']).toBe(allowedOrigin)
        },
    )
})

describe('openapi.json', () => {
    it('equals the document that the routes generate', async () => {
        await server.app.ready()

        expect(openApiDocument).toEqual(
            JSON.parse(JSON.stringify(server.app.swagger())),
        )
    })
})
