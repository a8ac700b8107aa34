import type { Ivs, Species } from '../types/species'
import { type PvpRank, calculatePvpRank } from './pvp-rank'
import type { League } from '../types/filters'

export const LEAGUE_CP_CAPS: Record<League, number> = {
    great1500: 1500,
    ultra2500: 2500,
    master: Infinity,
}

export const LEAGUES = Object.keys(LEAGUE_CP_CAPS) as League[]

/** Ranks up to this one are highlighted. */
export const TOP_RANK_LIMIT = 100

export interface LeagueRank extends PvpRank {
    species: Species
    league: League
    /** The creature is above the league's top level, and it cannot lose levels. */
    isOverCap: boolean
}

/** A creature with an unknown currentLevel is never over the cap. */
export const calculateLeagueRank = (
    species: Species,
    ivs: Ivs,
    league: League,
    currentLevel: number | undefined,
): LeagueRank => {
    const { rank, level, cp } = calculatePvpRank(
        species,
        ivs,
        LEAGUE_CP_CAPS[league],
    )
    const isOverCap = currentLevel !== undefined && currentLevel > level
    return { rank, level, cp, species, league, isOverCap }
}

/** Returns the best rank that is not over the cap; the earliest one on a tie. */
export const findBestRank = (ranks: LeagueRank[]): LeagueRank | undefined =>
    ranks.reduce<LeagueRank | undefined>(
        (best, candidate) =>
            !candidate.isOverCap && (!best || candidate.rank < best.rank)
                ? candidate
                : best,
        undefined,
    )
