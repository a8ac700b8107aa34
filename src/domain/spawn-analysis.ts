import { type IvRange, findIvCombinations, getIvRange } from './iv-combinations'
import type { Ivs, Species } from '../types/species'
import { type LeagueRank, calculateLeagueRank, findBestRank } from './leagues'
import { type SpawnStats, completeSpawnStats } from './spawn-stats'
import { findLevelsForCp, findPossibleLevels } from './combat-power'
import { findSpecies, listEvolutionLine } from './species'
import type { League } from '../types/filters'
import type { Spawn } from '../types/models'
import { memoizeByObject } from './memoize'

export interface SpawnAnalysis extends SpawnStats {
    /** undefined for a species or form that the bundled table lacks. */
    species?: Species
    /** The reported IVs, or else every combination that matches CP and level. Empty if unknown. */
    ivCombinations: Ivs[]
    ivRange?: IvRange
    /** The known level, or else every level that CP allows, ascending. Empty if unknown. */
    possibleLevels: number[]
}

const listIvCombinations = (
    species: Species | undefined,
    { ivs, cp, level }: SpawnStats,
): Ivs[] => {
    if (ivs) return [ivs]
    return species && cp !== undefined && level !== undefined
        ? findIvCombinations(species, cp, level)
        : []
}

const listPossibleLevels = (
    species: Species | undefined,
    { ivs, cp, level }: SpawnStats,
): number[] => {
    if (level !== undefined) return [level]
    if (!species || cp === undefined) return []
    return ivs
        ? findLevelsForCp(species, ivs, cp)
        : findPossibleLevels(species, cp)
}

/** Derives what follows from a spawn's reported stats. A single matching combination counts as known IVs. */
export const analyzeSpawn = memoizeByObject((spawn: Spawn): SpawnAnalysis => {
    const species = findSpecies(spawn.speciesId, spawn.form)
    const stats = completeSpawnStats(species, spawn)
    const ivCombinations = listIvCombinations(species, stats)
    return {
        ...stats,
        ivs: ivCombinations.length === 1 ? ivCombinations[0] : undefined,
        species,
        ivCombinations,
        ivRange: getIvRange(ivCombinations),
        possibleLevels: listPossibleLevels(species, stats),
    }
})

const getEvolutionLine = memoizeByObject(listEvolutionLine)

const calculateGuaranteedRank = (
    spawn: Spawn,
    league: League,
    includesEvolutions: boolean,
): LeagueRank | null => {
    const { species, ivCombinations, level } = analyzeSpawn(spawn)
    if (!species) return null
    const line = includesEvolutions ? getEvolutionLine(species) : [species]
    let worstRank: LeagueRank | null = null
    for (const ivs of ivCombinations) {
        const bestRank = findBestRank(
            line.map(stage => calculateLeagueRank(stage, ivs, league, level)),
        )
        if (!bestRank) return null
        if (!worstRank || bestRank.rank > worstRank.rank) worstRank = bestRank
    }
    return worstRank
}

const getRankCache = memoizeByObject(
    (_spawn: Spawn) => new Map<string, LeagueRank | null>(),
)

/**
 * Returns the best rank that spawn can reach in league; with several matching IV combinations, that
 * of the worst one. Returns null if the IVs are unknown or a combination is over the cap at every stage.
 */
export const getGuaranteedRank = (
    spawn: Spawn,
    league: League,
    includesEvolutions: boolean,
): LeagueRank | null => {
    const cache = getRankCache(spawn)
    const key = includesEvolutions ? league : `${league}/unevolved`
    let rank = cache.get(key)
    if (rank === undefined) {
        rank = calculateGuaranteedRank(spawn, league, includesEvolutions)
        cache.set(key, rank)
    }
    return rank
}
