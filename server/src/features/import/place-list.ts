import {
    PLACE_KINDS,
    type PlaceInput,
    type PlaceKind,
} from '../../rules/types.ts'
import {
    type SkippedRow,
    type SourceRow,
    findKind,
    parseDecimal,
} from './fields.ts'
import { readFile, stat } from 'node:fs/promises'
import { MAX_PLACE_NAME_LENGTH } from '../../rules/limits.ts'
import { isSingleLine } from '../../plugins/validation.ts'
import { readCsv } from './read-csv.ts'
import { readJson } from './read-json.ts'

export const MAX_FILE_BYTES = 50_000_000
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{[\]])/

export interface PlaceList {
    places: PlaceInput[]
    skippedRows: SkippedRow[]
}

const toText = (value: unknown): string =>
    typeof value === 'string' || typeof value === 'number'
        ? String(value).replace(/\s+/g, ' ').trim()
        : ''

const parseRow = (
    row: SourceRow,
    defaultKind: PlaceKind | undefined,
): PlaceInput | SkippedRow => {
    if ('reason' in row) return row
    const { location, values } = row
    const skipRow = (reason: string): SkippedRow => ({ location, reason })
    const skipValue = (field: keyof typeof values, rule: string): SkippedRow =>
        skipRow(`${field} ${JSON.stringify(values[field] ?? '')} ${rule}`)

    const name = toText(values.name)
    const lat = parseDecimal(toText(values.lat))
    const lon = parseDecimal(toText(values.lon))
    const kindLabel = toText(values.kind)
    const kind = kindLabel ? findKind(kindLabel) : defaultKind
    if (!(Math.abs(lat) <= 90)) {
        return skipValue('lat', 'is not a number from -90 to 90')
    }
    if (!(Math.abs(lon) <= 180)) {
        return skipValue('lon', 'is not a number from -180 to 180')
    }
    // Rounding, a 0,0 placeholder and an unquoted decimal comma all produce whole degrees.
    if (Number.isInteger(lat) && Number.isInteger(lon)) {
        return skipRow(`the coordinates ${lat}, ${lon} have no decimals`)
    }
    if (!kind) {
        return skipValue('kind', `is not one of ${PLACE_KINDS.join(', ')}`)
    }
    if (!isSingleLine(name)) {
        return skipValue('name', 'is blank or has a control character')
    }
    if ([...name].length > MAX_PLACE_NAME_LENGTH) {
        return skipRow(`name exceeds ${MAX_PLACE_NAME_LENGTH} characters`)
    }
    return { kind, name, lat, lon }
}

/** Parses CSV, GeoJSON or a pogo-s2 export. defaultKind applies to the rows that state no kind. */
export const parsePlaceList = (
    text: string,
    defaultKind?: PlaceKind,
): PlaceList => {
    if (text.trim() === '') throw new Error('The file is empty.')
    const rows = JSON_START_PATTERN.test(text) ? readJson(text) : readCsv(text)
    if (rows.length === 0) throw new Error('The file lists no places.')
    const sourceValues = rows.flatMap(row =>
        'values' in row ? row.values : [],
    )
    if (
        !defaultKind &&
        sourceValues.length > 0 &&
        sourceValues.every(values => !toText(values.kind))
    ) {
        throw new Error(
            `The file states no kind. Pass --kind with one of ${PLACE_KINDS.join(', ')}.`,
        )
    }
    const results = rows.map(row => parseRow(row, defaultKind))
    return {
        places: results.filter(result => 'name' in result),
        skippedRows: results.filter(result => 'reason' in result),
    }
}

const decodeText = (bytes: Buffer): string => {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    } catch (error) {
        throw new Error(
            'The file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in a spreadsheet).',
            { cause: error },
        )
    }
}

export const readPlaceList = async (
    path: string,
    defaultKind?: PlaceKind,
): Promise<PlaceList> => {
    const { size } = await stat(path)
    if (size > MAX_FILE_BYTES) {
        throw new Error(
            `The file has ${size} bytes; the maximum is ${MAX_FILE_BYTES}. Split it into smaller files.`,
        )
    }
    return parsePlaceList(decodeText(await readFile(path)), defaultKind)
}
