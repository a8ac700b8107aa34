import { Ajv, type ErrorObject, type Options } from 'ajv'
import type { Static, TSchema } from 'typebox'
import { ApiError } from '../rules/errors.ts'
import { DateTime } from 'luxon'
import type { FastifyInstance } from 'fastify'

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i
const DATE_TIME_PATTERN =
    /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/
/** Control characters include NUL; PostgreSQL also rejects lone surrogates. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}]/u

export const isSingleLine = (value: string): boolean =>
    value.trim() !== '' && !UNPRINTABLE_PATTERN.test(value)

const FORMAT_DESCRIPTIONS: Record<string, string> = {
    uuid: 'a UUID',
    'date-time': 'an ISO 8601 time with a UTC offset',
    'single-line': 'non-blank text without control characters',
}

const AJV_OPTIONS: Options = {
    discriminator: true,
    useDefaults: true,
    formats: {
        uuid: UUID_PATTERN,
        'date-time': value =>
            DATE_TIME_PATTERN.test(value) && DateTime.fromISO(value).isValid,
        'single-line': isSingleLine,
    },
}

const bodyAjv = new Ajv(AJV_OPTIONS)
const urlAjv = new Ajv({ ...AJV_OPTIONS, coerceTypes: true })

const describeViolation = ({
    keyword,
    instancePath,
    params,
    message,
}: ErrorObject): string => {
    switch (keyword) {
        case 'additionalProperties':
            return `${instancePath}/${params.additionalProperty} is not a known field`
        case 'enum':
            return `${instancePath} must be one of ${params.allowedValues.join(', ')}`
        case 'format':
            return `${instancePath} must be ${FORMAT_DESCRIPTIONS[params.format]}`
        default:
            return `${instancePath} ${message}`
    }
}

/** PostgreSQL returns UUIDs in lower case, and ids are also compared as text. */
const lowercaseIds = (fields: Record<string, unknown>): void => {
    for (const [name, value] of Object.entries(fields)) {
        if (/^id$|Id$/.test(name) && typeof value === 'string')
            fields[name] = value.toLowerCase()
    }
}

const createParser = <Schema extends TSchema>(
    ajv: Ajv,
    schema: Schema,
    part: string,
): ((data: unknown) => Static<Schema>) => {
    const validate = ajv.compile<Static<Schema> & Record<string, unknown>>(
        schema,
    )
    return data => {
        if (!validate(data)) {
            throw new ApiError(
                'invalid_request',
                part + describeViolation(validate.errors![0]!),
            )
        }
        lowercaseIds(data)
        return data
    }
}

/** Returns a function that validates without type coercion and throws invalid_request. */
export const createBodyParser = <Schema extends TSchema>(
    schema: Schema,
): ((data: unknown) => Static<Schema>) => createParser(bodyAjv, schema, 'body')

/** Ajv coerces a blank to 0, and "Infinity" to a number that passes its range checks. */
const createUrlParser = (
    schema: TSchema,
    part: string,
): ((data: Record<string, unknown>) => unknown) => {
    const parse = createParser(urlAjv, schema, part)
    return data => {
        for (const [name, value] of Object.entries(data)) {
            if (typeof value === 'string' && value.trim() === '') {
                throw new ApiError(
                    'invalid_request',
                    `${part}/${name} must not be blank`,
                )
            }
        }
        parse(data)
        for (const [name, value] of Object.entries(data)) {
            if (typeof value === 'number' && !Number.isFinite(value)) {
                throw new ApiError(
                    'invalid_request',
                    `${part}/${name} must be a finite number`,
                )
            }
        }
        return data
    }
}

export const registerValidation = (app: FastifyInstance): void => {
    app.removeContentTypeParser('text/plain')
    // HTTP clients add a default Content-Type to a POST without a body, which Fastify would refuse.
    app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
        const { 'content-length': length = '0' } = headers
        if (length === '0' && !headers['transfer-encoding'])
            delete headers['content-type']
        done()
    })
    app.setValidatorCompiler<TSchema>(({ schema, httpPart = 'body' }) => {
        const parse =
            httpPart === 'body'
                ? createBodyParser(schema)
                : createUrlParser(schema, httpPart)
        return data => {
            try {
                return { value: parse(data) }
            } catch (error) {
                return { error: error as ApiError }
            }
        }
    })
    // Response schemas document the API, and the tests validate every response against them.
    app.setSerializerCompiler(() => data => JSON.stringify(data))
}
