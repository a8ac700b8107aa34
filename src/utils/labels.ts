import type {
    InvasionKind,
    LureKind,
    Place,
    PlaceKind,
    RaidTier,
    ReportType,
    RewardType,
    Team,
    WeatherCondition,
} from '../types/models'
import type { Ivs } from '../types/species'

export interface Option<Value> {
    value: Value
    label: string
}

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
    spawn: 'Spawn',
    raid: 'Raid',
    quest: 'Quest',
    invasion: 'Invasion',
    gym: 'Gym',
    lure: 'Lure',
    weather: 'Weather',
}

export const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
    stop: 'Stop',
    gym: 'Gym',
    portal: 'Portal',
    powerSpot: 'Power spot',
}

export const getPlaceKindLabel = ({ kind, eventOnly }: Place): string =>
    eventOnly ? 'Event-only stop' : PLACE_KIND_LABELS[kind]

export const RAID_TIER_LABELS: Record<RaidTier, string> = {
    1: 'Tier 1',
    3: 'Tier 3',
    5: 'Tier 5',
    mega: 'Mega',
    max: 'Max',
    gmax: 'G-Max',
}

export const RAID_TIER_BADGES: Record<RaidTier, string> = {
    ...RAID_TIER_LABELS,
    1: 'T1',
    3: 'T3',
    5: 'T5',
}

export const REWARD_TYPE_LABELS: Record<RewardType, string> = {
    item: 'Item',
    creature: 'Creature',
    dust: 'Dust',
    xp: 'XP',
}

export const INVASION_KIND_LABELS: Record<InvasionKind, string> = {
    grunt: 'Grunt',
    leader: 'Leader',
    boss: 'Boss',
}

export const LURE_KIND_LABELS: Record<LureKind, string> = {
    normal: 'Normal',
    glacial: 'Glacial',
    mossy: 'Mossy',
    magnetic: 'Magnetic',
    rainy: 'Rainy',
    golden: 'Golden',
}

export const TEAM_LABELS: Record<Team, string> = {
    none: 'No team',
    blue: 'Blue team',
    red: 'Red team',
    yellow: 'Yellow team',
}

export const WEATHER_LABELS: Record<WeatherCondition, string> = {
    clear: 'Clear',
    rain: 'Rain',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    windy: 'Windy',
    snow: 'Snow',
    fog: 'Fog',
}

export const IV_LABELS: Record<keyof Ivs, string> = {
    ivAtk: 'Attack',
    ivDef: 'Defense',
    ivSta: 'Stamina',
}

export const listOptions = <Value extends string>(
    labels: Record<Value, string>,
): Option<Value>[] =>
    (Object.keys(labels) as Value[]).map(value => ({
        value,
        label: labels[value],
    }))
