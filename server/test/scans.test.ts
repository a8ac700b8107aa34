import {
    ANTIMERIDIAN_SQUARE,
    ORIGIN,
    PLACE_REPORT_TYPES,
    START_TIME,
    buildPolygon,
    formatMinutesAfterStart,
    offsetPoint,
    placeFactory,
    spawnFactory,
    weatherFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { expectSuccess, getOutcome } from './utils/test-device.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { geography } from '../src/geography.ts'
import { gunzipSync } from 'node:zlib'
import { resolvePlace } from '../src/rules/places.ts'
import { runTransaction } from '../src/database/pool.ts'
import { savePlaces } from '../src/features/places/queries.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const addSpawn = (fields?) => server.addReport(spawnFactory.build(fields))
const scanPolygon = polygon =>
    expectSuccess(server.createDevice().scanPolygon(polygon))

describe('GET /live', () => {
    it("returns another device's spawn", async () => {
        const { id } = await addSpawn()

        expect((await server.scan()).spawns).toEqual([
            {
                id,
                type: 'spawn',
                ...ORIGIN,
                speciesId: 184,
                despawnAt: formatMinutesAfterStart(10),
                endAt: formatMinutesAfterStart(10),
                reportedAt: formatMinutesAfterStart(0),
                reporterTrust: 50,
                isOwn: false,
            },
        ])
    })

    it('sets isOwn for the reporter only', async () => {
        const reporter = server.createDevice()
        await reporter.addReport(spawnFactory.build())

        expect((await server.scan()).spawns[0].isOwn).toBe(false)
        expect((await reporter.scan()).body.spawns[0].isOwn).toBe(true)
        expect((await server.scan()).spawns[0].isOwn).toBe(false)
    })

    it("shows a change of the reporter's trust on their other reports", async () => {
        const reporter = server.createDevice()
        await reporter.addReport(spawnFactory.build())
        const distant = await reporter.addReport(spawnFactory.build({ lat: 0 }))
        await server.scan()

        await server.addFlags(distant, 3)

        expect((await server.scan()).spawns[0].reporterTrust).toBe(40)
    })

    it.each(PLACE_REPORT_TYPES)(
        'lists a $type report in $list, with its place',
        async ({ factory, kind, list }) => {
            const place = await server.addPlace({ kind })
            const { id } = await server.addReport(
                factory.build({ placeId: place.id }),
            )

            expect(await server.scan()).toMatchObject({
                places: [place],
                [list]: [{ id, placeId: place.id, ...ORIGIN }],
            })
        },
    )

    it('shows a report made through another instance after an earlier scan', async () => {
        const other = await server.addInstance()
        await server.scan()

        await other.createDevice().addReport(spawnFactory.build())

        expect((await server.scan()).spawns).toHaveLength(1)
    })

    it.each([
        [499, 0, 1],
        [501, 0, 0],
        [0, -499, 1],
        [0, -501, 0],
        [350, 350, 1],
        [360, 360, 0],
    ])(
        'with a radius of 500 m and objects %i m north and %i m east, finds %i of each kind',
        async (northM, eastM, count) => {
            await addSpawn(offsetPoint(northM, eastM))
            await server.addPlace(offsetPoint(northM, eastM))

            const { spawns, places } = await server.scan(ORIGIN, 500)

            expect([spawns.length, places.length]).toEqual([count, count])
        },
    )

    it('uses a radius of 500 m by default', async () => {
        const { id } = await addSpawn(offsetPoint(499))
        await addSpawn(offsetPoint(-501))

        expect(
            await server.createDevice().get('/live?lat=52.52&lon=13.405'),
        ).toMatchObject({ spawns: [{ id }] })
    })

    it.each([
        [99, 'invalid_request'],
        [100, 200],
        [2000, 200],
        [2001, 'invalid_request'],
    ])('answers a radius of %i m with %s', async (radius, outcome) => {
        const response = await server.createDevice().scan(ORIGIN, radius)

        expect(getOutcome(response)).toBe(outcome)
    })

    it.each([
        ['the antimeridian, eastward', [-16.8, 179.999], [-16.8, -179.999]],
        ['the antimeridian, westward', [-16.8, -179.999], [-16.8, 179.999]],
        ['the north pole', [89.999, 0], [89.999, 180]],
        ['the south pole', [-90, 0], [-89.999, 45]],
        ['the equator and prime meridian', [-0.001, -0.001], [0.001, 0.001]],
        ['a distance that underflows', [1e-200, 1e-200], [0, 0]],
    ])('finds a spawn across %s', async (_, center, [lat, lon]) => {
        await addSpawn({ lat, lon })

        const { spawns } = await server.scan({ lat: center[0], lon: center[1] })

        expect(spawns).toHaveLength(1)
    })

    it.each([
        [10 * MINUTE_MS - 1, 1],
        [10 * MINUTE_MS, 0],
    ])(
        'after %i ms of a 10-minute spawn, finds %i',
        async (elapsedMs, count) => {
            await addSpawn()
            await server.scan()
            server.advanceClock(elapsedMs)

            expect((await server.scan()).spawns).toHaveLength(count)
        },
    )

    it("includes the weather of the center's cell, however small the radius", async () => {
        await server.addReport(weatherFactory.build())

        expect((await server.scan(ORIGIN, 100)).weather).toMatchObject([
            { condition: 'rain' },
        ])
    })

    it('omits the weather of a distant cell', async () => {
        await server.addReport(weatherFactory.build(offsetPoint(30_000)))

        expect((await server.scan()).weather).toEqual([])
    })

    it('compresses the result for a client that accepts gzip', async () => {
        await addSpawn()

        const { headers, rawPayload } = await server.app.inject({
            url: '/live?lat=52.52&lon=13.405',
            headers: {
                'x-device-id': server.createDevice().credential,
                'accept-encoding': 'gzip',
            },
        })

        expect(headers['content-encoding']).toBe('gzip')
        expect(JSON.parse(gunzipSync(rawPayload))).toEqual(await server.scan())
    })

    it.each([
        [5000, false],
        [5001, true],
    ])(
        'returns the nearest 5,000 of %i places, with isTruncated %s',
        async (count, isTruncated) => {
            const places = Array.from({ length: count }, (_, index) => {
                const input = placeFactory.build(offsetPoint(index * 0.3))
                return resolvePlace(input.id, input, geography.getCellToken)
            })
            await runTransaction(server.pool, transaction =>
                savePlaces(transaction, places.toReversed(), null, START_TIME),
            )
            await addSpawn(offsetPoint(1900))

            const result = await server.scan(ORIGIN, 2000)

            expect(result).toMatchObject({ isTruncated, spawns: [{}] })
            expect(result.places.map(({ id }) => id).sort()).toEqual(
                places.slice(0, 5000).map(({ id }) => id),
            )
        },
    )
})

describe('POST /live/scan', () => {
    const concavePolygon = buildPolygon([
        [0, 0],
        [0, 400],
        [100, 400],
        [100, 100],
        [400, 100],
        [400, 0],
    ])

    it.each([
        ['counterclockwise', concavePolygon],
        ['clockwise', concavePolygon.toReversed()],
        ['closed', [...concavePolygon, concavePolygon[0]]],
    ])(
        'returns only the inside of a concave, %s polygon',
        async (_, polygon) => {
            const spawn = await addSpawn(offsetPoint(99, 300))
            const place = await server.addPlace(offsetPoint(300, 99))
            await addSpawn(offsetPoint(101, 200))
            await server.addPlace(offsetPoint(200, 101))

            expect(await scanPolygon(polygon)).toMatchObject({
                spawns: [{ id: spawn.id }],
                places: [{ id: place.id }],
            })
        },
    )

    it.each([
        ['west', ANTIMERIDIAN_SQUARE],
        ['east', [...ANTIMERIDIAN_SQUARE.slice(1), ANTIMERIDIAN_SQUARE[0]]],
    ])(
        'covers both sides of the antimeridian, starting %s of it',
        async (_, polygon) => {
            for (const lon of [179.995, -179.995, 179.98, -179.98])
                await addSpawn({ lat: -16.8, lon })

            const { spawns } = await scanPolygon(polygon)

            expect(spawns.map(({ lon }) => lon).sort()).toEqual([
                -179.995, 179.995,
            ])
        },
    )

    it.each([
        [2, 'invalid_request'],
        [3, 200],
        [20, 200],
        [21, 'invalid_request'],
    ])('answers %i points with %s', async (length, outcome) => {
        const polygon = Array.from({ length }, (_, index) => {
            const angle = (2 * Math.PI * index) / length
            return offsetPoint(300 * Math.sin(angle), 300 * Math.cos(angle))
        })

        expect(
            getOutcome(await server.createDevice().scanPolygon(polygon)),
        ).toBe(outcome)
    })

    it.each([
        [9990, 200],
        [10_010, 'invalid_area'],
    ])('answers a span of %i m with %s', async (spanM, outcome) => {
        const polygon = buildPolygon([
            [0, 0],
            [spanM, 0],
            [5000, 100],
        ])

        expect(
            getOutcome(await server.createDevice().scanPolygon(polygon)),
        ).toBe(outcome)
    })
})
