import { ALL_SPECIES } from './species'
import type { Species } from '../types/species'
import { normalizeText } from './normalize-text'

/** Shorter queries are within one edit of too many names. */
const MIN_FUZZY_QUERY_LENGTH = 4

interface IndexEntry {
    species: Species
    compactName: string
}

/** Lower-case words without accents or punctuation: "Mr. Mime" gives ["mr", "mime"]. */
const splitWords = (text: string): string[] =>
    normalizeText(text)
        .replace('♀', ' female')
        .replace('♂', ' male')
        .replace(/['’]/g, '')
        .split(/[^\p{L}\d]+/u)
        .filter(Boolean)

/** Matches word with one letter replaced, removed, inserted or swapped with the next. */
const buildFuzzyPattern = (word: string): RegExp =>
    new RegExp(
        word
            .split('')
            .flatMap((letter, index) => {
                const prefix = word.slice(0, index)
                return [
                    `${prefix}.?${word.slice(index + 1)}`,
                    `${prefix}.${word.slice(index)}`,
                    prefix +
                        word.charAt(index + 1) +
                        letter +
                        word.slice(index + 2),
                ]
            })
            .join('|'),
    )

let searchIndex: IndexEntry[] | undefined

const findMatches = (words: string[]): IndexEntry[] => {
    searchIndex ??= ALL_SPECIES.map(species => ({
        species,
        compactName: splitWords(species.name).join(''),
    }))
    const compactQuery = words.join('')
    if (/^\d+$/.test(compactQuery))
        return searchIndex.filter(
            ({ species }) => species.id === Number(compactQuery),
        )

    const matches = searchIndex.filter(({ compactName }) =>
        words.every(word => compactName.includes(word)),
    )
    if (matches.length > 0 || compactQuery.length < MIN_FUZZY_QUERY_LENGTH)
        return matches
    const pattern = buildFuzzyPattern(compactQuery)
    return searchIndex.filter(({ compactName }) => pattern.test(compactName))
}

/**
 * Matches a dex number, or every word of query in any order, or else query with one typing error.
 * The order is the exact name, recentKeys, names that start with query, then dex number.
 */
export const searchSpecies = (
    query: string,
    recentKeys: string[] = [],
): Species[] => {
    const words = splitWords(query)
    const compactQuery = words.join('')
    const matches = findMatches(words)
    const recentMatches = matches.filter(({ species }) =>
        recentKeys.includes(species.key),
    )
    const orderedMatches = new Set([
        ...matches.filter(({ compactName }) => compactName === compactQuery),
        ...recentKeys.flatMap(key =>
            recentMatches.filter(({ species }) => species.key === key),
        ),
        ...matches.filter(({ compactName }) =>
            compactName.startsWith(compactQuery),
        ),
        ...matches,
    ])
    return [...orderedMatches].map(({ species }) => species)
}
