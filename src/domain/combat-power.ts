import type { BaseStats, Ivs } from '../types/species'
import { LEVELS, getCpMultiplier } from './cp-multipliers'

export const MIN_CP = 10
export const MAX_IV = 15

export const calculateCp = (
    { baseAtk, baseDef, baseSta }: BaseStats,
    { ivAtk, ivDef, ivSta }: Ivs,
    level: number,
): number => {
    const multiplier = getCpMultiplier(level)
    const power =
        (baseAtk + ivAtk) *
        Math.sqrt(baseDef + ivDef) *
        Math.sqrt(baseSta + ivSta)
    return Math.max(MIN_CP, Math.floor((power * multiplier * multiplier) / 10))
}

export const calculateIvPercent = ({ ivAtk, ivDef, ivSta }: Ivs): number =>
    Math.round(((ivAtk + ivDef + ivSta) / (3 * MAX_IV)) * 100)

/** Returns the levels that give cp, ascending. Several low levels can share the minimum CP. */
export const findLevelsForCp = (
    baseStats: BaseStats,
    ivs: Ivs,
    cp: number,
): number[] => LEVELS.filter(level => calculateCp(baseStats, ivs, level) === cp)
