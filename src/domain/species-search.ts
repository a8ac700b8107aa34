import { ALL_SPECIES } from './species'
import type { Species } from '../types/species'

/** Lower-case words without accents or punctuation: "Mr. Mime" gives ["mr", "mime"]. */
const splitWords = (text: string): string[] =>
    text
        .normalize('NFD')
        .toLowerCase()
        .replace('♀', ' female')
        .replace('♂', ' male')
        .replace(/[\u0300-\u036f'’]/g, '')
        .split(/[^a-z0-9]+/)
        .filter(Boolean)

let searchIndex: { species: Species; compactName: string }[] | undefined

/** Matches a dex number, or every word of query in any order. Names that start with query come first. */
export const searchSpecies = (query: string): Species[] => {
    const words = splitWords(query)
    const compactQuery = words.join('')
    if (/^\d+$/.test(compactQuery)) {
        return ALL_SPECIES.filter(
            species => species.id === Number(compactQuery),
        )
    }
    searchIndex ??= ALL_SPECIES.map(species => ({
        species,
        compactName: splitWords(species.name).join(''),
    }))
    const matches = searchIndex.filter(({ compactName }) =>
        words.every(word => compactName.includes(word)),
    )
    return [
        ...matches.filter(({ compactName }) =>
            compactName.startsWith(compactQuery),
        ),
        ...matches.filter(
            ({ compactName }) => !compactName.startsWith(compactQuery),
        ),
    ].map(({ species }) => species)
}
