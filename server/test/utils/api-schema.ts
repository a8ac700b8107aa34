import { Ajv2020 } from 'ajv/dist/2020.js'
import addFormats from 'ajv-formats'
import { expect } from 'vitest'
import { readFileSync } from 'node:fs'

export const openApiDocument = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
)

export const operations = Object.entries(openApiDocument.paths).flatMap(
    ([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({
            ...operation,
            method: method.toUpperCase(),
            path,
            pathPattern: new RegExp(`^${path.replace('{id}', '[^/]+')}$`),
        })),
)

const ERROR_SCHEMA = { $ref: '#/components/schemas/ErrorResponse' }

const ajv = addFormats(new Ajv2020({ strict: false, inlineRefs: false }))
    .addFormat('single-line', /^[^\p{Cc}]+$/u)
    .addSchema({ components: openApiDocument.components }, 'openapi.json')
const validatorBySchema = new Map()

const getValidator = schema => {
    if (!validatorBySchema.has(schema)) {
        const text = JSON.stringify(schema).replaceAll('"#/', '"openapi.json#/')
        validatorBySchema.set(schema, ajv.compile(JSON.parse(text)))
    }
    return validatorBySchema.get(schema)
}

/** Fails the test if the response is a 500 or differs from what openapi.json documents. */
export const assertDocumentedResponse = (
    method,
    url,
    { status, headers, body },
) => {
    const label = `${method} ${url} returned ${status}`
    expect(status, label).not.toBe(500)
    expect(Date.parse(headers['x-server-time']), label).not.toBeNaN()

    let schema = ERROR_SCHEMA
    if (status < 400) {
        const { responses } = operations.find(
            operation =>
                operation.method === method &&
                operation.pathPattern.test(url.split('?')[0]),
        )
        expect(responses, label).toHaveProperty([status])
        schema = responses[status].content?.['application/json'].schema
    }
    if (status === 429 || status === 503) {
        expect(Number(headers['retry-after']), label).toBe(body.retryAfter)
    }
    if (!schema) return expect(body, label).toBeUndefined()
    const validate = getValidator(schema)
    validate(body)
    expect(validate.errors, label).toBeNull()
}
