import {
    type Database,
    type Transaction,
    lockKeys,
} from '../../database/pool.ts'
import { ApiError } from '../../rules/errors.ts'
import type { StoredReport } from '../../rules/types.ts'
import { getPlaceId } from '../../rules/reports.ts'

export const REPORT_COLUMNS = `
    id, device_id AS "deviceId", lat, lon, scope_key AS "scopeKey", merge_id AS "mergeId", input, derived,
    (extract(epoch FROM reported_at) * 1000)::float8 AS "reportedAt",
    (extract(epoch FROM end_at) * 1000)::float8 AS "endAt",
    is_hidden AS "isHidden", queued_at IS NOT NULL AS "isQueued", revision, trust_delta AS "trustDelta"`

export const OLDEST_FIRST = 'ORDER BY reported_at, sequence_number'

/** SQL that is true if a row of reports, or a report merged with it, ends after the time $2. */
export const HAS_UNENDED_OBJECT =
    'EXISTS (SELECT FROM reports AS merged WHERE merged.merge_id = reports.merge_id AND merged.end_at > $2)'

export const queryReports = async (
    database: Database,
    text: string,
    values: unknown[],
): Promise<StoredReport[]> =>
    (await database.query<StoredReport>(text, values)).rows

export const getReport = async (
    database: Database,
    id: string,
): Promise<StoredReport> => {
    const [report] = await queryReports(
        database,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE id = $1`,
        [id],
    )
    if (!report) {
        throw new ApiError('report_not_found', `report ${id} does not exist`)
    }
    return report
}

/** Locks the report's scope and returns its current row. A concurrent edit can change the scope. */
export const lockReport = async (
    transaction: Transaction,
    id: string,
): Promise<StoredReport> => {
    const { scopeKey } = await getReport(transaction, id)
    await lockKeys(transaction, [scopeKey])
    const report = await getReport(transaction, id)
    return report.scopeKey === scopeKey ? report : lockReport(transaction, id)
}

/** Returns the reports that have not ended, including hidden ones, oldest first. */
export const listUnendedReports = (
    database: Database,
    scopeKeys: string[],
    now: number,
): Promise<StoredReport[]> =>
    queryReports(
        database,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE scope_key = ANY($1) AND end_at > $2 ${OLDEST_FIRST}`,
        [scopeKeys, new Date(now)],
    )

export const listMergedReports = (
    database: Database,
    mergeIds: string[],
): Promise<StoredReport[]> =>
    queryReports(
        database,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE merge_id = ANY($1) ${OLDEST_FIRST}`,
        [mergeIds],
    )

export const listDeviceReports = (
    database: Database,
    deviceId: string,
    { limit, offset }: { limit: number; offset: number },
): Promise<StoredReport[]> =>
    queryReports(
        database,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE device_id = $1
         ORDER BY reported_at DESC, sequence_number DESC LIMIT $2 OFFSET $3`,
        [deviceId, limit, offset],
    )

/** Inserts reports or updates their content. Moderation state and trust_delta are left unchanged. */
export const saveReports = async (
    transaction: Transaction,
    reports: StoredReport[],
): Promise<void> => {
    const rows = reports.map(report => ({
        id: report.id,
        type: report.input.type,
        device_id: report.deviceId,
        place_id: getPlaceId(report.input),
        lat: report.lat,
        lon: report.lon,
        scope_key: report.scopeKey,
        merge_id: report.mergeId,
        input: report.input,
        derived: report.derived,
        reported_at: new Date(report.reportedAt),
        end_at: new Date(report.endAt),
    }))
    const columns =
        'id, type, device_id, place_id, lat, lon, scope_key, merge_id, input, derived, reported_at, end_at'
    await transaction.query(
        `INSERT INTO reports (${columns})
         SELECT ${columns} FROM json_populate_recordset(NULL::reports, $1)
         ON CONFLICT (id) DO UPDATE SET
             place_id = excluded.place_id, lat = excluded.lat, lon = excluded.lon,
             scope_key = excluded.scope_key, merge_id = excluded.merge_id,
             input = excluded.input, derived = excluded.derived,
             reported_at = excluded.reported_at, end_at = excluded.end_at`,
        [JSON.stringify(rows)],
    )
}

/** Orders the report after every other report with the same reported_at. */
export const renewSequenceNumber = async (
    transaction: Transaction,
    id: string,
): Promise<void> => {
    await transaction.query(
        'UPDATE reports SET sequence_number = DEFAULT WHERE id = $1',
        [id],
    )
}

export const deleteReports = async (
    transaction: Transaction,
    ids: string[],
): Promise<void> => {
    if (ids.length === 0) return
    await transaction.query('DELETE FROM reports WHERE id = ANY($1)', [ids])
}
