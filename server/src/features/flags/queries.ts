import type { Database, Transaction } from '../../database/pool.ts'
import type { Flag } from '../../rules/moderation.ts'

export const listFlags = async (
    database: Database,
    reportIds: string[],
): Promise<Flag[]> => {
    const { rows } = await database.query<Flag>(
        `SELECT report_id AS "reportId", device_id AS "deviceId", reason,
                is_dismissed AS "isDismissed", (extract(epoch FROM created_at) * 1000)::float8 AS "createdAt"
         FROM flags WHERE report_id = ANY($1) ORDER BY created_at`,
        [reportIds],
    )
    return rows
}

/** Flags each report and adds it to the moderation queue. */
export const insertFlags = async (
    transaction: Transaction,
    reportIds: string[],
    deviceId: string,
    reason: string,
    now: number,
): Promise<void> => {
    await transaction.query(
        'INSERT INTO flags (report_id, device_id, reason, created_at) SELECT unnest($1::uuid[]), $2, $3, $4',
        [reportIds, deviceId, reason, new Date(now)],
    )
    await transaction.query(
        'UPDATE reports SET queued_at = $2 WHERE id = ANY($1) AND queued_at IS NULL',
        [reportIds, new Date(now)],
    )
}

export const dismissFlags = async (
    transaction: Transaction,
    reportIds: string[],
): Promise<void> => {
    await transaction.query(
        'UPDATE flags SET is_dismissed = true WHERE report_id = ANY($1)',
        [reportIds],
    )
}
