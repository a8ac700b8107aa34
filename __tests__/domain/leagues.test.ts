import { SWAMPERT, parseIvs } from '../../test-data/stats'
import { calculateLeagueRank, findBestRank } from '../../src/domain/leagues'

describe('calculateLeagueRank', () => {
    it.each([
        [undefined, false],
        [18.5, false],
        [19, false],
        [19.5, true],
    ])(
        'at level %s, with a top level of 19, sets isOverCap to %s',
        (currentLevel, isOverCap) => {
            expect(
                calculateLeagueRank(
                    SWAMPERT,
                    parseIvs('0/14/14'),
                    'great1500',
                    currentLevel,
                ),
            ).toMatchObject({ level: 19, isOverCap })
        },
    )
})

describe('findBestRank', () => {
    it('skips a better rank that is over the cap', () => {
        const ranks = [
            { rank: 1, isOverCap: true },
            { rank: 90, isOverCap: false },
            { rank: 40, isOverCap: false },
        ]

        expect(findBestRank(ranks)).toBe(ranks[2])
    })

    it('returns the earliest of equal ranks', () => {
        const ranks = [
            { rank: 7, isOverCap: false },
            { rank: 7, isOverCap: false },
        ]

        expect(findBestRank(ranks)).toBe(ranks[0])
    })
})
