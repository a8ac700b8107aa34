import type { BaseStats, Ivs } from '../types/species'
import {
    MAX_IV,
    MIN_CP,
    calculateCp,
    calculateIvPercent,
    sumIvs,
} from './combat-power'
import { getCpMultiplier } from './cp-multipliers'

/** Widens the solved attack range beyond any floating-point error. */
const ATTACK_MARGIN = 1e-6

export interface IvRange {
    minPercent: number
    maxPercent: number
    /** 0 to 1, with every combination equally likely. */
    perfectChance: number
}

/** Returns every IV combination that gives cp at level, highest IV total first. */
export const findIvCombinations = (
    baseStats: BaseStats,
    cp: number,
    level: number,
): Ivs[] => {
    const { baseAtk, baseDef, baseSta } = baseStats
    const scale = getCpMultiplier(level) ** 2 / 10
    const minUnroundedCp = cp > MIN_CP ? cp : 0
    const combinations: Ivs[] = []
    for (let ivDef = MAX_IV; ivDef >= 0; ivDef--) {
        for (let ivSta = MAX_IV; ivSta >= 0; ivSta--) {
            // CP is linear in attack, so only a narrow range of ivAtk needs the exact check.
            const cpPerAttack =
                Math.sqrt((baseDef + ivDef) * (baseSta + ivSta)) * scale
            const minIvAtk =
                minUnroundedCp / cpPerAttack - baseAtk - ATTACK_MARGIN
            const maxIvAtk = (cp + 1) / cpPerAttack - baseAtk + ATTACK_MARGIN
            for (
                let ivAtk = Math.max(0, Math.ceil(minIvAtk));
                ivAtk <= maxIvAtk && ivAtk <= MAX_IV;
                ivAtk++
            ) {
                const ivs = { ivAtk, ivDef, ivSta }
                if (calculateCp(baseStats, ivs, level) === cp)
                    combinations.push(ivs)
            }
        }
    }
    return combinations.sort(
        (first, second) =>
            sumIvs(second) - sumIvs(first) || second.ivAtk - first.ivAtk,
    )
}

/** combinations must be in the order of findIvCombinations. Returns undefined if it is empty. */
export const getIvRange = (combinations: Ivs[]): IvRange | undefined => {
    if (combinations.length === 0) return undefined
    const maxPercent = calculateIvPercent(combinations[0])
    return {
        minPercent: calculateIvPercent(combinations[combinations.length - 1]),
        maxPercent,
        perfectChance: maxPercent === 100 ? 1 / combinations.length : 0,
    }
}

/** Keeps the order of combinations. */
export const groupByPercent = (
    combinations: Ivs[],
): [percent: number, members: Ivs[]][] => {
    const groups = new Map<number, Ivs[]>()
    for (const ivs of combinations) {
        const percent = calculateIvPercent(ivs)
        const members = groups.get(percent) ?? []
        members.push(ivs)
        groups.set(percent, members)
    }
    return [...groups]
}
