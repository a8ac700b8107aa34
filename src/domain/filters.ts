import type {
    GymState,
    LiveReport,
    PlaceKind,
    Spawn,
    Weather,
} from '../types/models'
import { analyzeSpawn, getGuaranteedRank } from './spawn-analysis'
import type { Feed } from '../types/feed'
import type { FilterSet } from '../types/filters'
import { MIN_LEVEL } from './cp-multipliers'
import { TOP_RANK_LIMIT } from './leagues'
import { getPlaceId } from './feed'
import { getSpeciesKey } from './species-key'
import { isMaxTier } from './raids'

export const DEFAULT_FILTERS: FilterSet = {
    speciesKeys: [],
    minIv: 0,
    minLevel: MIN_LEVEL,
    league: null,
    maxRank: TOP_RANK_LIMIT,
    includesEvolutions: true,
    raidTiers: [],
    maxOnly: false,
    rewardTypes: [],
    invasionKinds: [],
    hiddenKinds: [],
}

interface FilteredFeed extends Feed {
    /** The passing spawns, raids, quests, invasions and lures. */
    resultCount: number
    /** The hidden spawns, raids, quests, invasions, lures and places. */
    hiddenCount: number
}

type FilterableReport = Exclude<LiveReport, GymState | Weather>

const isFilterable = (report: LiveReport): report is FilterableReport =>
    report.type !== 'gym' && report.type !== 'weather'

const isSelected = <Value>(selection: Value[], value: Value): boolean =>
    selection.length === 0 || selection.includes(value)

/** The checks run from cheapest to costliest, so a rank is computed only if all others pass. */
const matchesSpawn = (
    spawn: Spawn,
    {
        speciesKeys,
        minIv,
        minLevel,
        league,
        maxRank,
        includesEvolutions,
    }: FilterSet,
): boolean =>
    (speciesKeys.length === 0 ||
        speciesKeys.includes(getSpeciesKey(spawn.speciesId)) ||
        speciesKeys.includes(getSpeciesKey(spawn.speciesId, spawn.form))) &&
    (minLevel <= MIN_LEVEL ||
        (analyzeSpawn(spawn).possibleLevels[0] ?? MIN_LEVEL) >= minLevel) &&
    (minIv <= 0 || (analyzeSpawn(spawn).ivRange?.minPercent ?? 0) >= minIv) &&
    (league === null ||
        (getGuaranteedRank(spawn, league, includesEvolutions)?.rank ??
            Infinity) <= maxRank)

const matchesReport = (
    report: FilterableReport,
    filters: FilterSet,
): boolean => {
    if (filters.hiddenKinds.includes(report.type)) return false
    switch (report.type) {
        case 'spawn':
            return matchesSpawn(report, filters)
        case 'raid':
            return (
                isSelected(filters.raidTiers, report.tier) &&
                (!filters.maxOnly || isMaxTier(report.tier))
            )
        case 'quest':
            return isSelected(filters.rewardTypes, report.rewardType)
        case 'invasion':
            return isSelected(filters.invasionKinds, report.kind)
        case 'lure':
            return true
    }
}

/**
 * Weather always passes. A place with a passing report stays even if its kind is hidden, and a gym
 * state stays with its gym.
 */
export const applyFilters = (feed: Feed, filters: FilterSet): FilteredFeed => {
    const matchingReports = feed.reports.filter(
        report => !isFilterable(report) || matchesReport(report, filters),
    )
    const results = matchingReports.filter(isFilterable)
    const activePlaceIds = new Set(results.map(getPlaceId))
    const isPlaceVisible = (id: string, kind: PlaceKind): boolean =>
        !filters.hiddenKinds.includes(kind) || activePlaceIds.has(id)
    const places = feed.places.filter(({ id, kind }) =>
        isPlaceVisible(id, kind),
    )
    return {
        places,
        reports: matchingReports.filter(
            report =>
                report.type !== 'gym' || isPlaceVisible(report.placeId, 'gym'),
        ),
        resultCount: results.length,
        hiddenCount:
            feed.reports.length -
            matchingReports.length +
            feed.places.length -
            places.length,
    }
}
