import type { Database, Transaction } from '../../database/pool.ts'
import type { Flag } from '../../rules/moderation.ts'

export interface StoredFlag extends Flag {
    reportId: string
    reason: string
    createdAt: Date
}

export const listFlags = async (
    database: Database,
    reportIds: string[],
): Promise<StoredFlag[]> => {
    const { rows } = await database.query<StoredFlag>(
        `SELECT report_id AS "reportId", device_id AS "deviceId", reason,
                is_dismissed AS "isDismissed", created_at AS "createdAt"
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
