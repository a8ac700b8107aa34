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

/**
 * Returns the mergeId of the live spawn that a report duplicates: one of its reports is within the merge
 * distance and interval, and none conflicts. candidates holds every visible report of each possible match.
 */
export const findMergeId = (
    report: ResolvedReport<SpawnInput>,
    candidates: StoredReport<SpawnInput>[],
    now: number,
): string | undefined => {
    const isJoinable = (mergeId: string): boolean => {
        const inputs = candidates
            .filter(candidate => candidate.mergeId === mergeId)
            .map(candidate => candidate.input)
        return (
            !inputs.some(input => hasConflict(report.input, input)) &&
            Date.parse(mergeSpawnInputs(inputs).despawnAt) > now
        )
    }
    return candidates.find(
        candidate =>
            Math.abs(candidate.reportedAt - report.reportedAt) <=
                MERGE_INTERVAL_MS &&
            calculateDistanceM(candidate, report) <= MERGE_DISTANCE_M &&
            isJoinable(candidate.mergeId),
    )?.mergeId
}

export const calculateIvPercent = ({
    ivAtk,
    ivDef,
    ivSta,
}: SpawnInput): number | undefined =>
    ivAtk === undefined || ivDef === undefined || ivSta === undefined
        ? undefined
        : Math.round(((ivAtk + ivDef + ivSta) / 45) * 100)
