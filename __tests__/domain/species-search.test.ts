import { searchSpecies } from '../../src/domain/species-search'

const searchNames = (query, recentKeys) =>
    searchSpecies(query, recentKeys).map(({ name }) => name)

describe('searchSpecies', () => {
    it.each([
        ['farfetchd', "Farfetch'd"],
        ['Farfetch’d', "Farfetch'd"],
        ['flabebe', 'Flabébé'],
        ['FLABÉBÉ', 'Flabébé'],
        ['mr mime', 'Mr. Mime'],
        ['hooh', 'Ho-Oh'],
        ['alolan vulpix', 'Alolan Vulpix'],
        ['vulpix alola', 'Alolan Vulpix'],
        ['nidoran m', 'Nidoran♂'],
        ['porygon2', 'Porygon2'],
        ['149', 'Dragonite'],
        ['#0149', 'Dragonite'],
    ])('finds "%s" as %s', (query, expected) => {
        expect(searchNames(query)[0]).toBe(expected)
    })

    it.each(['charzard', 'charrizard', 'charisard', 'chraizard'])(
        'tolerates the typing error in "%s"',
        query => {
            expect(searchNames(query)[0]).toBe('Charizard')
        },
    )

    it('adds no approximate match to a correct query', () => {
        expect(searchNames('gible')).toEqual(['Gible'])
    })

    it('puts the exact name before a recent species', () => {
        expect(searchNames('mew', ['150']).slice(0, 2)).toEqual([
            'Mew',
            'Mewtwo',
        ])
    })

    it('lists recent species first, in their order', () => {
        expect(searchNames('', ['443', '25']).slice(0, 3)).toEqual([
            'Gible',
            'Pikachu',
            'Bulbasaur',
        ])
    })

    it.each(['qqqqq', '99999', 'ピカチュウ', '(qq[q*q'])(
        'finds nothing for "%s"',
        query => {
            expect(searchNames(query)).toEqual([])
        },
    )
})
