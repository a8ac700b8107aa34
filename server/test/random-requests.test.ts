import {
    ORIGIN,
    START_TIME,
    createId,
    raidFactory,
    spawnFactory,
    watchFactory,
} from './utils/factories.ts'
import { describe, expect, it } from 'vitest'
import { openApiDocument, operations } from './utils/api-schema.ts'
import { MINUTE_MS } from '../src/rules/limits.ts'
import { expectSuccess } from './utils/test-device.ts'
import fc from 'fast-check'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const SEED = 20_270_310
const RUN_COUNT = 120
const [STOP_ID, GYM_ID, SPAWN_ID, RAID_ID, OWN_SPAWN_ID] = Array.from(
    { length: 5 },
    createId,
)

const invalidValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    fc.constantFrom(
        undefined,
        '',
        '\0',
        '\ud800',
        "'; --",
        'Infinity',
        1e308,
        -1e-320,
        2 ** 53,
        '0000-00-00T00:00:00Z',
    ),
)

const ARBITRARY_BY_FORMAT = {
    uuid: fc.oneof(
        fc.constantFrom(STOP_ID, GYM_ID, SPAWN_ID, RAID_ID, OWN_SPAWN_ID),
        fc.uuid(),
    ),
    'date-time': fc
        .oneof(
            {
                weight: 4,
                arbitrary: fc.date({
                    min: new Date(START_TIME),
                    max: new Date(START_TIME + 60 * MINUTE_MS),
                    noInvalidDate: true,
                }),
            },
            fc.date({ noInvalidDate: true }),
            fc.constantFrom(new Date('1000-01-01'), new Date('2999-12-31')),
        )
        .map(date => date.toISOString()),
    'single-line': fc.oneof(
        fc.constantFrom('184', '5'),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 5 }),
    ),
}

/** Small polygons at ordinary and extreme positions; independent random points would span too far. */
const polygon = fc
    .tuple(
        fc.constantFrom(
            ORIGIN,
            { lat: 0, lon: 0 },
            { lat: 89.99, lon: 179.99 },
            { lat: -89.99, lon: -179.99 },
        ),
        fc.array(
            fc.tuple(
                fc.double({ min: -0.01, max: 0.01, noNaN: true }),
                fc.double({ min: -0.01, max: 0.01, noNaN: true }),
            ),
            { maxLength: 2 },
        ),
    )
    .map(([{ lat, lon }, offsets]) =>
        [[0.005, 0], [0, 0.005], [-0.005, -0.005], ...offsets].map(
            ([latOffset, lonOffset]) => ({
                lat: lat + latOffset,
                lon: lon + lonOffset,
            }),
        ),
    )

const createValidArbitrary = schema => {
    if (schema.$ref)
        return createValidArbitrary(
            openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
        )
    const alternatives = schema.oneOf ?? schema.anyOf
    if (alternatives) return fc.oneof(...alternatives.map(createValidArbitrary))
    if (schema.enum) return fc.constantFrom(...schema.enum)
    if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern))
    if (schema.items?.$ref?.endsWith('/Coordinate')) return polygon
    const { minimum: min, maximum: max } = schema
    switch (schema.type) {
        case 'object':
            // ReportPatch lists no properties.
            return schema.properties
                ? createRecordArbitrary(schema.properties, schema.required)
                : createRecordArbitrary(
                      openApiDocument.components.schemas.ReportInput.oneOf[0]
                          .properties,
                  ).map(({ id, ...patch }) => patch)
        case 'array':
            return fc.array(createArbitrary(schema.items), { maxLength: 3 })
        case 'integer':
            return fc.integer({ min, max })
        case 'number':
            return fc.oneof(fc.integer({ min, max }), fc.double({ min, max }))
        case 'boolean':
            return fc.boolean()
        case 'null':
            return fc.constant(null)
        default:
            return ARBITRARY_BY_FORMAT[schema.format]
    }
}

/** Generates values of a JSON schema in which one member in twenty is replaced with an arbitrary value. */
const createArbitrary = schema =>
    fc.oneof(
        { weight: 19, arbitrary: createValidArbitrary(schema) },
        invalidValue,
    )

const createRecordArbitrary = (properties, requiredKeys = []) =>
    fc.record(
        Object.fromEntries(
            Object.entries(properties).map(([name, schema]) => [
                name,
                createArbitrary(schema),
            ]),
        ),
        { requiredKeys },
    )

const createRequestArbitrary = ({ path, parameters = [], requestBody }) => {
    const queryParameters = parameters.filter(
        parameter => parameter.in === 'query',
    )
    return fc
        .record({
            id: createArbitrary({ format: 'uuid' }),
            query: createRecordArbitrary(
                Object.fromEntries(
                    queryParameters.map(({ name, schema }) => [name, schema]),
                ),
                queryParameters
                    .filter(({ required }) => required)
                    .map(({ name }) => name),
            ),
            body: requestBody
                ? createArbitrary(
                      requestBody.content['application/json'].schema,
                  )
                : fc.constant(undefined),
        })
        .map(({ id, query, body }) => {
            const formatValue = value =>
                typeof value === 'string'
                    ? value.toWellFormed()
                    : String(JSON.stringify(value))
            const search = new URLSearchParams(
                Object.entries(query).map(([name, value]) => [
                    name,
                    formatValue(value),
                ]),
            )
            return {
                url: `${path.replace('{id}', encodeURIComponent(formatValue(id)))}?${search}`,
                body,
            }
        })
}

const seedDatabase = async () => {
    const moderator = await server.createModerator()
    await moderator.addPlace({ id: GYM_ID, kind: 'gym', lat: 0, lon: 0 })
    await expectSuccess(server.createDevice().suggestPlace({ id: STOP_ID }))
    await moderator.putWatches(watchFactory.buildList(1))
    await moderator.addReport(
        spawnFactory.build({ id: OWN_SPAWN_ID, lat: 0, lon: 0 }),
    )
    await server.addFlags(
        await server.addReport(spawnFactory.build({ id: SPAWN_ID })),
        1,
    )
    await server.addReport(raidFactory.build({ id: RAID_ID, placeId: GYM_ID }))
    return moderator
}

describe('random requests', () => {
    it.each(operations)(
        'to $method $path get a documented status below 500',
        async operation => {
            const moderator = await seedDatabase()
            const statuses = []

            await fc.assert(
                fc.asyncProperty(
                    createRequestArbitrary(operation),
                    async ({ url, body }) => {
                        // The cooldown and the hourly limits would refuse most requests before their SQL runs.
                        await server.pool.query(
                            'DELETE FROM scan_cooldowns; DELETE FROM submissions',
                        )
                        const { status } = await moderator.send(
                            operation.method,
                            url,
                            body,
                        )
                        statuses.push(status)
                        expect(status).toBeLessThan(500)
                    },
                ),
                {
                    seed: SEED,
                    numRuns:
                        operation.requestBody || operation.parameters
                            ? RUN_COUNT
                            : 1,
                },
            )

            expect(
                Math.min(...statuses),
                'at least one request must succeed',
            ).toBeLessThan(300)
        },
    )
})
