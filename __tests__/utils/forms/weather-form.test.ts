import { ORIGIN } from '../../../test-data/factories'
import { createParser } from '../../support/report-values'

const parseWeather = createParser('weather', { condition: 'fog' })

describe('the weather form', () => {
    it('sends the condition at the pin', () => {
        expect(parseWeather().output).toEqual({
            type: 'weather',
            ...ORIGIN,
            condition: 'fog',
        })
    })

    it.each(['coordinate', 'condition'])('requires %s', name => {
        expect(parseWeather({ [name]: null }).errors[name]).toBeDefined()
    })
})
