import { RAID_TIERS, type ReportInput, type Watch } from './types.ts'
import { ApiError } from './errors.ts'
import { calculateIvPercent } from './spawns.ts'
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
