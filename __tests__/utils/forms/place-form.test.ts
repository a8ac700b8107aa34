import { ORIGIN, START_TIME } from '../../../test-data/factories'
import {
    getPlaceFormDefaults,
    parsePlaceForm,
} from '../../../src/utils/forms/place-form'

const parseValues = values =>
    parsePlaceForm(
        { ...getPlaceFormDefaults(ORIGIN), name: 'Old Mill', ...values },
        START_TIME,
    )

describe('parsePlaceForm', () => {
    it.each([
        '  Old Mill ',
        'Old\r\nMill\n',
        '\ufeffOld\t\u00a0Mill',
        'Old\u0000Mill',
    ])('cleans the name %j', name => {
        expect(parseValues({ name }).output.name).toBe('Old Mill')
    })

    it.each(['', ' \n ', 'x'.repeat(121)])('rejects the name %j', name => {
        expect(parseValues({ name }).errors.name).toBeDefined()
    })

    it('counts the length of a name in code points, as the server does', () => {
        expect(parseValues({ name: '🌳'.repeat(120) }).errors).toBeUndefined()
    })

    it('requires a pin', () => {
        expect(
            parseValues({ coordinate: null }).errors.coordinate,
        ).toBeDefined()
    })

    it('omits eventEnds for a kind other than stop', () => {
        expect(
            parseValues({ kind: 'gym', eventEnds: START_TIME }).output,
        ).toEqual({ ...ORIGIN, kind: 'gym', name: 'Old Mill' })
    })
})
