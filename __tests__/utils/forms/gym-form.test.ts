import { createParser } from '../../support/report-values'
import { findSpecies } from '../../../src/domain/species'

const snorlax = findSpecies(143)
const parseGym = createParser('gym', {
    team: 'red',
    openSlots: 4,
    defenders: [
        { species: snorlax, cp: '3,225' },
        { species: findSpecies(37, 'Alola'), cp: '' },
    ],
})

describe('the gym form', () => {
    it('sends the defenders with their forms and optional CP', () => {
        expect(parseGym().output.defenders).toEqual([
            { speciesId: 143, cp: 3225 },
            { speciesId: 37, form: 'Alola' },
        ])
    })

    it('rejects more than six defenders and open slots', () => {
        expect(parseGym({ openSlots: 5 }).errors.openSlots).toBe(
            'A gym has 6 slots. With 2 defenders, at most 4 can be open.',
        )
    })

    it('accepts a full gym', () => {
        expect(parseGym({ openSlots: 0 }).output.openSlots).toBe(0)
    })

    it('sends a gym without a team as empty', () => {
        expect(parseGym({ team: 'none' }).output).toMatchObject({
            openSlots: 6,
            defenders: [],
        })
    })

    it("rejects a defender's invalid CP", () => {
        expect(
            parseGym({ defenders: [{ species: snorlax, cp: '5' }] }).errors
                .defenders,
        ).toBeDefined()
    })

    it.each(['place', 'team', 'openSlots'])('requires %s', name => {
        expect(parseGym({ [name]: null }).errors[name]).toBeDefined()
    })
})
