import { OLDEST_FIRST, listMergedReports } from '../reports/queries.ts'
import type { QueueEntry, QueuePage, QueueQuery } from './schemas.ts'
import { buildObjectFields, mergeReports } from '../../rules/live-objects.ts'
import {
    describeFlag,
    describeOpenFlags,
    getRevision,
    selectEntryReports,
} from '../../rules/moderation.ts'
import { getPlacesOfReports, listPlacesById } from '../places/queries.ts'
import type { Database } from '../../database/pool.ts'
import type { Static } from 'typebox'
import { formatTime } from '../../rules/time.ts'
import { getPlaceId } from '../../rules/reports.ts'
import { listFlags } from '../flags/queries.ts'
import { listPlaceFlags } from '../flags/place-flags.ts'

const PAGE_SIZE = 20

interface QueueRow {
    id: string
    /** Null for a place. */
    mergeId: string | null
    sortTime: Date
    trust: number | null
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000'

const ASCENDING = { comparison: '>', direction: 'ASC', startTime: '-infinity' }
const DESCENDING = { comparison: '<', direction: 'DESC', startTime: 'infinity' }

/** SQL for the $3 rows of source that follow the cursor ($1, $2). */
const selectPage = (
    source: string,
    { comparison, direction }: typeof ASCENDING,
): string => `(
    SELECT * FROM (${source}) AS entries WHERE (sort_time, id) ${comparison} ($1::timestamptz, $2::uuid)
    ORDER BY sort_time ${direction}, id ${direction} LIMIT $3)`

/**
 * SQL for the oldest report of each object among the reports that match condition. With condition in
 * FILTER, the subquery can use only the index on merge_id, whatever the table's statistics are.
 */
const selectFirstReports = (sortColumn: string, condition: string): string => `
    SELECT id, merge_id, ${sortColumn} AS sort_time, device_id FROM reports AS first
    WHERE ${condition} AND id = (
        SELECT (array_agg(id ${OLDEST_FIRST}) FILTER (WHERE ${condition}))[1]
        FROM reports WHERE merge_id = first.merge_id)`

const VIEWS = {
    pending: {
        sources: [
            selectFirstReports('queued_at', 'queued_at IS NOT NULL'),
            'SELECT id, NULL::uuid, queued_at AS sort_time, updated_by FROM places WHERE queued_at IS NOT NULL',
        ],
        order: ASCENDING,
    },
    hidden: {
        sources: [
            selectFirstReports(
                'reported_at',
                'is_hidden AND queued_at IS NULL',
            ),
        ],
        order: DESCENDING,
    },
}

const listQueueRows = async (
    database: Database,
    { view = 'pending', cursor }: Static<typeof QueueQuery>,
): Promise<QueueRow[]> => {
    const { sources, order } = VIEWS[view]
    const [cursorTime, cursorId = NIL_UUID] = cursor?.split('_') ?? []
    // Limiting each source before the union lets it read its index in order and stop after one page.
    const pages = sources.map(source => selectPage(source, order))
    const { rows } = await database.query<QueueRow>(
        `SELECT id, merge_id AS "mergeId", sort_time AS "sortTime",
                (SELECT trust FROM devices WHERE devices.id = device_id) AS trust
         FROM ${selectPage(pages.join(' UNION ALL '), order)} AS page
         ORDER BY sort_time ${order.direction}, id ${order.direction}`,
        [
            cursorTime ? new Date(Number(cursorTime)) : order.startTime,
            cursorId,
            PAGE_SIZE + 1,
        ],
    )
    return rows
}

/** Omits a row whose report or place was deleted since it was listed. */
const buildEntries = async (
    database: Database,
    rows: QueueRow[],
    viewerId: string,
): Promise<Static<typeof QueueEntry>[]> => {
    const reports = await listMergedReports(
        database,
        rows.flatMap(row => row.mergeId ?? []),
    )
    const flags = await listFlags(
        database,
        reports.map(report => report.id),
    )
    const placeById = await getPlacesOfReports(database, reports)
    const queuedPlaces = await listPlacesById(
        database,
        rows.filter(row => !row.mergeId).map(row => row.id),
    )
    const placeFlags = await listPlaceFlags(
        database,
        queuedPlaces.map(place => place.id),
    )

    return rows.flatMap(
        ({ id, sortTime, trust }): Static<typeof QueueEntry>[] => {
            const queuedPlace = queuedPlaces.find(place => place.id === id)
            if (queuedPlace) {
                return [
                    {
                        kind: 'place',
                        id,
                        place: queuedPlace,
                        queuedAt: formatTime(sortTime.getTime()),
                        flags: placeFlags
                            .filter(flag => flag.placeId === id)
                            .map(describeFlag),
                        reporterTrust: queuedPlace.isUnconfirmed
                            ? (trust ?? undefined)
                            : undefined,
                    },
                ]
            }
            const listedReport = reports.find(report => report.id === id)
            if (!listedReport || trust === null) return []
            const objectReports = selectEntryReports(listedReport, reports)
            return [
                {
                    kind: 'report',
                    id,
                    report: {
                        ...buildObjectFields(mergeReports(objectReports)),
                        id,
                        reporterTrust: trust,
                        isOwn: listedReport.deviceId === viewerId,
                    },
                    place: placeById.get(getPlaceId(listedReport.input)),
                    isHidden: listedReport.isHidden,
                    revision: getRevision(objectReports),
                    flags: describeOpenFlags(objectReports, flags),
                },
            ]
        },
    )
}

export const getQueuePage = async (
    database: Database,
    query: Static<typeof QueueQuery>,
    viewerId: string,
): Promise<Static<typeof QueuePage>> => {
    const rows = await listQueueRows(database, query)
    const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined
    return {
        entries: await buildEntries(
            database,
            rows.slice(0, PAGE_SIZE),
            viewerId,
        ),
        nextCursor: lastRow && `${lastRow.sortTime.getTime()}_${lastRow.id}`,
    }
}
