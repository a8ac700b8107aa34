import {
    chooseExactTime,
    chooseMinutes,
    createParser,
    formatTime,
} from '../../support/report-values'
import { ORIGIN } from '../../../test-data/factories'
import { findSpecies } from '../../../src/domain/species'

const parseSpawn = createParser('spawn', { species: findSpecies(443) })
const ivs = { ivAtk: '15', ivDef: '15', ivSta: '15' }

describe('the spawn form', () => {
    it('sends a species alone as a 15-minute estimate', () => {
        expect(parseSpawn().output).toEqual({
            type: 'spawn',
            ...ORIGIN,
            speciesId: 443,
            despawnAt: formatTime(15),
            isDespawnEstimated: true,
        })
    })

    it('lists the missing pin before the missing species', () => {
        const { errors } = parseSpawn({ coordinate: null, species: null })
        expect(Object.keys(errors).filter(name => errors[name])).toEqual([
            'coordinate',
            'species',
        ])
    })

    it('derives the CP from the level and IVs', () => {
        expect(parseSpawn({ ivs, level: '20' }).output.cp).toBe(635)
    })

    it('derives the level from the CP and IVs', () => {
        expect(parseSpawn({ ivs, cp: '635' }).output.level).toBe(20)
    })

    it('keeps IVs of zero', () => {
        expect(
            parseSpawn({ ivs: { ivAtk: '0', ivDef: '0', ivSta: '0' } }).output,
        ).toMatchObject({ ivAtk: 0, ivDef: 0, ivSta: 0 })
    })

    it('accepts a thousands separator and a decimal comma', () => {
        expect(parseSpawn({ cp: ' 1,234 ' }).output.cp).toBe(1234)
        expect(parseSpawn({ level: '20,5' }).output.level).toBe(20.5)
    })

    it.each([
        [{ ivs, level: '20', cp: '600' }, 'These IVs at level 20 give CP 635.'],
        [{ ivs, cp: '634' }, 'No level gives CP 634 with these IVs.'],
        [{ level: '20', cp: '636' }, 'Gible at level 20 has CP 498 to 635.'],
        [{ level: '20', cp: '633' }, 'No IVs give Gible at level 20 CP 633.'],
        [
            { cp: '3000' },
            expect.stringMatching(/^Gible has CP 12 to 1,2\d\d\.$/),
        ],
        [{ cp: '9' }, 'Use a whole CP from 10 to 9,999.'],
        [{ cp: '12.5' }, 'Use a whole CP from 10 to 9,999.'],
    ])('rejects the CP of %j', (changes, expected) => {
        expect(parseSpawn(changes).errors.cp).toEqual(expected)
    })

    it.each(['498', '635'])('accepts the extreme CP %s at level 20', cp => {
        expect(parseSpawn({ level: '20', cp }).errors).toBeUndefined()
    })

    it.each(['0', '50.5', '20.25', 'abc'])('rejects the level %s', level => {
        expect(parseSpawn({ level }).errors.level).toBeDefined()
    })

    it.each(['', '16', '-1', '1.5'])(
        'rejects the attack IV %j beside two valid IVs',
        ivAtk => {
            expect(
                parseSpawn({ ivs: { ...ivs, ivAtk } }).errors.ivs,
            ).toBeDefined()
        },
    )

    it.each([1, 60])('accepts a despawn in %d minutes', minutes => {
        expect(
            parseSpawn({ despawn: chooseExactTime(minutes) }).output.despawnAt,
        ).toBe(formatTime(minutes))
    })

    it.each([-1, 0.5, 60.5])('rejects a despawn in %d minutes', minutes => {
        expect(
            parseSpawn({ despawn: chooseExactTime(minutes) }).errors.despawn,
        ).toBeDefined()
    })

    it('counts the 60 minutes of an edit from the first report', () => {
        expect(
            parseSpawn({ despawn: chooseMinutes(52) }, 8).errors,
        ).toBeUndefined()
        expect(
            parseSpawn({ despawn: chooseMinutes(53) }, 8).errors.despawn,
        ).toMatch(/no later than/)
    })

    it('allows an edit in the last minute of a spawn', () => {
        expect(
            parseSpawn({ despawn: chooseExactTime(0.5) }, 4).errors,
        ).toBeUndefined()
    })
})
