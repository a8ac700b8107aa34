import { LEAGUES, TOP_RANK_LIMIT, findBestRank } from '../../domain/leagues'
import { analyzeSpawn, getGuaranteedRank } from '../../domain/spawn-analysis'
import { getWeatherBoost, indexWeatherByCell } from '../../domain/weather-boost'
import type { FilterSet } from '../../types/filters'
import type { Spawn } from '../../types/models'
import type { SpawnHighlights } from '../../types/spawn-highlights'
import { createSelector } from '@reduxjs/toolkit'
import { selectFilters } from '../slices/filters-slice'
import { selectReports } from './feed-selectors'

export const selectWeatherByCell = createSelector(
    [selectReports],
    indexWeatherByCell,
)

/** Considers only the filter's league if one is selected, and only known IVs. */
const findHighlightedRank = (
    spawn: Spawn,
    { league, maxRank, includesEvolutions }: FilterSet,
): SpawnHighlights['bestRank'] => {
    const { species, ivs } = analyzeSpawn(spawn)
    if (!ivs) return undefined
    const best = league
        ? getGuaranteedRank(spawn, league, includesEvolutions)
        : findBestRank(
              LEAGUES.flatMap(
                  anyLeague => getGuaranteedRank(spawn, anyLeague, true) ?? [],
              ),
          )
    const rankLimit = league
        ? Math.max(maxRank, TOP_RANK_LIMIT)
        : TOP_RANK_LIMIT
    if (!best || best.rank > rankLimit) return undefined
    return {
        rank: best.rank,
        evolutionName: best.species === species ? undefined : best.species.name,
    }
}

/** Returns a function, so that ranks are computed only for the spawns on screen. */
export const selectSpawnHighlighter = createSelector(
    [selectWeatherByCell, selectFilters],
    (weatherByCell, filters) =>
        (spawn: Spawn): SpawnHighlights => ({
            isPerfect: analyzeSpawn(spawn).ivRange?.minPercent === 100,
            isBoosted: getWeatherBoost(spawn, weatherByCell).isBoosted,
            bestRank: findHighlightedRank(spawn, filters),
        }),
)
