import {
    convertStats,
    getReductionFactor,
} from '../../../scripts/species/convert-stats'

const convertWithReduction = stats =>
    convertStats(stats, getReductionFactor(stats))

describe('the conversion of main-series stats', () => {
    it("gives Dragonite's stats in the game", () => {
        expect(
            convertWithReduction({
                hp: 91,
                atk: 134,
                def: 95,
                spa: 100,
                spd: 100,
                spe: 80,
            }),
        ).toEqual({ baseAtk: 263, baseDef: 198, baseSta: 209 })
    })

    it('reduces Mewtwo, whose CP would exceed 4000', () => {
        expect(
            convertWithReduction({
                hp: 106,
                atk: 110,
                def: 90,
                spa: 154,
                spd: 90,
                spe: 130,
            }),
        ).toEqual({ baseAtk: 300, baseDef: 182, baseSta: 214 })
    })
})
