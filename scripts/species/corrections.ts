import type { BaseStats, SpeciesRow } from '../../src/types/species'

/** All keys in this file are @pkmn/dex ids. */

/** Species for which the game uses the stats of an earlier generation. */
export const STAT_GENERATIONS: Record<string, 6 | 8> = {
    arbok: 6,
    dugtrio: 6,
    farfetchd: 6,
    dodrio: 6,
    electrode: 6,
    exeggutor: 6,
    noctowl: 6,
    ariados: 6,
    qwilfish: 6,
    magcargo: 6,
    corsola: 6,
    cresselia: 8,
    zacian: 8,
    zaciancrowned: 8,
    zamazenta: 8,
    zamazentacrowned: 8,
}

export const STAT_FACTORS: Record<string, number> = {
    mewtwomegax: 0.97,
    mewtwomegay: 0.97,
    kyogreprimal: 0.97,
    groudonprimal: 0.97,
    rayquazamega: 0.97,
}

/** Species whose stats in the game do not follow the conversion. */
export const STAT_OVERRIDES: Record<string, BaseStats> = {
    togetic: { baseAtk: 139, baseDef: 181, baseSta: 146 },
    mantine: { baseAtk: 148, baseDef: 226, baseSta: 163 },
    skarmory: { baseAtk: 148, baseDef: 226, baseSta: 163 },
    miltank: { baseAtk: 157, baseDef: 193, baseSta: 216 },
    shedinja: { baseAtk: 153, baseDef: 73, baseSta: 1 },
    melmetal: { baseAtk: 226, baseDef: 190, baseSta: 264 },
    gimmighoul: { baseAtk: 140, baseDef: 76, baseSta: 128 },
}

export const NAME_OVERRIDES: Record<string, string> = {
    nidoranf: 'Nidoran♀',
    nidoranm: 'Nidoran♂',
}

export const EVOLUTION_OVERRIDES: Record<string, string[]> = {
    basculin: ['basculegion', 'basculegionf'],
    burmy: ['wormadam', 'mothim'],
    burmysandy: ['wormadamsandy', 'mothim'],
    burmytrash: ['wormadamtrash', 'mothim'],
    cherubi: ['cherrim', 'cherrimsunshine'],
    meltan: ['melmetal'],
    nincada: ['ninjask'],
    rockruff: ['lycanroc', 'lycanrocdusk', 'lycanrocmidnight'],
}

export const ADDED_ROWS: SpeciesRow[] = [
    [150, 'Mewtwo', 'Armored', 182, 278, 214, ['psychic'], []],
]

/** Costumes, forms that differ only in appearance, and forms that the game does not have. */
export const EXCLUDED_ID_PATTERN =
    /gmax$|totem|tera$|^(pikachu|pichu|eevee|basculin|vivillon|xerneas|rockruff|magearna|sinistea|polteageist|zarude|squawkabilly|dudunsparce|gimmighoul|poltchageist|sinistcha|shellos|gastrodon|deerling|alcremie|terapagos)\w|^greninja(bond|ash)|^floetteeternal|^minior(?!meteor)\w/
