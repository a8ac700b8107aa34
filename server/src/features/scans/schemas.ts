import {
    Coordinate,
    Time,
    coordinateProperties,
    createObjectSchema,
} from '../../schemas/common.ts'
import {
    MAX_POLYGON_POINTS,
    MAX_SCAN_RADIUS_M,
    MIN_SCAN_RADIUS_M,
} from '../../rules/limits.ts'
import { Place } from '../places/schemas.ts'
import { REPORT_TYPES } from '../../rules/types.ts'
import { SCAN_LIST_NAMES } from '../../rules/scans.ts'
import { Type } from 'typebox'
import { createLiveReportSchema } from '../reports/schemas.ts'

export const CircleQuery = createObjectSchema({
    ...coordinateProperties,
    radius: Type.Number({
        minimum: MIN_SCAN_RADIUS_M,
        maximum: MAX_SCAN_RADIUS_M,
        default: 500,
        description: 'Meters.',
    }),
})

export const PolygonInput = createObjectSchema({
    polygon: Type.Array(Coordinate, {
        minItems: 3,
        maxItems: MAX_POLYGON_POINTS,
    }),
})

/** Typed as a Buffer because the handlers send JSON that PostgreSQL has concatenated. */
export const ScanResult = Type.Unsafe<Buffer>(
    createObjectSchema(
        {
            nextScanAt: Time,
            isTruncated: Type.Boolean(),
            places: Type.Array(Place),
            ...Object.fromEntries(
                REPORT_TYPES.map(type => [
                    SCAN_LIST_NAMES[type],
                    Type.Array(createLiveReportSchema(type)),
                ]),
            ),
        },
        'ScanResult',
    ),
)
