import { describe, expect, it } from 'vitest'
import { parseConfig } from '../src/config.ts'

const DATABASE_URL = 'postgres://tallgrass:secret@localhost/tallgrass'

describe('parseConfig', () => {
    it('defaults to loopback, no proxy, no origin and the documented limits', () => {
        expect(parseConfig({ DATABASE_URL })).toMatchObject({
            host: '127.0.0.1',
            port: 3000,
            trustedProxies: [],
            corsOrigins: [],
            ipRequestLimit: 1200,
            ipNewDeviceLimit: 100,
        })
    })

    it('splits comma-separated lists', () => {
        expect(
            parseConfig({
                DATABASE_URL,
                TRUST_PROXY: '10.0.0.0/8, ::1,',
                CORS_ORIGINS: 'https://a.example,http://localhost:5173',
            }),
        ).toMatchObject({
            trustedProxies: ['10.0.0.0/8', '::1'],
            corsOrigins: ['https://a.example', 'http://localhost:5173'],
        })
    })

    it.each([
        ['DATABASE_URL', undefined],
        ['DATABASE_URL', 'mysql://localhost/tallgrass'],
        ['PORT', 'http'],
        ['PORT', '65536'],
        ['HOST', ''],
        ['TRUST_PROXY', 'true'],
        ['CORS_ORIGINS', 'https://a.example/'],
        ['IP_REQUEST_LIMIT', '0'],
        ['IP_NEW_DEVICE_LIMIT', '1.5'],
    ])('names %s when it is %j', (name, value) => {
        expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name)
    })

    it('does not quote an invalid DATABASE_URL, which can hold a password', () => {
        expect(() =>
            parseConfig({ DATABASE_URL: 'mysql://root:secret@localhost' }),
        ).toThrow(/^(?!.*secret)/s)
    })
})
