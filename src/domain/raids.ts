import type { Raid, RaidTier } from '../types/models'
import { MINUTE_MS } from './time'
import type { Species } from '../types/species'
import { findSpecies } from './species'

export const RAID_TIERS: RaidTier[] = ['1', '3', '5', 'mega', 'max', 'gmax']

export const isMaxTier = (tier: RaidTier): boolean =>
    tier === 'max' || tier === 'gmax'

export const getRaidDurationMs = (tier: RaidTier): number =>
    (isMaxTier(tier) ? 20 : 45) * MINUTE_MS

/** Returns undefined if the boss is not reported, or if the bundled table lacks it. */
export const findRaidBoss = ({
    bossSpeciesId,
    bossForm,
}: Raid): Species | undefined =>
    bossSpeciesId === undefined
        ? undefined
        : findSpecies(bossSpeciesId, bossForm)
