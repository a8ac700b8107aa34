import { MERGE_DISTANCE_M, MERGE_INTERVAL_MS } from '../../rules/limits.ts'
import { OLDEST_FIRST, REPORT_COLUMNS, queryReports } from './queries.ts'
import type { ResolvedReport } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { findMergeId } from '../../rules/spawns.ts'
import { hasType } from '../../rules/reports.ts'

/** Returns the mergeId of the live spawn that the report duplicates. The caller holds its scope lock. */
export const findDuplicateSpawn = async (
    transaction: Transaction,
    report: ResolvedReport & { id: string },
    now: number,
): Promise<string | undefined> => {
    if (!hasType(report, 'spawn')) return undefined
    const candidates = await queryReports(
        transaction,
        `SELECT ${REPORT_COLUMNS} FROM reports
         WHERE id <> $1 AND NOT is_hidden AND merge_id = ANY(ARRAY(
             SELECT merge_id FROM reports
             WHERE scope_key = $3 AND end_at > $2 AND reported_at >= $2
               AND calculate_distance_m(lat, lon, $4, $5) <= $6))
         ${OLDEST_FIRST}`,
        [
            report.id,
            new Date(report.reportedAt - MERGE_INTERVAL_MS),
            report.scopeKey,
            report.lat,
            report.lon,
            MERGE_DISTANCE_M,
        ],
    )
    return findMergeId(
        report,
        candidates.filter(candidate => hasType(candidate, 'spawn')),
        now,
    )
}
