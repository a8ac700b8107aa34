import {
    ADDED_ROWS,
    EVOLUTION_OVERRIDES,
    EXCLUDED_ID_PATTERN,
    NAME_OVERRIDES,
    STAT_FACTORS,
    STAT_GENERATIONS,
    STAT_OVERRIDES,
} from './species/corrections'
import type { BaseStats, CreatureType, SpeciesRow } from '../src/types/species'
import { Dex, type Species } from '@pkmn/dex'
import { convertStats, getReductionFactor } from './species/convert-stats'
import { getSpeciesKey } from '../src/domain/species-key'
import { writeFileSync } from 'node:fs'

const OUTPUT_PATH = 'src/domain/data/species.json'

const isIncluded = (species: Species): boolean =>
    species.num > 0 && !EXCLUDED_ID_PATTERN.test(species.id)

const getBaseStats = ({ id, forme, baseStats }: Species): BaseStats => {
    const generation = STAT_GENERATIONS[id]
    const stats = generation
        ? Dex.forGen(generation).species.get(id).baseStats
        : baseStats
    const defaultFactor = /Mega|Primal/.test(forme)
        ? 1
        : getReductionFactor(stats)
    return (
        STAT_OVERRIDES[id] ??
        convertStats(stats, STAT_FACTORS[id] ?? defaultFactor)
    )
}

const isRegionalForm = ({ forme }: Species): boolean =>
    /Alola|Galar|Hisui/.test(forme)

/** Outside special events, only a regional form evolves into a regional form. */
const listEvolutions = (species: Species): Species[] =>
    (EVOLUTION_OVERRIDES[species.id] ?? species.evos ?? [])
        .map(name => Dex.species.get(name))
        .filter(
            evolution =>
                isIncluded(evolution) &&
                (isRegionalForm(species) || !isRegionalForm(evolution)),
        )

const buildRow = (species: Species): SpeciesRow => {
    const { baseAtk, baseDef, baseSta } = getBaseStats(species)
    return [
        species.num,
        NAME_OVERRIDES[species.id] ??
            species.baseSpecies.normalize().replace('’', "'"),
        species.forme,
        baseAtk,
        baseDef,
        baseSta,
        species.types.map(type => type.toLowerCase() as CreatureType),
        listEvolutions(species).map(evolution =>
            getSpeciesKey(evolution.num, evolution.forme),
        ),
    ]
}

const rows = [
    ...Dex.species.all().filter(isIncluded).map(buildRow),
    ...ADDED_ROWS,
].sort(
    (first, second) =>
        first[0] - second[0] || first[2].localeCompare(second[2], 'en'),
)
writeFileSync(
    OUTPUT_PATH,
    `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`,
)
console.log(`Wrote ${rows.length} rows to ${OUTPUT_PATH}.`)
