import { afterAll, beforeAll, beforeEach } from 'vitest'
import { buildApp } from '../../src/app.ts'
import { createPool } from '../../src/database/pool.ts'
import { createTemporaryDatabase } from '../../dev/database-admin.ts'
import { migrateDatabase } from '../../src/database/migrate.ts'
import { parseConfig } from '../../src/config.ts'
import { randomUUID } from 'node:crypto'

export const START_TIME = Date.parse('2027-03-10T12:00:00Z')

/** Gives the calling test file its own database, which is emptied before each test. */
export const setUpTestServer = () => {
    let database, pool, app
    let now = START_TIME

    beforeAll(async () => {
        database = await createTemporaryDatabase(randomUUID().slice(0, 8))
        await migrateDatabase(database.url)
        pool = createPool(database.url)
        const config = parseConfig({
            DATABASE_URL: database.url,
            IP_REQUEST_LIMIT: '1000000',
            IP_NEW_DEVICE_LIMIT: '1000000',
        })
        app = await buildApp({ pool, config, clock: { now: () => now } })
    })

    beforeEach(async () => {
        now = START_TIME
        await pool.query('DELETE FROM devices; DELETE FROM places')
    })

    afterAll(async () => {
        await app.close()
        await pool.end()
        await database.drop()
    })

    return {
        advanceClock: durationMs => (now += durationMs),
        countRows: async table =>
            (await pool.query(`SELECT count(*)::int FROM ${table}`)).rows[0]
                .count,
        createDevice: (credential = randomUUID()) => {
            const send = async (method, url, payload?) => {
                const response = await app.inject({
                    method,
                    url,
                    payload,
                    headers: { 'x-device-id': credential },
                })
                return {
                    status: response.statusCode,
                    headers: response.headers,
                    body: response.body ? response.json() : undefined,
                }
            }
            return {
                send,
                report: input => send('POST', '/reports', input),
                scan: ({ lat, lon }, radius = 500) =>
                    send('GET', `/live?lat=${lat}&lon=${lon}&radius=${radius}`),
            }
        },
    }
}
