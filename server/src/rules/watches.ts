import {
    RAID_TIERS,
    type ReportInput,
    type StoredReport,
    type Watch,
} from './types.ts'
import { ApiError } from './errors.ts'
import type { ViewedObject } from './live-objects.ts'
import { calculateIvPercent } from './spawns.ts'
import { getGroupKey } from './reports.ts'
import { validatePolygon } from './geometry.ts'

export interface WatchTarget extends Pick<Watch, 'kind' | 'value'> {
    /** 0 when the IVs are unknown, so only watches without a minimum match. */
    ivPercent: number
}

const SPECIES_ID_PATTERN = /^[1-9]\d{0,3}$/

export const validateWatches = (watches: Watch[]): void => {
    watches.forEach(({ kind, value, minIvPercent, area }, index) => {
        const path = `watches/${index}`
        if (kind === 'species' && !SPECIES_ID_PATTERN.test(value)) {
            throw new ApiError(
                'invalid_request',
                `${path}/value must be a species id from 1 to 9999`,
            )
        }
        if (kind === 'raidTier' && !RAID_TIERS.some(tier => tier === value)) {
            throw new ApiError(
                'invalid_request',
                `${path}/value must be one of ${RAID_TIERS.join(', ')}`,
            )
        }
        if (kind === 'raidTier' && minIvPercent !== undefined) {
            throw new ApiError(
                'invalid_request',
                `${path}/minIvPercent requires kind "species"`,
            )
        }
        validatePolygon(area, `${path}/area`)
    })
}

/** Returns what watches are matched against, or undefined for a type that cannot be watched. */
export const getWatchTarget = (input: ReportInput): WatchTarget | undefined => {
    if (input.type === 'spawn') {
        return {
            kind: 'species',
            value: String(input.speciesId),
            ivPercent: calculateIvPercent(input) ?? 0,
        }
    }
    return input.type === 'raid'
        ? { kind: 'raidTier', value: input.tier, ivPercent: 0 }
        : undefined
}

/** Whether watch covers the species and IVs, or the tier, of input. The area is not checked. */
export const matchesWatch = (
    input: ReportInput,
    { kind, value, minIvPercent = 0 }: Watch,
): boolean => {
    const target = getWatchTarget(input)
    return (
        kind === target?.kind &&
        value === target.value &&
        minIvPercent <= target.ivPercent
    )
}

/**
 * Pairs each visible object with the first of alertedReports in its group. An edit or a newer raid can
 * change the object after its alert was queued, so it is matched against watches again.
 */
export const selectAlerts = (
    alertedReports: (StoredReport & { alertId: string })[],
    objectByGroupKey: Map<string, ViewedObject>,
    watches: Watch[],
): { id: string; object: ViewedObject }[] =>
    alertedReports.flatMap((report, index) => {
        const groupKey = getGroupKey(report)
        const object = objectByGroupKey.get(groupKey)
        const isSelected =
            object?.isOwn === false &&
            watches.some(watch => matchesWatch(object, watch)) &&
            alertedReports.findIndex(
                other => getGroupKey(other) === groupKey,
            ) === index
        return isSelected ? [{ id: report.alertId, object }] : []
    })
