import { TestDevice, expectSuccess } from './test-device.ts'
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest'
import { START_TIME } from './factories.ts'
import { buildApp } from '../../src/app.ts'
import { createPool } from '../../src/database/pool.ts'
import { createTemporaryDatabase } from '../../dev/database-admin.ts'
import { migrateDatabase } from '../../src/database/migrate.ts'
import { parseConfig } from '../../src/config.ts'
import { randomUUID } from 'node:crypto'
import { runJobs } from '../../src/features/jobs/run-jobs.ts'
import { updateRole } from '../../src/features/devices/queries.ts'

export const CLIENT_ADDRESS = '203.0.113.7'
export const UNLIMITED_IP_VARIABLES = {
    IP_REQUEST_LIMIT: '1000000',
    IP_NEW_DEVICE_LIMIT: '1000000',
}

const createInstance = async (clock, variables) => {
    const config = parseConfig({ ...UNLIMITED_IP_VARIABLES, ...variables })
    const context = { config, clock, pool: createPool(config.databaseUrl) }
    const logLines = []
    const app = await buildApp(context, { write: line => logLines.push(line) })
    const createTransport = remoteAddress => async request => {
        const response = await app.inject({ ...request, remoteAddress })
        const { statusCode: status, headers, body: text } = response
        return { status, headers, text }
    }
    return {
        app,
        context,
        logLines,
        pool: context.pool,
        transport: createTransport(CLIENT_ADDRESS),
        createDevice: (address = CLIENT_ADDRESS) =>
            new TestDevice(createTransport(address)),
        runJobs: () => runJobs(context),
        close: async () => {
            await app.close()
            await context.pool.end()
        },
    }
}

/** Gives the calling test file its own database, which is emptied before each test. */
export const setUpTestServer = () => {
    let now = START_TIME
    const clock = { now: () => now }
    const extraInstances = []
    let database

    const server = {
        advanceClock: durationMs => (now += durationMs),
        setClock: time => (now = Date.parse(time)),

        /** Starts another app instance on the same database, until the end of the test. */
        addInstance: async (variables = {}) => {
            const instance = await createInstance(clock, {
                DATABASE_URL: database.url,
                ...variables,
            })
            extraInstances.push(instance)
            return instance
        },

        createDevices: count =>
            Array.from({ length: count }, () => server.createDevice()),

        createModerator: async () => {
            const device = server.createDevice()
            const { id } = await device.get('/me')
            await updateRole(server.pool, id, 'moderator')
            return device
        },

        addPlace: async fields =>
            (await server.createModerator()).addPlace(fields),

        /** Submits a report from a new device. */
        addReport: input => server.createDevice().addReport(input),

        reportAtNewPlace: async (kind, input) =>
            server.createDevice().report({
                ...input,
                placeId: (await server.addPlace({ kind })).id,
            }),

        /** Returns what a new device sees. */
        scan: (center?, radius?) =>
            expectSuccess(server.createDevice().scan(center, radius)),

        addFlags: async (report, count) => {
            for (const device of server.createDevices(count))
                await expectSuccess(device.flag(report))
        },

        setTrust: async (device, trust) =>
            server.pool.query('UPDATE devices SET trust = $2 WHERE id = $1', [
                (await device.get('/me')).id,
                trust,
            ]),

        countRows: async table =>
            (await server.pool.query(`SELECT count(*)::int FROM ${table}`))
                .rows[0].count,

        /** Returns every row of every table as one string. */
        dumpDatabase: async () => {
            const { rows } = await server.pool.query(
                `SELECT query_to_xml(format('TABLE %I', tablename), false, false, '') AS content
                 FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
            )
            return rows.map(row => row.content).join('')
        },
    }

    beforeAll(async () => {
        database = await createTemporaryDatabase(randomUUID().slice(0, 8))
        await migrateDatabase(database.url)
        Object.assign(
            server,
            await createInstance(clock, { DATABASE_URL: database.url }),
            { databaseUrl: database.url },
        )
    })

    beforeEach(async () => {
        now = START_TIME
        server.logLines.length = 0
        await server.pool.query('DELETE FROM devices; DELETE FROM places')
    })

    afterEach(() =>
        Promise.all(extraInstances.splice(0).map(instance => instance.close())),
    )

    afterAll(async () => {
        await server.close()
        await database.drop()
    })

    return server
}
