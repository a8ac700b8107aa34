import { MUDKIP, parseIvs } from '../../test-data/stats'
import {
    calculateBattleStats,
    calculateCp,
    calculateIvPercent,
    findLevelsForCp,
    findPossibleLevels,
} from '../../src/domain/combat-power'
import { findSpeciesByKey } from '../../src/domain/species'
import { getCpMultiplier } from '../../src/domain/cp-multipliers'

describe('getCpMultiplier', () => {
    it.each([
        [1, 0.09399999678134918],
        [1.5, 0.13513743078430837],
        [2, 0.16639786958694458],
    ])('keeps full precision at level %d', (level, expected) => {
        expect(getCpMultiplier(level)).toBe(expected)
    })
})

describe('calculateCp', () => {
    // PvPoke and ohbem agree on these values.
    it.each([
        ['45', '8/11/0', 19, 1277],
        ['100:Hisui', '3/3/8', 9, 216],
        ['174', '13/5/11', 1, 10],
        ['227:Mega', '3/14/5', 43, 3608],
        ['292', '11/4/12', 1.5, 10],
        ['331', '0/6/11', 22, 666],
        ['438', '0/0/0', 41.5, 1065],
        ['495', '5/5/5', 1, 10],
        ['574', '13/7/1', 10, 245],
        ['660', '4/7/3', 7, 255],
        ['739', '7/12/6', 2, 55],
        ['812', '8/11/6', 47, 3421],
        ['905:Therian', '11/13/2', 43, 3331],
    ])(
        'gives species %s with %s at level %d CP %d',
        (key, ivs, level, expected) => {
            expect(
                calculateCp(findSpeciesByKey(key), parseIvs(ivs), level),
            ).toBe(expected)
        },
    )
})

describe('calculateIvPercent', () => {
    it.each([
        ['0/0/0', 0],
        ['0/14/14', 62],
        ['15/15/14', 98],
        ['15/15/15', 100],
    ])('rounds %s to %d', (ivs, expected) => {
        expect(calculateIvPercent(parseIvs(ivs))).toBe(expected)
    })
})

describe('calculateBattleStats', () => {
    it('scales attack and defense and rounds HP down', () => {
        expect(calculateBattleStats(MUDKIP, parseIvs('0/14/14'), 18)).toEqual({
            attack: expect.closeTo(71.4, 1),
            defense: expect.closeTo(60.6, 1),
            hp: 85,
        })
    })

    it('raises HP to the minimum of 10', () => {
        const shedinja = findSpeciesByKey('292')
        expect(calculateBattleStats(shedinja, parseIvs('0/0/0'), 20).hp).toBe(
            10,
        )
    })
})

describe('the level from CP', () => {
    it('is exact when the IVs are known', () => {
        expect(findLevelsForCp(MUDKIP, parseIvs('0/14/14'), 514)).toEqual([18])
    })

    it('is absent for a CP between two levels', () => {
        expect(findLevelsForCp(MUDKIP, parseIvs('0/14/14'), 515)).toEqual([])
    })

    it('is a range when the IVs are unknown', () => {
        const levels = findPossibleLevels(findSpeciesByKey('37:Alola'), 400)
        expect([levels[0], levels.at(-1)]).toEqual([16, 20.5])
    })
})
