import { DEFAULT_FILTERS } from '../../../src/domain/filters'
import { buildLiveSpawn } from '../../../test-data/stats'
import { selectSpawnHighlighter } from '../../../src/store/selectors/spawn-selectors'

const MUDKIP_FIELDS = { speciesId: 258, ivs: '0/14/14', level: 18 }

const getHighlights = (spawnFields, filterChanges) =>
    selectSpawnHighlighter({
        feed: { reports: [] },
        filters: { ...DEFAULT_FILTERS, ...filterChanges },
    })(buildLiveSpawn(spawnFields))

describe('spawn highlights', () => {
    it('name the evolution that has the best rank', () => {
        expect(getHighlights(MUDKIP_FIELDS).bestRank).toEqual({
            rank: 1,
            evolutionName: 'Swampert',
        })
    })

    it('skip a rank that is over the cap', () => {
        expect(getHighlights({ ...MUDKIP_FIELDS, level: 20 }).bestRank).toEqual(
            { rank: 11, evolutionName: 'Marshtomp' },
        )
    })

    it("follow the filter's league", () => {
        expect(
            getHighlights(MUDKIP_FIELDS, { league: 'ultra2500' }).bestRank.rank,
        ).toBe(26)
    })

    it('show a rank beyond 100 only if it passes the league filter', () => {
        const azumarill = { ivs: '15/0/0' }
        expect(getHighlights(azumarill).bestRank).toBeUndefined()
        expect(
            getHighlights(azumarill, { league: 'great1500', maxRank: 4096 })
                .bestRank,
        ).toEqual({ rank: 4095 })
    })

    it('mark a spawn as perfect when only 15/15/15 matches its CP and level', () => {
        expect(getHighlights({ cp: 907, level: 20 }).isPerfect).toBe(true)
        expect(getHighlights({ cp: 900, level: 20 }).isPerfect).toBe(false)
    })
})
