import type { RootState } from '../store'
import type { Spawn } from '../../types/models'

export interface SpawnHighlights {
    isPerfect: boolean
    isBoosted: boolean
    /** The best reachable rank, if it is 100 or better or passes the league filter. evolutionName is absent for the species itself. */
    bestRank?: { rank: number; evolutionName?: string }
}

const getHighlights = (_spawn: Spawn): SpawnHighlights => ({
    isPerfect: false,
    isBoosted: false,
})

/** Returns a function, so that ranks are computed only for the spawns on screen. */
export const selectSpawnHighlighter = (
    _state: RootState,
): ((spawn: Spawn) => SpawnHighlights) => getHighlights
