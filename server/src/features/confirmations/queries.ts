import type { Database, Transaction } from '../../database/pool.ts'
import type { Confirmation } from '../../rules/types.ts'

export const listConfirmations = async (
    database: Database,
    reportIds: string[],
): Promise<Confirmation[]> => {
    const { rows } = await database.query<Confirmation>(
        `SELECT report_id AS "reportId", device_id AS "deviceId", is_present AS "isPresent"
         FROM confirmations WHERE report_id = ANY($1)`,
        [reportIds],
    )
    return rows
}

export const saveConfirmations = async (
    transaction: Transaction,
    reportIds: string[],
    deviceId: string,
    isPresent: boolean,
): Promise<void> => {
    await transaction.query(
        `INSERT INTO confirmations (report_id, device_id, is_present) SELECT unnest($1::uuid[]), $2, $3
         ON CONFLICT (report_id, device_id) DO UPDATE SET is_present = excluded.is_present`,
        [reportIds, deviceId, isPresent],
    )
}
