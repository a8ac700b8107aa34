import { MINUTE_MS } from './time'
import type { RaidTier } from '../types/models'

export const RAID_TIERS: RaidTier[] = ['1', '3', '5', 'mega', 'max', 'gmax']

export const isMaxTier = (tier: RaidTier): boolean =>
    tier === 'max' || tier === 'gmax'

export const getRaidDurationMs = (tier: RaidTier): number =>
    (isMaxTier(tier) ? 20 : 45) * MINUTE_MS
