import {
    HAS_UNENDED_OBJECT,
    REPORT_COLUMNS,
    queryReports,
} from '../reports/queries.ts'
import { type Transaction, lockKeys } from '../../database/pool.ts'
import { dequeuePlacesFlaggedOnlyBy } from '../flags/place-flags.ts'
import { lockDeviceIfExists } from './queries.ts'
import { rebuildLiveObjects } from '../reports/live-objects.ts'
import { transferAlerts } from '../alerts/queries.ts'

/** Deletes the device, and by cascade every row that refers to it. Its places stay, unlinked. */
export const deleteDevice = async (
    transaction: Transaction,
    deviceId: string,
    now: number,
): Promise<void> => {
    await lockDeviceIfExists(transaction, deviceId)
    // A merged spawn's map object names every reporter, also after its end until the jobs delete it.
    const affectedReports = await queryReports(
        transaction,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE device_id = $1 AND (end_at > $2 OR EXISTS (
             SELECT FROM reports AS merged WHERE merged.merge_id = reports.merge_id AND merged.device_id <> $1))
         UNION ALL
         SELECT ${REPORT_COLUMNS} FROM reports WHERE ${HAS_UNENDED_OBJECT} AND id IN (
             SELECT report_id FROM confirmations WHERE device_id = $1
             UNION SELECT report_id FROM flags WHERE device_id = $1)`,
        [deviceId, new Date(now)],
    )
    await lockKeys(
        transaction,
        affectedReports.map(report => report.scopeKey),
    )
    await transferAlerts(
        transaction,
        affectedReports
            .filter(report => report.deviceId === deviceId)
            .map(report => report.id),
    )
    // A visible report that no other device has flagged leaves the moderation queue.
    await transaction.query(
        `UPDATE reports SET queued_at = NULL
         WHERE id IN (SELECT report_id FROM flags WHERE device_id = $1) AND queued_at IS NOT NULL AND NOT is_hidden
           AND NOT EXISTS (SELECT FROM flags WHERE report_id = reports.id AND device_id <> $1 AND NOT is_dismissed)`,
        [deviceId],
    )
    await dequeuePlacesFlaggedOnlyBy(transaction, deviceId)
    await transaction.query('DELETE FROM devices WHERE id = $1', [deviceId])
    await rebuildLiveObjects(transaction, affectedReports, now)
}
