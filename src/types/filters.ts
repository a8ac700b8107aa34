import type { InvasionKind, PlaceKind, RaidTier, RewardType } from './models'

export type League = 'great1500' | 'ultra2500' | 'master'

export type ObjectKind =
    'spawn' | 'raid' | 'quest' | 'invasion' | 'lure' | PlaceKind

/** An empty list selects everything. */
export interface FilterSet {
    /** The key of a base form selects every form of the species; any other key selects one form. */
    speciesKeys: string[]
    minIv: number
    minLevel: number
    /** null disables maxRank and includesEvolutions. */
    league: League | null
    maxRank: number
    includesEvolutions: boolean
    raidTiers: RaidTier[]
    maxOnly: boolean
    rewardTypes: RewardType[]
    invasionKinds: InvasionKind[]
    hiddenKinds: ObjectKind[]
}
