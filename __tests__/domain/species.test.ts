import {
    ALL_SPECIES,
    findSpecies,
    findSpeciesByKey,
    getSpeciesName,
    listEvolutionLine,
} from '../../src/domain/species'

const listLineNames = key =>
    listEvolutionLine(findSpeciesByKey(key)).map(({ name }) => name)

describe('the species table', () => {
    it.each([
        ['149', 'Dragonite', 263, 198, 209],
        ['51:Alola', 'Alolan Dugtrio', 201, 142, 111],
        ['150', 'Mewtwo', 300, 182, 214],
        ['149:Mega', 'Mega Dragonite', 299, 255, 209],
        ['24', 'Arbok', 167, 153, 155],
        ['488', 'Cresselia', 152, 258, 260],
        ['888:Crowned', 'Zacian (Crowned)', 332, 240, 192],
        ['176', 'Togetic', 139, 181, 146],
        ['150:Mega-X', 'Mega Mewtwo X', 399, 215, 228],
        ['383:Primal', 'Primal Groudon', 353, 268, 218],
        ['809', 'Melmetal', 226, 190, 264],
        ['150:Armored', 'Armored Mewtwo', 182, 278, 214],
    ])(
        "has the game's stats for %s, %s",
        (key, name, baseAtk, baseDef, baseSta) => {
            expect(findSpeciesByKey(key)).toMatchObject({
                name,
                baseAtk,
                baseDef,
                baseSta,
            })
        },
    )

    it('gives every form its own name', () => {
        expect(new Set(ALL_SPECIES.map(({ name }) => name)).size).toBe(
            ALL_SPECIES.length,
        )
    })

    it('has only evolutions that exist and are not Mega forms', () => {
        const invalidKeys = ALL_SPECIES.flatMap(
            ({ evolutionKeys }) => evolutionKeys,
        ).filter(key => findSpeciesByKey(key)?.isRaidOnly !== false)
        expect(invalidKeys).toEqual([])
    })

    it('names an unknown species by its number', () => {
        expect(getSpeciesName(1234)).toBe('#1234')
    })

    it("does not give an unknown form the base form's stats", () => {
        expect(findSpecies(37, 'Lunar')).toBeUndefined()
    })
})

describe('listEvolutionLine', () => {
    it('lists every branch, earlier stages first', () => {
        expect(listLineNames('265')).toEqual([
            'Wurmple',
            'Silcoon',
            'Cascoon',
            'Beautifly',
            'Dustox',
        ])
    })

    it('keeps a regional form in its own line', () => {
        expect(listLineNames('37:Alola')).toEqual([
            'Alolan Vulpix',
            'Alolan Ninetales',
        ])
    })
})
