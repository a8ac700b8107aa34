import type { Species, SpeciesRow } from '../types/species'
import { getSpeciesKey } from './species-key'
import speciesRows from './data/species.json'

const FORM_PREFIXES: Record<string, string> = {
    Alola: 'Alolan',
    Galar: 'Galarian',
    Hisui: 'Hisuian',
    Paldea: 'Paldean',
    Mega: 'Mega',
    Primal: 'Primal',
    Armored: 'Armored',
}
const FORM_WORDS: Record<string, string> = { F: 'Female', M: 'Male' }

/** Examples: "Alolan Vulpix", "Mega Charizard X", "Paldean Tauros (Blaze)", "Rotom (Wash)". */
const formatName = (baseName: string, form: string): string => {
    const words = form ? form.split('-') : []
    const prefixes = words.flatMap(word => FORM_PREFIXES[word] ?? [])
    const suffix = words
        .filter(word => !FORM_PREFIXES[word])
        .map(word => FORM_WORDS[word] ?? word)
        .join(' ')
    return [...prefixes, baseName, suffix.length > 1 ? `(${suffix})` : suffix]
        .filter(Boolean)
        .join(' ')
}

/** Sorted by dex number, with each base form first. */
export const ALL_SPECIES: Species[] = (speciesRows as SpeciesRow[]).map(
    ([
        id,
        baseName,
        form,
        baseAtk,
        baseDef,
        baseSta,
        types,
        evolutionKeys,
    ]) => ({
        id,
        key: getSpeciesKey(id, form),
        name: form ? formatName(baseName, form) : baseName,
        form: form || undefined,
        baseAtk,
        baseDef,
        baseSta,
        types,
        evolutionKeys,
        isRaidOnly: form.includes('Mega') || form === 'Primal',
    }),
)

const SPECIES_BY_KEY = new Map(
    ALL_SPECIES.map(species => [species.key, species]),
)

export const findSpeciesByKey = (key: string): Species | undefined =>
    SPECIES_BY_KEY.get(key)

/** Returns undefined for a species or form that the bundled table lacks. */
export const findSpecies = (
    speciesId: number,
    form?: string,
): Species | undefined => findSpeciesByKey(getSpeciesKey(speciesId, form))

export const getSpeciesName = (speciesId: number, form?: string): string =>
    (findSpecies(speciesId, form) ?? findSpecies(speciesId))?.name ??
    `#${speciesId}`

/** Returns species, then everything that it can evolve into, earlier stages first. */
export const listEvolutionLine = (species: Species): Species[] => {
    const line = new Set([species])
    // Iterating a Set also visits the members that are added during the iteration.
    line.forEach(({ evolutionKeys }) =>
        evolutionKeys
            .flatMap(key => findSpeciesByKey(key) ?? [])
            .forEach(evolution => line.add(evolution)),
    )
    return [...line]
}

export const hasOtherWildForms = ({ id, key }: Species): boolean =>
    ALL_SPECIES.some(
        other => other.id === id && other.key !== key && !other.isRaidOnly,
    )
