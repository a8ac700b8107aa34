export const CREATURE_TYPES = [
    'normal',
    'fire',
    'water',
    'electric',
    'grass',
    'ice',
    'fighting',
    'poison',
    'ground',
    'flying',
    'psychic',
    'bug',
    'rock',
    'ghost',
    'dragon',
    'dark',
    'steel',
    'fairy',
] as const

export type CreatureType = (typeof CREATURE_TYPES)[number]

export interface BaseStats {
    baseAtk: number
    baseDef: number
    baseSta: number
}

export interface Ivs {
    ivAtk: number
    ivDef: number
    ivSta: number
}

export interface Species extends BaseStats {
    /** The dex number, shared by all forms. */
    id: number
    /** Identifies the species and form; see getSpeciesKey. */
    key: string
    /** The display name including the form, such as "Alolan Vulpix". */
    name: string
    form?: string
    types: CreatureType[]
    evolutionKeys: string[]
    /** Mega and Primal forms occur only as raid bosses. */
    isRaidOnly: boolean
}

/** A row of the generated species table. form is empty for the base form. */
export type SpeciesRow = [
    id: number,
    name: string,
    form: string,
    baseAtk: number,
    baseDef: number,
    baseSta: number,
    types: CreatureType[],
    evolutionKeys: string[],
]
