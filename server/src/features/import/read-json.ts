import {
    FIELDS,
    FIELD_ALIASES,
    type Field,
    type SourceRow,
    findKind,
    normalizeLabel,
} from './fields.ts'

type JsonObject = Record<string, unknown>

const isObject = (value: unknown): value is JsonObject =>
    typeof value === 'object' && value !== null

const toObject = (value: unknown): JsonObject => (isObject(value) ? value : {})

const pickValues = (properties: unknown): Partial<Record<Field, unknown>> => {
    const valueByLabel = new Map(
        Object.entries(toObject(properties)).map(([label, value]) => [
            normalizeLabel(label),
            value,
        ]),
    )
    return Object.fromEntries(
        FIELDS.map(field => [
            field,
            FIELD_ALIASES[field]
                .map(alias => valueByLabel.get(alias))
                .find(value => value !== undefined),
        ]),
    )
}

const readFeature = (feature: unknown, index: number): SourceRow => {
    const location = `feature ${index + 1}`
    const { geometry, properties } = toObject(feature)
    const { type, coordinates } = toObject(geometry)
    if (type !== 'Point' || !Array.isArray(coordinates)) {
        return { location, reason: 'the geometry is not a Point' }
    }
    const [lon, lat] = coordinates as unknown[]
    return { location, values: { ...pickValues(properties), lat, lon } }
}

/** A pogo-s2 export has one collection for each kind, beside settings such as ignoredCellsExtraGyms. */
const readPogoS2Export = (document: JsonObject): SourceRow[] =>
    Object.entries(document).flatMap(([kind, collection]) =>
        Object.entries(toObject(collection))
            .filter(([, entry]) => isObject(entry) || findKind(kind))
            .map(([key, entry]) => ({
                location: `${kind}/${key}`,
                values: { ...pickValues(entry), kind },
            })),
    )

const parseJson = (text: string): JsonObject => {
    try {
        return toObject(JSON.parse(text))
    } catch (error) {
        throw new Error(
            `The file is not valid JSON. ${(error as Error).message}`,
            { cause: error },
        )
    }
}

export const readJson = (text: string): SourceRow[] => {
    const document = parseJson(text)
    if (Array.isArray(document.features)) {
        return document.features.map(readFeature)
    }
    if (Object.keys(document).some(findKind)) return readPogoS2Export(document)
    throw new Error(
        'The JSON is neither a GeoJSON FeatureCollection nor a pogo-s2 export with "gyms", "pokestops" or "notpogo".',
    )
}
