import type { QueueEntry, QueuePage, QueueQuery } from './schemas.ts'
import { buildObjectFields, mergeReports } from '../../rules/live-objects.ts'
import {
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
import { listMergedReports } from '../reports/queries.ts'

const PAGE_SIZE = 20

interface QueueRow {
    id: string
    /** Null for a suggested place. */
    mergeId: string | null
    sortTime: Date
    trust: number | null
}

/** SQL for the oldest report of each object among the reports that match condition. */
const selectFirstReports = (sortColumn: string, condition: string): string => `
    SELECT id, merge_id, ${sortColumn} AS sort_time, device_id FROM reports AS first
    WHERE ${condition} AND NOT EXISTS (
        SELECT FROM reports WHERE merge_id = first.merge_id AND ${condition}
          AND (reported_at, sequence_number) < (first.reported_at, first.sequence_number))`

const VIEWS = {
    pending: {
        rows: `${selectFirstReports('queued_at', 'queued_at IS NOT NULL')}
               UNION ALL SELECT id, NULL, queued_at, updated_by FROM places WHERE queued_at IS NOT NULL`,
        comparison: '>',
        direction: 'ASC',
    },
    hidden: {
        rows: selectFirstReports(
            'reported_at',
            'is_hidden AND queued_at IS NULL',
        ),
        comparison: '<',
        direction: 'DESC',
    },
}

const listQueueRows = async (
    database: Database,
    { view = 'pending', cursor }: Static<typeof QueueQuery>,
): Promise<QueueRow[]> => {
    const { rows: source, comparison, direction } = VIEWS[view]
    const [cursorTime, cursorId] = cursor?.split('_') ?? []
    const { rows } = await database.query<QueueRow>(
        `SELECT id, merge_id AS "mergeId", sort_time AS "sortTime",
                (SELECT trust FROM devices WHERE devices.id = device_id) AS trust
         FROM (${source}) AS entries
         WHERE $1::timestamptz IS NULL OR (sort_time, id) ${comparison} ($1, $2::uuid)
         ORDER BY sort_time ${direction}, id ${direction} LIMIT $3`,
        [cursorTime && new Date(Number(cursorTime)), cursorId, PAGE_SIZE + 1],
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
    const suggestedPlaces = await listPlacesById(
        database,
        rows.filter(row => !row.mergeId).map(row => row.id),
    )

    return rows.flatMap(
        ({ id, sortTime, trust }): Static<typeof QueueEntry>[] => {
            const suggestedPlace = suggestedPlaces.find(
                place => place.id === id,
            )
            if (suggestedPlace) {
                return [
                    {
                        kind: 'place',
                        id,
                        place: suggestedPlace,
                        suggestedAt: formatTime(sortTime.getTime()),
                        reporterTrust: trust ?? undefined,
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
