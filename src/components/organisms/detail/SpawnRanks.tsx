import type { Ivs, Species } from '../../../types/species'
import {
    LEAGUE_CP_CAPS,
    type LeagueRank,
    TOP_RANK_LIMIT,
    calculateLeagueRank,
} from '../../../domain/leagues'
import LeagueTable, { type LeagueCell } from '../../molecules/LeagueTable'
import React from 'react'
import { findBestIvs } from '../../../domain/stat-products'
import { formatIvs } from '../../../utils/describe-stats'
import { joinParts } from '../../../utils/format'
import { listEvolutionLine } from '../../../domain/species'

interface SpawnRanksProps {
    species: Species
    ivs?: Ivs
    level?: number
}

const buildTargetCell = (
    value: string,
    spokenValue: string,
    { level, cp, isOverCap }: LeagueRank,
): LeagueCell =>
    isOverCap
        ? {
              value,
              detail: 'Over the cap',
              description: `${spokenValue}, over the cap`,
              color: 'textMuted',
          }
        : {
              value,
              detail: joinParts(`L${level}`, String(cp)),
              description: `${spokenValue} at level ${level}, CP ${cp}`,
          }

const buildRankCell = (leagueRank: LeagueRank): LeagueCell => {
    const { rank, isOverCap } = leagueRank
    const cell = buildTargetCell(`#${rank}`, `rank ${rank}`, leagueRank)
    return rank <= TOP_RANK_LIMIT && !isOverCap
        ? { ...cell, color: 'info', isEmphasized: true }
        : cell
}

/** The ranks of ivs for species and its evolutions; without ivs, the IVs of rank 1. */
const SpawnRanks: React.FC<SpawnRanksProps> = ({ species, ivs, level }) => (
    <LeagueTable
        title={ivs ? 'PvP rank' : 'Rank 1 IVs to look for'}
        footnote="Power up to the level and CP shown."
        rows={listEvolutionLine(species)}
        getCell={(stage, league) => {
            if (ivs)
                return buildRankCell(
                    calculateLeagueRank(stage, ivs, league, level),
                )
            const bestIvs = findBestIvs(stage, LEAGUE_CP_CAPS[league])
            const text = formatIvs(bestIvs)
            return buildTargetCell(
                text,
                text,
                calculateLeagueRank(stage, bestIvs, league, level),
            )
        }}
    />
)

export default React.memo(SpawnRanks)
