import {
    PLACE,
    chooseExactTime,
    createParser,
    formatTime,
} from '../../support/report-values'

const parseInvasion = createParser('invasion')

describe('the invasion form', () => {
    it('proposes a grunt of unknown type for 30 minutes', () => {
        expect(parseInvasion().output).toEqual({
            type: 'invasion',
            placeId: PLACE.id,
            kind: 'grunt',
            endAt: formatTime(30),
        })
    })

    it.each([
        ['grunt', 'fire'],
        ['leader', 'Arlo'],
        ['boss', 'Giovanni'],
    ])('names a %s as %s', (invasionKind, expected) => {
        expect(
            parseInvasion({
                invasionKind,
                gruntType: 'fire',
                leaderName: 'Arlo',
            }).output.gruntType,
        ).toBe(expected)
    })

    it('ends in at most 24 hours', () => {
        expect(
            parseInvasion({ end: chooseExactTime(1440) }).errors,
        ).toBeUndefined()
        expect(
            parseInvasion({ end: chooseExactTime(1441) }).errors.end,
        ).toBeDefined()
    })

    it('requires a stop', () => {
        expect(parseInvasion({ place: null }).errors.place).toBeDefined()
    })
})
