import {
    PLACE,
    chooseExactTime,
    chooseMinutes,
    createParser,
    formatTime,
} from '../../support/report-values'
import { findSpecies } from '../../../src/domain/species'

const parseRaid = createParser('raid', { raidStart: chooseMinutes(5) })

describe('the raid form', () => {
    it('sends "hatches in" as the start', () => {
        expect(parseRaid().output).toEqual({
            type: 'raid',
            placeId: PLACE.id,
            tier: '5',
            startAt: formatTime(5),
        })
    })

    it.each([
        ['5', -35],
        ['gmax', -10],
    ])(
        'derives the start of tier %s from "ends in"',
        (tier, expectedMinutes) => {
            expect(
                parseRaid({
                    tier,
                    raidPhase: 'active',
                    raidEnd: chooseMinutes(10),
                }).output.startAt,
            ).toBe(formatTime(expectedMinutes))
        },
    )

    it('sends the form of the boss', () => {
        expect(
            parseRaid({ boss: findSpecies(6, 'Mega-X') }).output,
        ).toMatchObject({ bossSpeciesId: 6, bossForm: 'Mega-X' })
    })

    it.each([
        ['place', { place: null }],
        ['raidStart', { raidStart: null }],
        ['raidEnd', { raidPhase: 'active' }],
    ])('requires %s', (name, changes) => {
        expect(parseRaid(changes).errors[name]).toBeDefined()
    })

    it.each([61, -45])('rejects a start in %d minutes', minutes => {
        expect(
            parseRaid({ raidStart: chooseExactTime(minutes) }).errors.raidStart,
        ).toBeDefined()
    })

    it('accepts an egg that hatched while the form was open', () => {
        expect(
            parseRaid({ raidStart: chooseExactTime(-2) }).output.startAt,
        ).toBe(formatTime(-2))
    })

    it.each([21, 0])(
        'rejects a max battle that ends in %d minutes',
        minutes => {
            expect(
                parseRaid({
                    tier: 'max',
                    raidPhase: 'active',
                    raidEnd: chooseExactTime(minutes),
                }).errors.raidEnd,
            ).toBeDefined()
        },
    )

    it('counts the 60 minutes of an edit from the first report', () => {
        expect(
            parseRaid({ raidStart: chooseMinutes(60) }, 5).errors.raidStart,
        ).toBeDefined()
    })
})
