import type { FilterSet, League, ObjectKind } from '../types/filters'
import {
    INVASION_KIND_LABELS,
    RAID_TIER_LABELS,
    REWARD_TYPE_LABELS,
} from './labels'
import { DEFAULT_FILTERS } from '../domain/filters'
import { findSpeciesByKey } from '../domain/species'

export const LEAGUE_LABELS: Record<League, string> = {
    great1500: 'Great',
    ultra2500: 'Ultra',
    master: 'Master',
}

export const OBJECT_KIND_LABELS: Record<ObjectKind, string> = {
    spawn: 'Spawns',
    raid: 'Raids',
    quest: 'Quests',
    invasion: 'Invasions',
    lure: 'Lures',
    stop: 'Stops',
    gym: 'Gyms',
    portal: 'Portals',
    powerSpot: 'Power spots',
}

const MAX_LISTED_NAMES = 2

interface ActiveFilter {
    /** Resetting this field to its default removes the filter. */
    field: keyof FilterSet
    label: string
}

export const formatSpeciesKey = (key: string): string =>
    findSpeciesByKey(key)?.name ?? `#${key}`

/** "Mudkip, Gible +3". */
const formatNames = (names: string[]): string =>
    names.slice(0, MAX_LISTED_NAMES).join(', ') +
    (names.length > MAX_LISTED_NAMES
        ? ` +${names.length - MAX_LISTED_NAMES}`
        : '')

export const listActiveFilters = ({
    speciesKeys,
    minIv,
    minLevel,
    league,
    maxRank,
    raidTiers,
    maxOnly,
    rewardTypes,
    invasionKinds,
    hiddenKinds,
}: FilterSet): ActiveFilter[] => {
    const labels: [keyof FilterSet, string | false][] = [
        ['speciesKeys', formatNames(speciesKeys.map(formatSpeciesKey))],
        ['minIv', minIv > DEFAULT_FILTERS.minIv && `IV ≥ ${minIv}%`],
        [
            'minLevel',
            minLevel > DEFAULT_FILTERS.minLevel && `Level ≥ ${minLevel}`,
        ],
        [
            'league',
            league !== null && `${LEAGUE_LABELS[league]} League ≤ #${maxRank}`,
        ],
        [
            'raidTiers',
            raidTiers.length > 0 &&
                `Raids: ${formatNames(raidTiers.map(tier => RAID_TIER_LABELS[tier]))}`,
        ],
        ['maxOnly', maxOnly && 'Max battles only'],
        [
            'rewardTypes',
            rewardTypes.length > 0 &&
                `Quests: ${formatNames(rewardTypes.map(type => REWARD_TYPE_LABELS[type]))}`,
        ],
        [
            'invasionKinds',
            invasionKinds.length > 0 &&
                `Invasions: ${formatNames(invasionKinds.map(kind => INVASION_KIND_LABELS[kind]))}`,
        ],
        [
            'hiddenKinds',
            hiddenKinds.length > 0 &&
                `No ${formatNames(hiddenKinds.map(kind => OBJECT_KIND_LABELS[kind].toLowerCase()))}`,
        ],
    ]
    return labels.flatMap(([field, label]) => (label ? { field, label } : []))
}
