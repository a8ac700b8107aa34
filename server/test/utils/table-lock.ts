import pg from 'pg'
import { vi } from 'vitest'

const WAITING_BACKENDS = `pg_locks WHERE NOT granted
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`

/** Blocks every statement that uses table, which holds a request at a known point. */
export const lockTable = async (databaseUrl, table) => {
    const client = new pg.Client(databaseUrl)
    await client.connect()
    await client.query(`BEGIN; LOCK TABLE ${table}`)
    const waitForBlockedStatement = () =>
        vi.waitUntil(
            async () =>
                (await client.query(`SELECT FROM ${WAITING_BACKENDS}`))
                    .rowCount > 0,
            { timeout: 20_000, interval: 10 },
        )
    return {
        waitForBlockedStatement,
        cancelBlockedStatements: async () => {
            await waitForBlockedStatement()
            await client.query(
                `SELECT pg_cancel_backend(pid) FROM ${WAITING_BACKENDS}`,
            )
        },
        release: () => client.end(),
    }
}
