import type { BaseStats, Ivs } from '../types/species'
import { LEVELS, MAX_LEVEL } from './cp-multipliers'
import { PERFECT_IVS, calculateCp } from './combat-power'
import {
    calculateStatProduct,
    findTopLevelIndex,
    listStatProducts,
} from './stat-products'

/** A table takes 32 KiB, so the cache holds at most 16 MiB. */
export const MAX_CACHED_TABLE_COUNT = 512

export interface PvpRank {
    /** 1 plus the number of IV combinations with a greater stat product. */
    rank: number
    /** The highest level within the CP cap, and the CP at that level. */
    level: number
    cp: number
}

interface ProductTable {
    products: Float64Array
    isSorted: boolean
}

const tableCache = new Map<string, ProductTable>()

export const clearRankCache = (): void => tableCache.clear()

const countGreaterUnsorted = (
    products: Float64Array,
    product: number,
): number => {
    let greaterCount = 0
    for (let index = products.length - 1; index >= 0; index--)
        if (products[index] > product) greaterCount++
    return greaterCount
}

const countGreaterSorted = (
    products: Float64Array,
    product: number,
): number => {
    let lowIndex = 0
    let highIndex = products.length
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2)
        if (products[middleIndex] > product) highIndex = middleIndex
        else lowIndex = middleIndex + 1
    }
    return products.length - lowIndex
}

/** One count is cheaper than a sort, so a table is sorted only when it is used a second time. */
const countGreaterProducts = (
    baseStats: BaseStats,
    cpCap: number,
    product: number,
): number => {
    // Every cap that the species cannot exceed shares the open league's table.
    const effectiveCap =
        calculateCp(baseStats, PERFECT_IVS, MAX_LEVEL) > cpCap
            ? cpCap
            : Infinity
    const key = `${baseStats.baseAtk}/${baseStats.baseDef}/${baseStats.baseSta}/${effectiveCap}`
    const table = tableCache.get(key)
    if (!table) {
        const products = listStatProducts(baseStats, effectiveCap)
        // A Map iterates in insertion order, so this evicts the oldest table.
        if (tableCache.size >= MAX_CACHED_TABLE_COUNT)
            tableCache.delete(tableCache.keys().next().value!)
        tableCache.set(key, { products, isSorted: false })
        return countGreaterUnsorted(products, product)
    }
    if (!table.isSorted) {
        table.products.sort()
        table.isSorted = true
    }
    return countGreaterSorted(table.products, product)
}

/** cpCap is Infinity for the open league. Equal stat products share a rank (1, 1, 3). */
export const calculatePvpRank = (
    baseStats: BaseStats,
    ivs: Ivs,
    cpCap: number,
): PvpRank => {
    const levelIndex = findTopLevelIndex(baseStats, ivs, cpCap)
    const level = LEVELS[levelIndex]
    const product = calculateStatProduct(baseStats, ivs, levelIndex)
    return {
        rank: 1 + countGreaterProducts(baseStats, cpCap, product),
        level,
        cp: calculateCp(baseStats, ivs, level),
    }
}
