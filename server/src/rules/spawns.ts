import { MERGE_DISTANCE_M, MERGE_INTERVAL_MS } from './limits.ts'
import type { ResolvedReport, SpawnInput, StoredReport } from './types.ts'
import { calculateDistanceM } from './geometry.ts'

const STAT_FIELDS = ['ivAtk', 'ivDef', 'ivSta', 'level', 'cp'] as const

const hasConflict = (first: SpawnInput, second: SpawnInput): boolean =>
    first.speciesId !== second.speciesId ||
    first.form !== second.form ||
    STAT_FIELDS.some(
        field =>
            first[field] !== undefined &&
            second[field] !== undefined &&
            first[field] !== second[field],
    )

/**
 * Returns the mergeId of the spawn that a report duplicates: one of its reports is within the merge
 * distance and interval, and none conflicts. candidates holds every report of each possible match.
 */
export const findMergeId = (
    report: ResolvedReport<SpawnInput>,
    candidates: StoredReport<SpawnInput>[],
): string | undefined => {
    const conflictingMergeIds = new Set(
        candidates
            .filter(candidate => hasConflict(report.input, candidate.input))
            .map(candidate => candidate.mergeId),
    )
    return candidates.find(
        candidate =>
            !conflictingMergeIds.has(candidate.mergeId) &&
            Math.abs(candidate.reportedAt - report.reportedAt) <=
                MERGE_INTERVAL_MS &&
            calculateDistanceM(candidate, report) <= MERGE_DISTANCE_M,
    )?.mergeId
}

/**
 * Combines the reports of one spawn, oldest first, into the most complete stats. The despawn time is
 * the latest exact one, or the latest estimate if none is exact.
 */
export const mergeSpawnInputs = (inputs: SpawnInput[]): SpawnInput => {
    const exactInputs = inputs.filter(input => !input.isDespawnEstimated)
    const { despawnAt, isDespawnEstimated } = (
        exactInputs.length > 0 ? exactInputs : inputs
    ).reduce((latest, input) =>
        Date.parse(input.despawnAt) > Date.parse(latest.despawnAt)
            ? input
            : latest,
    )
    const stats = inputs.reduce((merged, input) => ({ ...input, ...merged }))
    return { ...stats, despawnAt, isDespawnEstimated }
}

export const calculateIvPercent = ({
    ivAtk,
    ivDef,
    ivSta,
}: SpawnInput): number | undefined =>
    ivAtk === undefined || ivDef === undefined || ivSta === undefined
        ? undefined
        : Math.round(((ivAtk + ivDef + ivSta) / 45) * 100)
