import { PreparingClient } from './preparing-client.ts'
import { isDeadlock } from './errors.ts'
import pg from 'pg'

/** A pool or a transaction's client; accepted by functions that run a single statement. */
export type Database = pg.Pool | pg.PoolClient
/** A client inside runTransaction. */
export type Transaction = pg.PoolClient

const POOL_SIZE = 10
const CONNECTION_TIMEOUT_MS = 2000
const STATEMENT_TIMEOUT_MS = 5000
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000
const MAX_TRANSACTION_ATTEMPTS = 3

/** A lost connection also rejects its pending query, which is where the error is handled. */
const ignoreConnectionError = (): void => {}

export const createPool = (connectionString: string): pg.Pool => {
    const pool = new pg.Pool({
        connectionString,
        Client: PreparingClient,
        max: POOL_SIZE,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        statement_timeout: STATEMENT_TIMEOUT_MS,
        // PostgreSQL enforces statement_timeout, so a frozen or unreachable database needs this one too.
        query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
        // Releases the locks of a frozen server process.
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        // JIT compilation takes longer than any statement of this server.
        options: '-c jit=off',
    })
    pool.on('error', ignoreConnectionError)
    pool.on('connect', client => client.on('error', ignoreConnectionError))
    return pool
}

const attemptTransaction = async <Result>(
    pool: pg.Pool,
    run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> => {
    const client = await pool.connect()
    let rollbackError: Error | undefined
    try {
        await client.query('BEGIN')
        const result = await run(client)
        await client.query('COMMIT')
        return result
    } catch (error) {
        await client
            .query('ROLLBACK')
            .catch((cause: Error) => (rollbackError = cause))
        throw error
    } finally {
        client.release(rollbackError)
    }
}

/** Calls run in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. */
export const runTransaction = async <Result>(
    pool: pg.Pool,
    run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> => {
    for (let attempt = 1; ; attempt++) {
        try {
            return await attemptTransaction(pool, run)
        } catch (error) {
            if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS)
                throw error
        }
    }
}

/** Takes advisory locks in sorted order and holds them until the transaction ends. */
export const lockKeys = async (
    transaction: Transaction,
    keys: string[],
): Promise<void> => {
    await transaction.query(
        'SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest($1::text[]) AS key',
        [[...new Set(keys)].sort()],
    )
}
