import type { BaseStats, Ivs } from '../types/species'
import { CP_MULTIPLIERS, LEVELS } from './cp-multipliers'
import { MAX_IV, calculateCp } from './combat-power'

const IV_COUNT = MAX_IV + 1
export const IV_COMBINATION_COUNT = IV_COUNT ** 3

const SQUARED_MULTIPLIERS = CP_MULTIPLIERS.map(
    multiplier => multiplier * multiplier,
)

/** Returns the index in LEVELS of the highest level with a CP of at most cpCap, or 0 if there is none. */
export const findTopLevelIndex = (
    baseStats: BaseStats,
    ivs: Ivs,
    cpCap: number,
): number => {
    let lowIndex = 0
    let highIndex = LEVELS.length - 1
    while (lowIndex < highIndex) {
        const middleIndex = Math.ceil((lowIndex + highIndex) / 2)
        if (calculateCp(baseStats, ivs, LEVELS[middleIndex]) <= cpCap)
            lowIndex = middleIndex
        else highIndex = middleIndex - 1
    }
    return lowIndex
}

/** The integer factors are multiplied first, so that equal products are bit-identical. */
export const calculateStatProduct = (
    { baseAtk, baseDef, baseSta }: BaseStats,
    { ivAtk, ivDef, ivSta }: Ivs,
    levelIndex: number,
): number =>
    (baseAtk + ivAtk) *
    (baseDef + ivDef) *
    Math.floor((baseSta + ivSta) * CP_MULTIPLIERS[levelIndex]) *
    SQUARED_MULTIPLIERS[levelIndex]

/**
 * Returns calculateStatProduct of all IV combinations, each at its top level under cpCap, ordered by
 * ivSta, then ivAtk, then ivDef.
 *
 * The top level never rises when an IV rises, so each loop continues from its previous level.
 * The formulas are inlined because a call per combination dominates the cost without a JIT.
 */
export const listStatProducts = (
    baseStats: BaseStats,
    cpCap: number,
): Float64Array => {
    const { baseAtk, baseDef, baseSta } = baseStats
    // CP exceeds cpCap at a level when attack × √defense × √stamina reaches its limit.
    const powerLimits = SQUARED_MULTIPLIERS.map((square, levelIndex) =>
        levelIndex === 0 ? Infinity : (10 * (cpCap + 1)) / square,
    )
    const defenseRoots = Array.from({ length: IV_COUNT }, (_, ivDef) =>
        Math.sqrt(baseDef + ivDef),
    )
    const products = new Float64Array(IV_COMBINATION_COUNT)
    let productCount = 0
    for (let ivSta = 0; ivSta <= MAX_IV; ivSta++) {
        const stamina = baseSta + ivSta
        const staminaRoot = Math.sqrt(stamina)
        let rowLevelIndex = findTopLevelIndex(
            baseStats,
            { ivAtk: 0, ivDef: 0, ivSta },
            cpCap,
        )
        for (let attack = baseAtk; attack <= baseAtk + MAX_IV; attack++) {
            const partialPower = attack * staminaRoot
            while (partialPower * defenseRoots[0] >= powerLimits[rowLevelIndex])
                rowLevelIndex--
            // Each pass fills the run of ivDef values whose top level is levelIndex.
            for (
                let levelIndex = rowLevelIndex, ivDef = 0;
                ivDef <= MAX_IV;
                levelIndex--
            ) {
                const rootLimit = powerLimits[levelIndex] / partialPower
                const square = SQUARED_MULTIPLIERS[levelIndex]
                const attackTimesHp =
                    attack * Math.floor(stamina * CP_MULTIPLIERS[levelIndex])
                for (
                    ;
                    ivDef <= MAX_IV && defenseRoots[ivDef] < rootLimit;
                    ivDef++
                )
                    products[productCount++] =
                        attackTimesHp * (baseDef + ivDef) * square
            }
        }
    }
    return products
}

/** Returns the IVs of rank 1 under cpCap. Among equal products it prefers the higher stamina. */
export const findBestIvs = (baseStats: BaseStats, cpCap: number): Ivs => {
    const products = listStatProducts(baseStats, cpCap)
    const index = products.lastIndexOf(
        products.reduce((best, product) => Math.max(best, product)),
    )
    return {
        ivAtk: Math.floor(index / IV_COUNT) % IV_COUNT,
        ivDef: index % IV_COUNT,
        ivSta: Math.floor(index / IV_COUNT ** 2),
    }
}
