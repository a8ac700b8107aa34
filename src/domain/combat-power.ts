import type { BaseStats, Ivs } from '../types/species'
import { LEVELS, getCpMultiplier } from './cp-multipliers'

export const MIN_CP = 10
export const MAX_IV = 15
export const ZERO_IVS: Ivs = { ivAtk: 0, ivDef: 0, ivSta: 0 }
export const PERFECT_IVS: Ivs = { ivAtk: MAX_IV, ivDef: MAX_IV, ivSta: MAX_IV }
const MAX_IV_TOTAL = 3 * MAX_IV
const MIN_HP = 10

export interface BattleStats {
    attack: number
    defense: number
    hp: number
}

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

const convertToPercent = (ivTotal: number): number =>
    Math.round((ivTotal / MAX_IV_TOTAL) * 100)

/** Every IV percentage that a creature can have, ascending. */
export const IV_PERCENTS = Array.from(
    { length: MAX_IV_TOTAL + 1 },
    (_, ivTotal) => convertToPercent(ivTotal),
)

export const sumIvs = ({ ivAtk, ivDef, ivSta }: Ivs): number =>
    ivAtk + ivDef + ivSta

export const calculateIvPercent = (ivs: Ivs): number =>
    convertToPercent(sumIvs(ivs))

export const calculateBattleStats = (
    { baseAtk, baseDef, baseSta }: BaseStats,
    { ivAtk, ivDef, ivSta }: Ivs,
    level: number,
): BattleStats => {
    const multiplier = getCpMultiplier(level)
    return {
        attack: (baseAtk + ivAtk) * multiplier,
        defense: (baseDef + ivDef) * multiplier,
        hp: Math.max(MIN_HP, Math.floor((baseSta + ivSta) * multiplier)),
    }
}

/** Returns the levels that give cp, ascending. Several low levels can share the minimum CP. */
export const findLevelsForCp = (
    baseStats: BaseStats,
    ivs: Ivs,
    cp: number,
): number[] => LEVELS.filter(level => calculateCp(baseStats, ivs, level) === cp)

/** Returns the levels at which cp lies between the CP of 0/0/0 and of 15/15/15, ascending. */
export const findPossibleLevels = (
    baseStats: BaseStats,
    cp: number,
): number[] =>
    LEVELS.filter(
        level =>
            calculateCp(baseStats, PERFECT_IVS, level) >= cp &&
            calculateCp(baseStats, ZERO_IVS, level) <= cp,
    )
