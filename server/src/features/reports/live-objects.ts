import type { Database, Transaction } from '../../database/pool.ts'
import {
    type LiveObject,
    type ViewedObject,
    buildLiveObjects,
} from '../../rules/live-objects.ts'
import type { Place, StoredReport } from '../../rules/types.ts'
import { getGroupKey, getPlaceId, isShownReport } from '../../rules/reports.ts'
import { listMergedReports, listUnendedReports } from './queries.ts'
import { getPlacesOfReports } from '../places/queries.ts'
import { listConfirmations } from '../confirmations/queries.ts'

export interface MapUpdate {
    staleIds: string[]
    objects: ViewedObject[]
    places: Place[]
}

/** SQL for the JSON text of a live_objects row, as seen by the device whose id is the SQL viewerId. */
export const buildObjectJson = (viewerId: string): string => `
    '{' || body || (',"reporterTrust":' || reporter_trust
    || CASE WHEN ${viewerId} = ANY(device_ids) THEN ',"isOwn":true}' ELSE ',"isOwn":false}' END)`

/** SQL that is true if a live_objects row is visible at the time $2. */
export const IS_VISIBLE = 'visible_from <= $2 AND visible_until > $2'

export const insertLiveObjects = async (
    transaction: Transaction,
    objects: LiveObject[],
): Promise<void> => {
    const rows = objects.map(
        ({ fields, groupKey, deviceIds, visibleFrom, visibleUntil }) => ({
            id: fields.id,
            type: fields.type,
            group_key: groupKey,
            lat: fields.lat,
            lon: fields.lon,
            device_ids: deviceIds,
            visible_from: new Date(visibleFrom),
            visible_until: new Date(visibleUntil),
            body: JSON.stringify(fields).slice(1, -1),
        }),
    )
    const columns =
        'id, type, group_key, lat, lon, device_ids, visible_from, visible_until, body'
    await transaction.query(
        `INSERT INTO live_objects (${columns}, reporter_trust)
         SELECT ${columns}, (SELECT trust FROM devices WHERE devices.id = device_ids[1])
         FROM json_populate_recordset(NULL::live_objects, $1)`,
        [JSON.stringify(rows)],
    )
}

/** Returns the shown reports of the groups that reports belong to, oldest first within each group. */
export const listGroupReports = async (
    database: Database,
    reports: StoredReport[],
    now: number,
): Promise<StoredReport[]> => {
    const groupKeys = new Set(reports.map(getGroupKey))
    const mergeIds = reports
        .filter(report => report.input.type === 'spawn')
        .map(report => report.mergeId)
    const scopeKeys = reports
        .filter(report => report.input.type !== 'spawn')
        .map(report => report.scopeKey)
    return [
        ...(mergeIds.length > 0
            ? await listMergedReports(database, mergeIds)
            : []),
        ...(scopeKeys.length > 0
            ? await listUnendedReports(database, scopeKeys, now)
            : []),
    ].filter(
        report =>
            groupKeys.has(getGroupKey(report)) && isShownReport(report, now),
    )
}

/**
 * Rebuilds the groups that changedReports belong or belonged to, and returns the groups' shown reports.
 * The caller holds their scope locks.
 */
export const rebuildLiveObjects = async (
    transaction: Transaction,
    changedReports: StoredReport[],
    now: number,
): Promise<StoredReport[]> => {
    const reports = await listGroupReports(transaction, changedReports, now)
    const confirmations = await listConfirmations(
        transaction,
        reports.map(report => report.id),
    )
    const placeById = await getPlacesOfReports(transaction, reports)
    const reportsByGroupKey = new Map(
        changedReports.map(report => [
            getGroupKey(report),
            [] as StoredReport[],
        ]),
    )
    for (const report of reports) {
        reportsByGroupKey.get(getGroupKey(report))!.push(report)
    }
    // A concurrent change of trust would miss the uncommitted rows, so it waits. Like such a change,
    // this locks devices before live_objects.
    await transaction.query(
        'SELECT FROM devices WHERE id = ANY($1) ORDER BY id FOR SHARE',
        [reports.map(report => report.deviceId)],
    )
    await transaction.query(
        'DELETE FROM live_objects WHERE group_key = ANY($1)',
        [[...reportsByGroupKey.keys()]],
    )
    await insertLiveObjects(
        transaction,
        [...reportsByGroupKey.values()].flatMap(group =>
            buildLiveObjects(
                group,
                confirmations,
                group[0] && placeById.get(getPlaceId(group[0].input)),
            ),
        ),
    )
    return reports
}

export const listVisibleObjects = async (
    database: Database,
    groupKeys: string[],
    viewerId: string,
    now: number,
): Promise<{ groupKey: string; object: ViewedObject }[]> => {
    const { rows } = await database.query<{
        groupKey: string
        object: ViewedObject
    }>(
        `SELECT group_key AS "groupKey", (${buildObjectJson('$1')})::json AS object
         FROM live_objects WHERE group_key = ANY($3) AND ${IS_VISIBLE}`,
        [viewerId, new Date(now), groupKeys],
    )
    return rows
}

/**
 * Describes what the map shows for the groups of changedReports, so a client can skip a scan.
 * rebuiltReports, the result of rebuildLiveObjects, saves a query.
 */
export const getMapUpdate = async (
    database: Database,
    changedReports: StoredReport[],
    viewerId: string,
    now: number,
    rebuiltReports?: StoredReport[],
): Promise<MapUpdate> => {
    const groupReports =
        rebuiltReports ??
        (await listGroupReports(database, changedReports, now))
    const visibleObjects = await listVisibleObjects(
        database,
        changedReports.map(getGroupKey),
        viewerId,
        now,
    )
    return {
        staleIds: [
            ...new Set(
                [...changedReports, ...groupReports].map(report => report.id),
            ),
        ],
        objects: visibleObjects.map(({ object }) => object),
        places: [
            ...(await getPlacesOfReports(database, groupReports)).values(),
        ],
    }
}
