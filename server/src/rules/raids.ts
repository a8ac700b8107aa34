import type { RaidInput, RaidTier } from './types.ts'
import { MINUTE_MS } from './limits.ts'

export const isMaxTier = (tier: RaidTier): boolean =>
    tier === 'max' || tier === 'gmax'

export const getRaidDurationMs = (tier: RaidTier): number =>
    (isMaxTier(tier) ? 20 : 45) * MINUTE_MS

/** Two reports from one place describe the same raid if their tiers match and their times overlap. */
export const isSameRaid = (first: RaidInput, second: RaidInput): boolean =>
    first.tier === second.tier &&
    Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt)) <
        getRaidDurationMs(first.tier)

/** Fills a missing boss from the first of otherRaids that describes the same raid and names one. */
export const inheritBoss = (
    raid: RaidInput,
    otherRaids: RaidInput[],
): RaidInput => {
    const source = [raid, ...otherRaids].find(
        other => other.bossSpeciesId !== undefined && isSameRaid(raid, other),
    )
    return source
        ? {
              ...raid,
              bossSpeciesId: source.bossSpeciesId,
              bossForm: source.bossForm,
          }
        : raid
}
