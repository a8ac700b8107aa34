import { ErrorResponse } from '../schemas/common.ts'
import type { FastifyInstance } from 'fastify'
import swagger from '@fastify/swagger'

/** Moves each schema with a title into components and returns value with references to them. */
const extractComponents = (
    value: unknown,
    components: Record<string, unknown>,
): unknown => {
    if (Array.isArray(value))
        return value.map(item => extractComponents(item, components))
    if (typeof value !== 'object' || value === null) return value
    const { title, ...members } = Object.fromEntries(
        Object.entries(value).map(([key, member]) => [
            key,
            extractComponents(member, components),
        ]),
    )
    if (title === undefined) return members
    components[String(title)] = members
    return { $ref: `#/components/schemas/${title}` }
}

export const registerOpenApi = (app: FastifyInstance): PromiseLike<unknown> =>
    app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: {
                title: 'Tallgrass API',
                version: '1.0.0',
                description:
                    'Every response has an X-Server-Time header. A 429 or 503 adds Retry-After.',
            },
            components: {
                securitySchemes: {
                    deviceId: {
                        type: 'apiKey',
                        in: 'header',
                        name: 'X-Device-Id',
                    },
                },
            },
            security: [{ deviceId: [] }],
        },
        transform: ({ schema, url }) => ({
            url,
            schema: {
                ...schema,
                response: {
                    ...(schema?.response as object),
                    default: ErrorResponse,
                },
            },
        }),
        transformObject: documents => {
            if (!('openapiObject' in documents)) return documents.swaggerObject
            const { openapiObject } = documents
            const schemas = {}
            const paths = extractComponents(
                openapiObject.paths,
                schemas,
            ) as typeof openapiObject.paths
            return {
                ...openapiObject,
                paths,
                components: { ...openapiObject.components, schemas },
            } as typeof openapiObject
        },
    })
