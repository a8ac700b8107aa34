import { placeFactory } from '../../test-data/factories'
import { searchPlaces } from '../../src/domain/place-search'

describe('searchPlaces', () => {
    const places = ['St. Brigid’s Well', 'Café Müller', '東京タワー'].map(
        name => placeFactory.build({ name }),
    )

    it.each([
        ["st brigid's", ['St. Brigid’s Well']],
        ['  MULLER  cafe ', ['Café Müller']],
        ['タワー', ['東京タワー']],
        ['well cafe', []],
    ])('matches %j', (query, expectedNames) => {
        expect(searchPlaces(places, query).map(place => place.name)).toEqual(
            expectedNames,
        )
    })

    it('returns every place for a blank query', () => {
        expect(searchPlaces(places, ' ')).toEqual(places)
    })
})
