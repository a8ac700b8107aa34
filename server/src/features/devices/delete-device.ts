import { REPORT_COLUMNS, queryReports } from '../reports/queries.ts'
import { type Transaction, lockKeys } from '../../database/pool.ts'
import { lockDeviceIfExists } from './queries.ts'
import { rebuildLiveObjects } from '../reports/live-objects.ts'

/** Deletes the device, and by cascade every row that refers to it. Its places stay, unlinked. */
export const deleteDevice = async (
    transaction: Transaction,
    deviceId: string,
    now: number,
): Promise<void> => {
    await lockDeviceIfExists(transaction, deviceId)
    const affectedReports = await queryReports(
        transaction,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE id IN (
             SELECT id FROM reports WHERE device_id = $1 AND end_at > $2
             UNION SELECT report_id FROM confirmations WHERE device_id = $1
             UNION SELECT report_id FROM flags WHERE device_id = $1)`,
        [deviceId, new Date(now)],
    )
    await lockKeys(
        transaction,
        affectedReports.map(report => report.scopeKey),
    )
    await transaction.query('DELETE FROM devices WHERE id = $1', [deviceId])
    // A visible report whose last flag was deleted leaves the moderation queue.
    await transaction.query(
        `UPDATE reports SET queued_at = NULL
         WHERE id = ANY($1) AND queued_at IS NOT NULL AND NOT is_hidden
           AND NOT EXISTS (SELECT FROM flags WHERE report_id = reports.id AND NOT is_dismissed)`,
        [affectedReports.map(report => report.id)],
    )
    await rebuildLiveObjects(transaction, affectedReports, now)
}
