import type { AppContext } from '../../context.ts'
import type { Pool } from 'pg'
import { REPORT_RETENTION_MS } from '../../rules/limits.ts'
import { runTransaction } from '../../database/pool.ts'
import { setTrustEffect } from '../devices/trust.ts'

/** Small batches keep row locks short and statements within their timeout. */
const BATCH_SIZE = 200

const repeatBatches = async (
    processBatch: () => Promise<number>,
): Promise<void> => {
    let rowCount: number
    do {
        rowCount = await processBatch()
    } while (rowCount === BATCH_SIZE)
}

/** Credits ended reports that have no open flag. SKIP LOCKED gives each row to one server process. */
const creditEndedReports = (pool: Pool, now: number): Promise<number> =>
    runTransaction(pool, async transaction => {
        const { rows } = await transaction.query<{ id: string }>(
            `SELECT id FROM reports WHERE end_at <= $1 AND trust_delta IS NULL AND queued_at IS NULL
             ORDER BY end_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
            [new Date(now), BATCH_SIZE],
        )
        await setTrustEffect(
            transaction,
            rows.map(row => row.id),
            'credit',
        )
        return rows.length
    })

const deleteRowsUntil = async (
    pool: Pool,
    table: string,
    timeColumn: string,
    cutoff: number,
): Promise<number> => {
    const { rowCount } = await pool.query(
        `DELETE FROM ${table} WHERE id = ANY(ARRAY(
             SELECT id FROM ${table} WHERE ${timeColumn} <= $1
             ORDER BY ${timeColumn} LIMIT $2 FOR UPDATE SKIP LOCKED))`,
        [new Date(cutoff), BATCH_SIZE],
    )
    return rowCount ?? 0
}

export const runJobs = async ({
    pool,
    clock,
}: Pick<AppContext, 'pool' | 'clock'>): Promise<void> => {
    const now = clock.now()
    await repeatBatches(() =>
        deleteRowsUntil(pool, 'live_objects', 'visible_until', now),
    )
    await repeatBatches(() => creditEndedReports(pool, now))
    await repeatBatches(() =>
        deleteRowsUntil(pool, 'reports', 'end_at', now - REPORT_RETENTION_MS),
    )
    await repeatBatches(() =>
        deleteRowsUntil(
            pool,
            'submissions',
            'created_at',
            now - REPORT_RETENTION_MS,
        ),
    )
}
