import { buildSquare, offsetPoint, watchFactory } from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('PUT /watches', () => {
    it("replaces the device's watches and no other device's", async () => {
        const [device, other] = server.createDevices(2)
        const otherWatches = watchFactory.buildList(1)
        const watches = [
            watchFactory.build({ kind: 'raidTier', value: 'mega' }),
            watchFactory.build({ minIvPercent: 0 }),
        ]
        await other.putWatches(otherWatches)
        await device.putWatches(watchFactory.buildList(3))

        await device.putWatches(watches)

        expect(await device.get('/watches')).toEqual({ watches })
        expect(await other.get('/watches')).toEqual({ watches: otherWatches })
    })

    it.each([
        [0, 200],
        [100, 200],
        [101, 'invalid_request'],
    ])('answers %i watches of 32 points with %s', async (count, outcome) => {
        const area = Array.from({ length: 32 }, (_, index) =>
            offsetPoint(
                2000 * Math.sin((index * Math.PI) / 16),
                2000 * Math.cos((index * Math.PI) / 16),
            ),
        )

        expect(
            getOutcome(
                await server
                    .createDevice()
                    .putWatches(watchFactory.buildList(count, { area })),
            ),
        ).toBe(outcome)
    })

    it.each([
        ['watches/1/value', { value: 'pikachu' }],
        ['watches/1/value', { kind: 'raidTier', value: '2' }],
        [
            'watches/1/minIvPercent',
            { kind: 'raidTier', value: '5', minIvPercent: 90 },
        ],
        ['watches/1/minIvPercent', { minIvPercent: 101 }],
        ['watches/1/area', { area: buildSquare(6000) }],
    ])(
        'names an invalid %s and keeps the previous watches',
        async (path, fields) => {
            const device = server.createDevice()
            const watches = watchFactory.buildList(1)
            await device.putWatches(watches)

            const response = await device.putWatches([
                watchFactory.build({ value: '1' }),
                watchFactory.build(fields),
            ])

            expect(response).toMatchObject({
                status: 400,
                body: { message: expect.stringContaining(path) },
            })
            expect(await device.get('/watches')).toEqual({ watches })
        },
    )
})

describe('PUT /me/push-token', () => {
    it.each(['second-token', null])(
        'replaces the stored token with %s',
        async pushToken => {
            const device = server.createDevice()
            await device.send('PUT', '/me/push-token', {
                pushToken: 'first-token',
            })

            await device.send('PUT', '/me/push-token', { pushToken })

            expect(
                (await server.pool.query('SELECT push_token FROM devices'))
                    .rows,
            ).toEqual([{ push_token: pushToken }])
        },
    )
})
