import type { Database, Transaction } from '../../database/pool.ts'
import { HAS_UNENDED_OBJECT, REPORT_COLUMNS } from '../reports/queries.ts'
import type { StoredReport, Watch } from '../../rules/types.ts'
import { getGroupKey, getPlaceId } from '../../rules/reports.ts'
import type { Alert } from './schemas.ts'
import type { Static } from 'typebox'
import { formatPolygon } from '../../database/geometry.ts'
import { getPlacesOfReports } from '../places/queries.ts'
import { listVisibleObjects } from '../reports/live-objects.ts'
import { roundCoordinate } from '../../rules/geometry.ts'
import { selectAlerts } from '../../rules/watches.ts'

const MAX_ALERT_COUNT = 100

export const listWatches = async (
    database: Database,
    deviceId: string,
): Promise<Watch[]> => {
    const { rows } = await database.query<{ watch: Watch }>(
        `SELECT json_strip_nulls(json_build_object(
                    'kind', kind, 'value', value, 'minIvPercent', min_iv_percent, 'area', points)) AS watch
         FROM watches WHERE device_id = $1 ORDER BY list_index`,
        [deviceId],
    )
    return rows.map(row => row.watch)
}

export const replaceWatches = async (
    transaction: Transaction,
    deviceId: string,
    watches: Watch[],
): Promise<void> => {
    const rows = watches.map((watch, index) => ({
        device_id: deviceId,
        list_index: index,
        kind: watch.kind,
        value: watch.value,
        min_iv_percent: watch.minIvPercent,
        points: watch.area,
        area: formatPolygon(watch.area.map(roundCoordinate)),
    }))
    await transaction.query('DELETE FROM watches WHERE device_id = $1', [
        deviceId,
    ])
    await transaction.query(
        'INSERT INTO watches SELECT * FROM json_populate_recordset(NULL::watches, $1)',
        [JSON.stringify(rows)],
    )
}

/** Returns the newest alerts whose objects are on the map and still watched, one per object. */
export const listAlerts = async (
    database: Database,
    deviceId: string,
    now: number,
): Promise<Static<typeof Alert>[]> => {
    const { rows: reports } = await database.query<
        StoredReport & { alertId: string }
    >(
        `SELECT alert_id AS "alertId", ${REPORT_COLUMNS}
         FROM (SELECT id AS alert_id, report_id, created_at FROM alerts WHERE device_id = $1) AS queued
         JOIN reports ON reports.id = report_id
         WHERE ${HAS_UNENDED_OBJECT} ORDER BY created_at DESC, sequence_number DESC LIMIT $3`,
        [deviceId, new Date(now), MAX_ALERT_COUNT],
    )
    if (reports.length === 0) return []
    const visibleObjects = await listVisibleObjects(
        database,
        reports.map(getGroupKey),
        deviceId,
        now,
    )
    const placeById = await getPlacesOfReports(database, reports)
    return selectAlerts(
        reports,
        new Map(
            visibleObjects.map(({ groupKey, object }) => [groupKey, object]),
        ),
        await listWatches(database, deviceId),
    ).map(alert => ({
        ...alert,
        place: placeById.get(getPlaceId(alert.object)),
    }))
}

/** Moves the alerts of reports that are about to be deleted to another report of the same spawn. */
export const transferAlerts = async (
    transaction: Transaction,
    deletedReportIds: string[],
): Promise<void> => {
    await transaction.query(
        `UPDATE alerts SET report_id = successor.id
         FROM reports AS deleted, LATERAL (
             SELECT id FROM reports WHERE merge_id = deleted.merge_id AND id <> ALL($1) AND NOT is_hidden
             LIMIT 1) AS successor
         WHERE deleted.id = ANY($1) AND alerts.report_id = deleted.id AND NOT EXISTS (
             SELECT FROM alerts AS other JOIN reports ON reports.id = other.report_id
             WHERE merge_id = deleted.merge_id AND other.device_id = alerts.device_id AND other.id <> alerts.id)`,
        [deletedReportIds],
    )
}
