import { beforeEach, describe, expect, it } from 'vitest'
import {
    buildPolygon,
    buildSquare,
    createId,
    placeFactory,
    raidFactory,
    spawnFactory,
} from './utils/factories.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const STOP_ID = createId()

const postSpawn = fields => [
    'POST',
    '/reports',
    { ...spawnFactory.build(), ...fields },
]
const postText = (text, headers?) => ['POST', '/reports', text, headers]
const postSuggestion = fields => [
    'POST',
    '/place-suggestions',
    placeFactory.build(fields),
]
const postPolygon = polygon => ['POST', '/live/scan', { polygon }]
const get = (url, headers?) => ['GET', url, undefined, headers]

const spawnText = JSON.stringify(spawnFactory.build())

const MALFORMED_REQUESTS = [
    ['null for a number', postSpawn({ lat: null }), 400, 'body/lat'],
    ['null for an optional number', postSpawn({ cp: null }), 400, 'body/cp'],
    [
        'text for a number',
        postSpawn({ speciesId: '184' }),
        400,
        'body/speciesId',
    ],
    [
        'a fraction for an integer',
        postSpawn({ speciesId: 1.5 }),
        400,
        'body/speciesId',
    ],
    [
        'Infinity in a body',
        postText(spawnText.replace('52.52', '1e999')),
        400,
        'body/lat',
    ],
    ['a latitude beyond 90', postSpawn({ lat: 90.0001 }), 400, 'body/lat'],
    ['a missing field', postSpawn({ despawnAt: undefined }), 400, 'despawnAt'],
    ['an unknown field', postSpawn({ isShiny: true }), 400, 'body/isShiny'],
    ['an unknown type', postSpawn({ type: 'nest' }), 400, 'type'],
    ['an id that is not a UUID', postSpawn({ id: '1' }), 400, 'body/id'],
    [
        'a time without an offset',
        postSpawn({ despawnAt: '2027-03-10T12:10:00' }),
        400,
        'body/despawnAt',
    ],
    [
        'February 30',
        postSpawn({ despawnAt: '2027-02-30T12:10:00Z' }),
        400,
        'body/despawnAt',
    ],
    ['NUL in a name', postSuggestion({ name: 'Town\0Hall' }), 400, 'body/name'],
    [
        'a lone surrogate in a name',
        postSuggestion({ name: 'Town\ud800' }),
        400,
        'body/name',
    ],
    ['a blank name', postSuggestion({ name: '  ' }), 400, 'body/name'],
    [
        'event fields in a suggestion',
        postSuggestion({ eventOnly: true }),
        400,
        'body/eventOnly',
    ],
    [
        'a raid at a stop',
        ['POST', '/reports', raidFactory.build({ placeId: STOP_ID })],
        400,
        '"gym"',
    ],

    [
        'a self-crossing polygon',
        postPolygon(
            buildPolygon([
                [0, 0],
                [100, 100],
                [0, 100],
                [300, 0],
            ]),
        ),
        400,
        'cross itself',
    ],
    ['an oversized polygon', postPolygon(buildSquare(4000)), 400, '10000 m'],
    [
        'a polygon without an area',
        postPolygon(
            buildPolygon([
                [0, 0],
                [100, 0],
                [200, 0],
            ]),
        ),
        400,
        'enclose an area',
    ],
    ['broken JSON', postText(spawnText.slice(0, -1)), 400, 'JSON'],
    [
        'a __proto__ member',
        postText(spawnText.replace('{', '{"__proto__":{},')),
        400,
        'JSON',
    ],
    ['an array for a body', postText('[]'), 400, 'must be object'],
    ['an empty body', postText(''), 400, 'must be object'],
    [
        'a body of 2 MB',
        postSpawn({ form: 'x'.repeat(2 * 1024 * 1024) }),
        413,
        'bytes',
    ],
    [
        'a text/plain body',
        postText(spawnText, { 'content-type': 'text/plain' }),
        415,
        'application/json',
    ],
    ['Infinity in a query', get('/live?lat=Infinity&lon=0'), 400, 'lat'],
    ['NaN in a query', get('/live?lat=0&lon=NaN'), 400, 'lon'],
    ['a blank query value', get('/live?lat=&lon=0'), 400, 'lat'],
    ['a repeated query parameter', get('/live?lat=1&lat=2&lon=0'), 400, 'lat'],
    [
        'an unknown query parameter',
        get('/live?lat=0&lon=0&range=5'),
        400,
        'range',
    ],
    [
        'a token of another S2 level',
        get('/weather?s2L10=47a851dfc'),
        400,
        's2L10',
    ],
    ['a malformed cursor', get('/moderation/queue?cursor=1_2'), 400, 'cursor'],
    [
        'a path id that is not a UUID',
        ['DELETE', '/reports/1'],
        400,
        'params/id',
    ],
    ['a malformed path', ['DELETE', '/reports/%zz'], 400, 'url'],
    [
        'a malformed device id',
        get('/me', { 'x-device-id': 'player' }),
        400,
        'X-Device-Id',
    ],
    ['an unknown path', get('/nests'), 404, 'route'],
].map(([name, request, status, cause]) => ({ name, request, status, cause }))

describe('malformed input', () => {
    let device

    beforeEach(async () => {
        device = await server.createModerator()
        await device.addPlace({ id: STOP_ID })
    })

    it.each(MALFORMED_REQUESTS)(
        '$name gets a $status that names the cause, and stores nothing',
        async ({ request, status, cause }) => {
            const before = await server.dumpDatabase()

            expect(await device.send(...request)).toMatchObject({
                status,
                body: { message: expect.stringContaining(cause) },
            })
            expect(await server.dumpDatabase()).toBe(before)
        },
    )

    it('does not register a new device', async () => {
        await server.createDevice().send(...postSpawn({ lat: null }))

        expect(await server.countRows('devices')).toBe(1)
    })

    it.each(['application/json', 'application/x-www-form-urlencoded'])(
        'excludes a request without a body whose Content-Type is %s',
        async contentType => {
            const { id } = await server.addReport(spawnFactory.build())

            const response = await device.send(
                'POST',
                `/moderation/${id}/hide`,
                undefined,
                { 'content-type': contentType },
            )

            expect(getOutcome(response)).toBe(200)
        },
    )
})
