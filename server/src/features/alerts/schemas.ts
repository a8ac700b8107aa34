import {
    Coordinate,
    Uuid,
    createEnumSchema,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import { MAX_WATCH_AREA_POINTS, MAX_WATCH_COUNT } from '../../rules/limits.ts'
import { LiveReport } from '../reports/schemas.ts'
import { Place } from '../places/schemas.ts'
import { Type } from 'typebox'

const Watch = createObjectSchema(
    {
        kind: createEnumSchema(['species', 'raidTier']),
        value: Type.String({
            ...createTextSchema(10),
            description: 'A species id or a raid tier.',
        }),
        minIvPercent: Type.Optional(Type.Integer({ minimum: 0, maximum: 100 })),
        area: Type.Array(Coordinate, {
            minItems: 3,
            maxItems: MAX_WATCH_AREA_POINTS,
        }),
    },
    'Watch',
)

export const WatchList = createObjectSchema(
    { watches: Type.Array(Watch, { maxItems: MAX_WATCH_COUNT }) },
    'WatchList',
)

export const Alert = createObjectSchema(
    { id: Uuid, object: LiveReport, place: Type.Optional(Place) },
    'Alert',
)
