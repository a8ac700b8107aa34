import { CsvError, type Options, parse } from 'csv-parse/sync'
import {
    FIELDS,
    FIELD_ALIASES,
    type Field,
    type SourceRow,
    normalizeLabel,
    parseDecimal,
} from './fields.ts'

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_SEARCH_RECORD_COUNT = 20
const REQUIRED_FIELDS: Field[] = ['name', 'lat', 'lon']
/** Without a header, the columns are FIELDS in order. */
const DEFAULT_HEADER = [...FIELDS]

interface CsvRecord {
    cells: string[]
    lineNumber: number
}

interface Layout {
    delimiter: string
    header: string[]
    firstDataIndex: number
}

const parseRecords = (text: string, options: Options): CsvRecord[] => {
    const records: CsvRecord[] = []
    parse(text, {
        ...options,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        skip_records_with_empty_values: true,
        trim: true,
        on_record: (cells, { lines }) => {
            records.push({ cells, lineNumber: lines })
            return null
        },
    })
    return records
}

const listColumnIndexes = (header: string[], field: Field): number[] =>
    header.flatMap((label, index) =>
        FIELD_ALIASES[field].includes(normalizeLabel(label)) ? index : [],
    )

const isHeader = ({ cells }: CsvRecord): boolean =>
    REQUIRED_FIELDS.every(field => listColumnIndexes(cells, field).length > 0)

const hasDefaultColumns = ({ cells }: CsvRecord): boolean => {
    const [name, lat, lon] = cells.map(parseDecimal).map(Number.isFinite)
    return !name && Boolean(lat && lon)
}

/** Returns the layout if the start of text, split at delimiter, has a header or the default columns. */
const findLayout = (text: string, delimiter: string): Layout | undefined => {
    const records = parseRecords(text, {
        delimiter,
        to: HEADER_SEARCH_RECORD_COUNT,
        relax_quotes: true,
        skip_records_with_error: true,
    })
    const headerIndex = records.findIndex(isHeader)
    if (headerIndex >= 0) {
        return {
            delimiter,
            header: records[headerIndex]!.cells,
            firstDataIndex: headerIndex + 1,
        }
    }
    // Only a title may precede the data. An unknown header could order the coordinates differently.
    const firstDataIndex = records.findIndex(
        ({ cells }) => cells.filter(Boolean).length >= REQUIRED_FIELDS.length,
    )
    return firstDataIndex >= 0 && hasDefaultColumns(records[firstDataIndex]!)
        ? { delimiter, header: DEFAULT_HEADER, firstDataIndex }
        : undefined
}

const getColumnIndex = (header: string[], field: Field): number => {
    const indexes = listColumnIndexes(header, field)
    if (indexes.length > 1) {
        throw new Error(
            `The columns ${indexes.map(index => `"${header[index]}"`).join(' and ')} could each hold the ${field}. Rename all but one.`,
        )
    }
    return indexes[0] ?? -1
}

const readRows = (
    text: string,
    { delimiter, header, firstDataIndex }: Layout,
): SourceRow[] => {
    const columns = FIELDS.map(
        field => [field, getColumnIndex(header, field)] as const,
    )
    return parseRecords(text, { delimiter })
        .slice(firstDataIndex)
        .map(({ cells, lineNumber }) => {
            const location = `line ${lineNumber}`
            if (cells.slice(header.length).some(Boolean)) {
                return {
                    location,
                    reason: `${cells.length} fields for ${header.length} columns; put a value that contains ${JSON.stringify(delimiter)} in double quotes`,
                }
            }
            return {
                location,
                values: Object.fromEntries(
                    columns.map(([field, index]) => [field, cells[index]]),
                ),
            }
        })
}

export const readCsv = (text: string): SourceRow[] => {
    const layout = DELIMITERS.map(delimiter =>
        findLayout(text, delimiter),
    ).find(Boolean)
    if (!layout) {
        throw new Error(
            `The file does not start with JSON, and its first ${HEADER_SEARCH_RECORD_COUNT} rows have no CSV header with the columns name, lat and lon.`,
        )
    }
    try {
        return readRows(text, layout)
    } catch (error) {
        if (!(error instanceof CsvError)) throw error
        throw new Error(
            `The file is not valid CSV. ${error.message}\nPut a value that contains a quote in double quotes, and write each inner quote twice.`,
            { cause: error },
        )
    }
}
