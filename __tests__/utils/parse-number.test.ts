import { parseDecimal, parseInteger } from '../../src/utils/parse-number'

describe('parseInteger', () => {
    it.each([' 1,234 ', '1.234', '1 234', '1\u202f234', '1234'])(
        'parses %j',
        text => {
            expect(parseInteger(text)).toBe(1234)
        },
    )

    it.each(['12,34', '-1', '1e3', '0x10'])('returns NaN for %j', text => {
        expect(parseInteger(text)).toBeNaN()
    })

    it('returns undefined for blank text', () => {
        expect(parseInteger(' ')).toBeUndefined()
    })
})

describe('parseDecimal', () => {
    it.each(['20.5', ' 20,5'])('parses %j', text => {
        expect(parseDecimal(text)).toBe(20.5)
    })

    it('returns NaN for two separators', () => {
        expect(parseDecimal('2.0.5')).toBeNaN()
    })
})
