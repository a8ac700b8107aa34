export interface SpawnHighlights {
    isPerfect: boolean
    isBoosted: boolean
    /** The best reachable rank, if it is 100 or better or passes the league filter. evolutionName is absent for the species itself. */
    bestRank?: { rank: number; evolutionName?: string }
}
