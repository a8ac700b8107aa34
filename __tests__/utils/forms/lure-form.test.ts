import {
    PLACE,
    chooseExactTime,
    createParser,
    formatTime,
} from '../../support/report-values'

const parseLure = createParser('lure')

describe('the lure form', () => {
    it('proposes 30 minutes', () => {
        expect(parseLure({ lureKind: 'mossy' }).output).toEqual({
            type: 'lure',
            placeId: PLACE.id,
            kind: 'mossy',
            endAt: formatTime(30),
        })
    })

    it('ends in at most 6 hours', () => {
        expect(parseLure({ end: chooseExactTime(360) }).errors).toBeUndefined()
        expect(
            parseLure({ end: chooseExactTime(361) }).errors.end,
        ).toBeDefined()
    })
})
