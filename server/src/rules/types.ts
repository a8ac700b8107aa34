export const REPORT_TYPES = [
    'spawn',
    'raid',
    'quest',
    'invasion',
    'lure',
    'gym',
    'weather',
] as const
export const PLACE_KINDS = ['stop', 'gym', 'portal', 'powerSpot'] as const
export const RAID_TIERS = ['1', '3', '5', 'mega', 'max', 'gmax'] as const
export const REWARD_TYPES = ['item', 'creature', 'dust', 'xp'] as const
export const INVASION_KINDS = ['grunt', 'leader', 'boss'] as const
export const LURE_KINDS = [
    'normal',
    'glacial',
    'mossy',
    'magnetic',
    'rainy',
    'golden',
] as const
export const TEAMS = ['none', 'blue', 'red', 'yellow'] as const
export const WEATHER_CONDITIONS = [
    'clear',
    'rain',
    'partlyCloudy',
    'cloudy',
    'windy',
    'snow',
    'fog',
] as const

export type ReportType = (typeof REPORT_TYPES)[number]
export type PlaceKind = (typeof PLACE_KINDS)[number]
export type RaidTier = (typeof RAID_TIERS)[number]

export interface Coordinate {
    lat: number
    lon: number
}

export interface Device {
    id: string
    role: 'player' | 'moderator'
    trust: number
    isBlocked: boolean
}

export interface PlaceInput extends Coordinate {
    kind: PlaceKind
    name: string
    eventOnly?: boolean
    eventEnds?: string
}

export interface Place extends PlaceInput {
    id: string
    s2L15: string
    eventOnly: boolean
    isUnconfirmed?: boolean
}

export interface SpawnInput extends Coordinate {
    type: 'spawn'
    speciesId: number
    form?: string
    level?: number
    ivAtk?: number
    ivDef?: number
    ivSta?: number
    cp?: number
    weatherBoosted?: boolean
    despawnAt: string
    isDespawnEstimated?: boolean
}

export interface RaidInput {
    type: 'raid'
    placeId: string
    tier: RaidTier
    bossSpeciesId?: number
    bossForm?: string
    startAt: string
}

export interface QuestInput {
    type: 'quest'
    placeId: string
    task: string
    rewardType: (typeof REWARD_TYPES)[number]
    rewardRef: string
    rewardAmount?: number
}

export interface InvasionInput {
    type: 'invasion'
    placeId: string
    kind: (typeof INVASION_KINDS)[number]
    gruntType?: string
    endAt: string
}

export interface LureInput {
    type: 'lure'
    placeId: string
    kind: (typeof LURE_KINDS)[number]
    endAt: string
}

export interface GymInput {
    type: 'gym'
    placeId: string
    team: (typeof TEAMS)[number]
    openSlots: number
    defenders: { speciesId: number; form?: string; cp?: number }[]
}

export interface WeatherInput extends Coordinate {
    type: 'weather'
    condition: (typeof WEATHER_CONDITIONS)[number]
}

export type PlaceReportInput =
    RaidInput | QuestInput | InvasionInput | LureInput | GymInput
export type ReportInput = SpawnInput | WeatherInput | PlaceReportInput

/** A validated report with its derived fields. Numeric times are epoch milliseconds. */
export interface ResolvedReport<
    Input extends ReportInput = ReportInput,
> extends Coordinate {
    input: Input
    derived: { day?: string; s2L10?: string; hour?: string }
    scopeKey: string
    reportedAt: number
    endAt: number
}

export interface StoredReport<
    Input extends ReportInput = ReportInput,
> extends ResolvedReport<Input> {
    id: string
    deviceId: string
    mergeId: string
    isHidden: boolean
    isQueued: boolean
    revision: number
    trustDelta: number | null
}

export interface Confirmation {
    reportId: string
    deviceId: string
    isPresent: boolean
}

export interface Watch {
    kind: 'species' | 'raidTier'
    value: string
    minIvPercent?: number
    area: Coordinate[]
}
