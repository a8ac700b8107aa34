import * as pvpRank from '../../src/domain/pvp-rank'
import { ALL_IVS, buildLiveSpawn, parseIvs } from '../../test-data/stats'
import { DEFAULT_FILTERS, applyFilters } from '../../src/domain/filters'
import {
    gymStateFactory,
    invasionFactory,
    lureFactory,
    placeFactory,
    questFactory,
    raidFactory,
    toLiveReport,
    weatherFactory,
} from '../../test-data/factories'
import { findSpeciesByKey } from '../../src/domain/species'

const GREAT_LEAGUE = { league: 'great1500', maxRank: 100 }

const filterFeed = (feed, changes) =>
    applyFilters({ places: [], ...feed }, { ...DEFAULT_FILTERS, ...changes })

const matchesFilters = (spawnFields, changes) =>
    filterFeed({ reports: [buildLiveSpawn(spawnFields)] }, changes)
        .resultCount === 1

afterEach(() => jest.restoreAllMocks())

describe('the species filter', () => {
    it.each([
        ['37', undefined, true],
        ['37', 'Alola', true],
        ['37:Alola', 'Alola', true],
        ['37:Alola', undefined, false],
        ['38', undefined, false],
    ])(
        'with key %s and a Vulpix of form %s gives %s',
        (key, form, expected) => {
            expect(
                matchesFilters({ speciesId: 37, form }, { speciesKeys: [key] }),
            ).toBe(expected)
        },
    )
})

describe('the IV and level filters', () => {
    it('compare the rounded percentage', () => {
        expect(matchesFilters({ ivs: '15/15/14' }, { minIv: 98 })).toBe(true)
        expect(matchesFilters({ ivs: '15/15/14' }, { minIv: 100 })).toBe(false)
    })

    it('use the level that CP and IVs give', () => {
        const spawn = { ivs: '15/15/15', cp: 907 }
        expect(matchesFilters(spawn, { minLevel: 20 })).toBe(true)
        expect(matchesFilters(spawn, { minLevel: 21 })).toBe(false)
    })

    it('use the lowest level that CP alone allows', () => {
        const spawn = { speciesId: 37, form: 'Alola', cp: 400 }
        expect(matchesFilters(spawn, { minLevel: 16 })).toBe(true)
        expect(matchesFilters(spawn, { minLevel: 17 })).toBe(false)
    })

    it('pass unknown IVs only if every matching combination passes', () => {
        const spawn = { speciesId: 443, cp: 620, level: 20 }
        expect(matchesFilters(spawn, { minIv: 82 })).toBe(true)
        expect(matchesFilters(spawn, { minIv: 84 })).toBe(false)
    })

    it.each([
        { minIv: 2 },
        { minLevel: 2 },
        { ...GREAT_LEAGUE, maxRank: 4096 },
    ])('hide a spawn without stats under %j', changes => {
        expect(matchesFilters({}, changes)).toBe(false)
    })

    it('combine with AND', () => {
        expect(
            matchesFilters(
                { ivs: '15/15/15', level: 10 },
                { minIv: 100, minLevel: 20 },
            ),
        ).toBe(false)
    })

    it('apply to the reported stats of an unknown species', () => {
        expect(
            matchesFilters(
                { speciesId: 1234, ivs: '15/15/15', level: 30 },
                { minIv: 100, minLevel: 30 },
            ),
        ).toBe(true)
    })
})

