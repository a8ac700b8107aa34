import * as statProducts from '../../src/domain/stat-products'
import {
    ALL_IVS,
    MUDKIP,
    SWAMPERT,
    baseStatsArbitrary,
    ivsArbitrary,
    parseIvs,
} from '../../test-data/stats'
import { LEVELS, getCpMultiplier } from '../../src/domain/cp-multipliers'
import {
    MAX_CACHED_TABLE_COUNT,
    calculatePvpRank,
    clearRankCache,
} from '../../src/domain/pvp-rank'
import { calculateCp } from '../../src/domain/combat-power'
import fc from 'fast-check'
import { findSpeciesByKey } from '../../src/domain/species'

/** Products that differ by less are equal products with different rounding. */
const RELATIVE_TOLERANCE = 1e-13

const evaluateNaively = (baseStats, ivs, cpCap) => {
    const level = LEVELS.findLast(
        candidate => calculateCp(baseStats, ivs, candidate) <= cpCap,
    )
    const multiplier = getCpMultiplier(level)
    const attack = (baseStats.baseAtk + ivs.ivAtk) * multiplier
    const defense = (baseStats.baseDef + ivs.ivDef) * multiplier
    const hp = Math.floor((baseStats.baseSta + ivs.ivSta) * multiplier)
    return { level, product: attack * defense * hp }
}

const calculateRankNaively = (baseStats, ivs, cpCap) => {
    const { level, product } = evaluateNaively(baseStats, ivs, cpCap)
    const betterIvs = ALL_IVS.filter(
        other =>
            evaluateNaively(baseStats, other, cpCap).product >
            product * (1 + RELATIVE_TOLERANCE),
    )
    return {
        rank: 1 + betterIvs.length,
        level,
        cp: calculateCp(baseStats, ivs, level),
    }
}

beforeEach(clearRankCache)
afterEach(() => jest.restoreAllMocks())

describe('calculatePvpRank', () => {
    // PvPoke and ohbem agree on these values.
    it.each([
        ['31', '13/10/4', 1500, 2760, 22, 1488],
        ['113', '6/1/7', 1500, 3224, 50, 1176],
        ['149', '1/12/6', 2500, 1595, 24.5, 2452],
        ['165', '9/15/0', 2500, 1760, 50, 722],
        ['175', '12/7/11', 2500, 639, 50, 683],
        ['184', '15/14/15', Infinity, 3, 50, 1789],
        ['184', '14/15/15', 2500, 4, 50, 1781],
        ['238', '0/1/2', 2500, 4076, 50, 1181],
        ['314', '13/2/10', 1500, 3645, 33, 1495],
        ['402', '0/15/15', 1500, 1, 39.5, 1500],
        ['479:Frost', '15/13/11', Infinity, 93, 50, 2865],
        ['540', '15/15/15', 1500, 1, 50, 1105],
        ['617', '0/15/13', 2500, 1, 47.5, 2495],
        ['643', '0/15/12', 2500, 1, 23, 2499],
        ['696', '2/15/11', 1500, 55, 40, 1494],
        ['716', '4/10/14', 1500, 506, 14.5, 1480],
        ['745:Midnight', '0/15/14', 1500, 1, 20.5, 1500],
        ['837', '13/7/13', 1500, 408, 50, 644],
        ['876:F', '8/4/12', 1500, 820, 23.5, 1497],
        ['965', '8/9/2', 1500, 2537, 50, 1135],
    ])(
        'gives species %s with %s under %d rank %d',
        (key, ivs, cpCap, rank, level, cp) => {
            expect(
                calculatePvpRank(findSpeciesByKey(key), parseIvs(ivs), cpCap),
            ).toEqual({ rank, level, cp })
        },
    )

    it('gives equal stat products the same rank', () => {
        const medicham = findSpeciesByKey('308')
        const ranks = ['5/15/14', '5/15/15'].map(
            ivs => calculatePvpRank(medicham, parseIvs(ivs), 1500).rank,
        )
        expect(ranks).toEqual([1, 1])
    })

    it('agrees with a naive implementation, uncached and cached', () => {
        fc.assert(
            fc.property(
                baseStatsArbitrary,
                ivsArbitrary,
                fc.constantFrom(500, 1500, 2500, Infinity),
                (baseStats, ivs, cpCap) => {
                    const expected = calculateRankNaively(baseStats, ivs, cpCap)
                    clearRankCache()
                    expect(calculatePvpRank(baseStats, ivs, cpCap)).toEqual(
                        expected,
                    )
                    expect(calculatePvpRank(baseStats, ivs, cpCap)).toEqual(
                        expected,
                    )
                },
            ),
            { seed: 1, numRuns: 40 },
        )
    })
})

describe('the rank cache', () => {
    const ivs = parseIvs('0/14/14')

    it('builds one table for all leagues whose cap a species cannot reach', () => {
        const buildSpy = jest.spyOn(statProducts, 'listStatProducts')

        for (const cpCap of [1500, 2500, Infinity])
            calculatePvpRank(MUDKIP, ivs, cpCap)

        expect(buildSpy).toHaveBeenCalledTimes(1)
    })

    it('evicts the oldest table when it is full', () => {
        calculatePvpRank(MUDKIP, ivs, 1500)
        for (let index = 0; index < MAX_CACHED_TABLE_COUNT; index++)
            calculatePvpRank(SWAMPERT, ivs, 1000 + index)
        const buildSpy = jest.spyOn(statProducts, 'listStatProducts')

        calculatePvpRank(SWAMPERT, ivs, 1000)
        expect(buildSpy).not.toHaveBeenCalled()
        calculatePvpRank(MUDKIP, ivs, 1500)
        expect(buildSpy).toHaveBeenCalledTimes(1)
    })
})

describe('findBestIvs', () => {
    it('returns IVs of rank 1', () => {
        fc.assert(
            fc.property(baseStatsArbitrary, baseStats => {
                const ivs = statProducts.findBestIvs(baseStats, 1500)
                expect(calculatePvpRank(baseStats, ivs, 1500).rank).toBe(1)
            }),
            { seed: 1, numRuns: 30 },
        )
    })
})
