import {
    ALL_IVS,
    MUDKIP,
    baseStatsArbitrary,
    ivsArbitrary,
    parseIvs,
} from '../../test-data/stats'
import {
    findIvCombinations,
    getIvRange,
} from '../../src/domain/iv-combinations'
import { LEVELS } from '../../src/domain/cp-multipliers'
import { calculateCp } from '../../src/domain/combat-power'
import fc from 'fast-check'
import { findSpeciesByKey } from '../../src/domain/species'
import { formatIvs } from '../../src/utils/describe-stats'

const GIBLE = findSpeciesByKey('443')

describe('findIvCombinations', () => {
    it('agrees with a check of all 4,096 combinations', () => {
        fc.assert(
            fc.property(
                baseStatsArbitrary,
                ivsArbitrary,
                fc.constantFrom(...LEVELS),
                (baseStats, ivs, level) => {
                    const cp = calculateCp(baseStats, ivs, level)
                    const expected = ALL_IVS.filter(
                        other => calculateCp(baseStats, other, level) === cp,
                    )
                    expect(
                        findIvCombinations(baseStats, cp, level)
                            .map(formatIvs)
                            .sort(),
                    ).toEqual(expected.map(formatIvs).sort())
                },
            ),
            { seed: 1, numRuns: 100 },
        )
    })

    it('includes the combinations that the minimum CP raises to 10', () => {
        const magikarp = findSpeciesByKey('129')
        expect(findIvCombinations(magikarp, 10, 1)).toHaveLength(4096)
    })

    it.each([9, 5000])('finds nothing for the impossible CP %d', cp => {
        expect(findIvCombinations(MUDKIP, cp, 1)).toEqual([])
    })
})

describe('getIvRange', () => {
    it('spans the lowest and highest percentage', () => {
        expect(getIvRange(findIvCombinations(GIBLE, 620, 20))).toEqual({
            minPercent: 82,
            maxPercent: 91,
            perfectChance: 0,
        })
    })

    it('gives 15/15/15 an equal share of the chance', () => {
        const combinations = [
            '15/15/15',
            '15/15/14',
            '15/14/15',
            '14/15/15',
        ].map(parseIvs)
        expect(getIvRange(combinations).perfectChance).toBe(0.25)
    })
})
