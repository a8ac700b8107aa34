import {
    Time,
    Uuid,
    coordinateProperties,
    createEnumSchema,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import { MAX_PLACE_NAME_LENGTH } from '../../rules/limits.ts'
import { PLACE_KINDS } from '../../rules/types.ts'
import { Type } from 'typebox'

const permanentProperties = {
    kind: createEnumSchema(PLACE_KINDS, 'PlaceKind'),
    name: createTextSchema(MAX_PLACE_NAME_LENGTH),
    ...coordinateProperties,
}

const inputProperties = {
    ...permanentProperties,
    eventOnly: Type.Optional(Type.Boolean()),
    eventEnds: Type.Optional(Time),
}

export const PlaceInput = createObjectSchema(
    {
        id: Type.Optional(
            Type.String({
                ...Uuid,
                description: 'Client-generated; makes a retry safe.',
            }),
        ),
        ...inputProperties,
    },
    'PlaceInput',
)

export const PlacePatch = createObjectSchema(
    Type.Partial(Type.Object(inputProperties)).properties,
    'PlacePatch',
)

export const PlaceSuggestion = createObjectSchema(
    { id: Uuid, ...permanentProperties },
    'PlaceSuggestion',
)

export const Place = createObjectSchema(
    {
        id: Uuid,
        ...inputProperties,
        eventOnly: Type.Boolean(),
        s2L15: Type.String(),
        isUnconfirmed: Type.Optional(Type.Boolean()),
    },
    'Place',
)
