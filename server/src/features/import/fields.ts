import type { PlaceKind } from '../../rules/types.ts'

export const FIELDS = ['name', 'lat', 'lon', 'kind'] as const

export type Field = (typeof FIELDS)[number]

export interface SkippedRow {
    /** Where the row is in its file, such as "line 12" or "feature 3". */
    location: string
    reason: string
}

/** A row with unvalidated values, or one that its reader has already rejected. */
export type SourceRow =
    SkippedRow | { location: string; values: Partial<Record<Field, unknown>> }

/** Normalized column and property names, in order of precedence. */
export const FIELD_ALIASES: Record<Field, string[]> = {
    name: ['name', 'title', 'placename', 'poiname', 'portalname', 'gymname'],
    lat: ['lat', 'latitude'],
    lon: ['lon', 'lng', 'long', 'longitude'],
    kind: ['pogotype', 'kind', 'type', 'poitype', 'placetype'],
}

const KIND_BY_ALIAS = new Map<string, PlaceKind>([
    ['gym', 'gym'],
    ['exgym', 'gym'],
    ['stop', 'stop'],
    ['pokestop', 'stop'],
    ['portal', 'portal'],
    ['notpogo', 'portal'],
    ['powerspot', 'powerSpot'],
])

/** Removes case, accents, spaces and punctuation: "Poké Stop" becomes "pokestop". */
export const normalizeLabel = (label: string): string =>
    label
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '')

/** Accepts the singular and the plural of each alias. */
export const findKind = (label: string): PlaceKind | undefined =>
    KIND_BY_ALIAS.get(normalizeLabel(label).replace(/s$/, ''))

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i

/** Returns NaN for other text. No coordinate reaches 1,000, so a comma is always a decimal separator. */
export const parseDecimal = (text: string): number => {
    const decimal = text.normalize('NFKC').trim().replace('−', '-')
    return DECIMAL_PATTERN.test(decimal)
        ? Number(decimal.replace(',', '.'))
        : NaN
}
