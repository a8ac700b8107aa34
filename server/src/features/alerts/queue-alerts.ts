import { getGroupKey, isSameObject } from '../../rules/reports.ts'
import type { StoredReport } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { getWatchTarget } from '../../rules/watches.ts'

/**
 * Queues an alert for each device with a matching watch, unless the device reported the same object or
 * already has an alert for it. The caller holds the report's scope lock.
 */
export const queueAlerts = async (
    transaction: Transaction,
    report: StoredReport,
    groupReports: StoredReport[],
    now: number,
): Promise<void> => {
    const target = getWatchTarget(report.input)
    if (!target) return
    const objectReports = groupReports.filter(
        other =>
            getGroupKey(other) === getGroupKey(report) &&
            isSameObject(report, other),
    )
    // An area that crosses the antimeridian is stored with longitudes beyond ±180°.
    const wrappedLon = report.lon - 360 * Math.sign(report.lon)
    await transaction.query(
        `INSERT INTO alerts (device_id, report_id, created_at)
         SELECT devices.id, $1, $2 FROM devices
         WHERE devices.id = ANY(ARRAY(
                   SELECT device_id FROM watches
                   WHERE kind = $3 AND value = $4 AND coalesce(min_iv_percent, 0) <= $5
                     AND (area @> polygon(box(point($7, $6))) OR area @> polygon(box(point($8, $6))))))
           AND devices.id <> ALL($9)
           AND NOT EXISTS (SELECT FROM alerts WHERE device_id = devices.id AND report_id = ANY($10))
         FOR KEY SHARE`,
        [
            report.id,
            new Date(now),
            target.kind,
            target.value,
            target.ivPercent,
            report.lat,
            report.lon,
            wrappedLon,
            objectReports.map(other => other.deviceId),
            [report.id, ...objectReports.map(other => other.id)],
        ],
    )
}