describe('the league filter', () => {
    const mudkip = { speciesId: 258, ivs: '0/14/14' }
    const topRankOnly = { ...GREAT_LEAGUE, maxRank: 1 }

    it('separates Azumarill 0/15/15 from 15/0/0', () => {
        expect(matchesFilters({ ivs: '0/15/15' }, GREAT_LEAGUE)).toBe(true)
        expect(matchesFilters({ ivs: '15/0/0' }, GREAT_LEAGUE)).toBe(false)
    })

    it('counts evolutions unless they are switched off', () => {
        expect(matchesFilters(mudkip, GREAT_LEAGUE)).toBe(true)
        expect(
            matchesFilters(mudkip, {
                ...GREAT_LEAGUE,
                includesEvolutions: false,
            }),
        ).toBe(false)
    })

    it.each([
        [19, true],
        [20, false],
        [undefined, true],
    ])(
        'with a top level of 19 and a spawn of level %s gives %s',
        (level, expected) => {
            expect(matchesFilters({ ...mudkip, level }, topRankOnly)).toBe(
                expected,
            )
        },
    )

    it('uses the worst of the matching combinations', () => {
        const spawn = { speciesId: 443, cp: 620, level: 20 }
        const gible = findSpeciesByKey('443')
        const worstRank = Math.max(
            ...['13/13/15', '12/15/14', '15/12/12', '14/14/11', '15/15/7'].map(
                ivs =>
                    pvpRank.calculatePvpRank(gible, parseIvs(ivs), Infinity)
                        .rank,
            ),
        )
        const changes = { league: 'master', includesEvolutions: false }

        expect(matchesFilters(spawn, { ...changes, maxRank: worstRank })).toBe(
            true,
        )
        expect(
            matchesFilters(spawn, { ...changes, maxRank: worstRank - 1 }),
        ).toBe(false)
    })

    it('hides an unknown species', () => {
        expect(
            matchesFilters({ speciesId: 1234, ivs: '0/15/15' }, GREAT_LEAGUE),
        ).toBe(false)
    })

    it('computes no rank while it is off', () => {
        const rankSpy = jest.spyOn(pvpRank, 'calculatePvpRank')

        matchesFilters(mudkip, { minIv: 50 })

        expect(rankSpy).not.toHaveBeenCalled()
    })

    it('recomputes no rank when maxRank changes over 3,000 spawns of 150 species', () => {
        const reports = ALL_IVS.slice(0, 3000).map((ivs, index) =>
            buildLiveSpawn({ speciesId: 1 + (index % 150), ...ivs }),
        )
        const rankSpy = jest.spyOn(pvpRank, 'calculatePvpRank')
        filterFeed({ reports }, GREAT_LEAGUE)
        expect(rankSpy).toHaveBeenCalled()
        rankSpy.mockClear()

        const resultCounts = [10, 1000, 4096].map(
            maxRank =>
                filterFeed({ reports }, { ...GREAT_LEAGUE, maxRank })
                    .resultCount,
        )

        expect(rankSpy).not.toHaveBeenCalled()
        expect(new Set(resultCounts).size).toBe(3)
    })
})

describe('a feed with every kind of object', () => {
    const places = ['stop', 'gym', 'portal', 'powerSpot'].map(kind =>
        placeFactory.build({ id: kind, kind }),
    )
    const reports = [
        buildLiveSpawn({ id: 'spawn' }),
        raidFactory.build({ id: 'raid', placeId: 'gym', tier: '5' }),
        raidFactory.build({
            id: 'maxBattle',
            placeId: 'powerSpot',
            tier: 'gmax',
        }),
        questFactory.build({
            id: 'quest',
            placeId: 'stop',
            rewardType: 'item',
        }),
        invasionFactory.build({
            id: 'invasion',
            placeId: 'stop',
            kind: 'grunt',
        }),
        lureFactory.build({ id: 'lure', placeId: 'stop' }),
        gymStateFactory.build({ id: 'gymState', placeId: 'gym' }),
        weatherFactory.build({ id: 'weather' }),
    ].map(toLiveReport)

    const listHiddenIds = changes => {
        const result = filterFeed({ places, reports }, changes)
        const visibleObjects = [...result.reports, ...result.places]
        return [...reports, ...places]
            .filter(object => !visibleObjects.includes(object))
            .map(({ id }) => id)
    }

    it.each([
        [{}, []],
        [{ speciesKeys: ['1'] }, ['spawn']],
        [{ raidTiers: ['5', 'mega'] }, ['maxBattle']],
        [{ maxOnly: true }, ['raid']],
        [{ rewardTypes: ['item'] }, []],
        [{ rewardTypes: ['dust'] }, ['quest']],
        [{ invasionKinds: ['grunt'] }, []],
        [{ invasionKinds: ['leader'] }, ['invasion']],
        [{ hiddenKinds: ['lure', 'portal'] }, ['lure', 'portal']],
    ])('under %j hides %j', (changes, expected) => {
        expect(listHiddenIds(changes)).toEqual(expected)
    })

    it('keeps a switched-off place, and its gym state, while a matching report is at it', () => {
        expect(listHiddenIds({ hiddenKinds: ['gym', 'stop'] })).toEqual([])
    })

    it('hides a gym state with its gym', () => {
        expect(listHiddenIds({ hiddenKinds: ['gym'], maxOnly: true })).toEqual([
            'raid',
            'gymState',
            'gym',
        ])
    })

    it('leaves weather and gym states out of both counts', () => {
        expect(
            filterFeed({ places, reports }, { hiddenKinds: ['gym', 'raid'] }),
        ).toMatchObject({ resultCount: 4, hiddenCount: 3 })
    })
})
