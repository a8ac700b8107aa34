import { ERROR_STATUS_CODES, type ErrorBody } from '../rules/errors.ts'
import {
    type TObject,
    type TProperties,
    type TString,
    type TUnsafe,
    Type,
} from 'typebox'

/** An object schema that rejects unknown fields. A title makes it a named OpenAPI component. */
export const createObjectSchema = <Properties extends TProperties>(
    properties: Properties,
    title?: string,
): TObject<Properties> =>
    Type.Object(properties, {
        additionalProperties: false,
        ...(title && { title }),
    })

export const createEnumSchema = <Value extends string>(
    values: readonly Value[],
    title?: string,
): TUnsafe<Value> =>
    Type.Unsafe<Value>({
        type: 'string',
        enum: values,
        ...(title && { title }),
    })

/** The format "single-line" is defined in plugins/validation.ts. */
export const createTextSchema = (maxLength: number): TString =>
    Type.String({ minLength: 1, maxLength, format: 'single-line' })

export const Uuid = Type.String({ format: 'uuid' })
export const Time = Type.String({ format: 'date-time' })
export const SpeciesId = Type.Integer({ minimum: 1, maximum: 9999 })

export const coordinateProperties = {
    lat: Type.Number({ minimum: -90, maximum: 90 }),
    lon: Type.Number({ minimum: -180, maximum: 180 }),
}

export const Coordinate = createObjectSchema(coordinateProperties, 'Coordinate')
export const IdParams = createObjectSchema({ id: Uuid })
export const NoContent = Type.Unsafe<void>({ type: 'null' })

export const ErrorResponse = Type.Unsafe<ErrorBody>(
    createObjectSchema(
        {
            code: createEnumSchema(
                Object.keys(ERROR_STATUS_CODES),
                'ErrorCode',
            ),
            message: Type.String(),
            retryAfter: Type.Optional(
                Type.Integer({ description: 'Seconds.' }),
            ),
        },
        'ErrorResponse',
    ),
)
