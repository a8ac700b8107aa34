import type {
    FastifyError,
    FastifyInstance,
    FastifyReply,
    FastifyRequest,
} from 'fastify'
import { isDatabaseUnavailable, isDeadlock } from '../database/errors.ts'
import { ApiError } from '../rules/errors.ts'
import { SECOND_MS } from '../rules/limits.ts'

export const BODY_LIMIT_BYTES = 256 * 1024

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503'

const convertError = (error: FastifyError): ApiError => {
    if (error.statusCode === 413) {
        return new ApiError(
            'body_too_large',
            `body must not exceed ${BODY_LIMIT_BYTES} bytes`,
        )
    }
    if (error.statusCode === 415) {
        return new ApiError(
            'unsupported_media_type',
            'Content-Type must be application/json',
        )
    }
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return new ApiError('invalid_request', error.message)
    }
    if (error.code === FOREIGN_KEY_VIOLATION_SQLSTATE) {
        return new ApiError(
            'not_found',
            'the device or its target was deleted during the request',
        )
    }
    if (isDatabaseUnavailable(error) || isDeadlock(error)) {
        return new ApiError(
            'unavailable',
            'the database is unavailable',
            5 * SECOND_MS,
        )
    }
    return new ApiError(
        'internal_error',
        'the server failed to process the request',
    )
}

export const sendError = (
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
): FastifyReply => {
    const { statusCode, body } =
        error instanceof ApiError ? error : convertError(error)
    if (statusCode >= 500 && !(error instanceof ApiError)) {
        request.log.error({ err: error }, 'request failed')
    }
    if (body.retryAfter !== undefined) {
        reply.header('retry-after', body.retryAfter)
    }
    return reply.code(statusCode).send(body)
}

export const registerErrorHandling = (app: FastifyInstance): void => {
    app.setErrorHandler<FastifyError>(sendError)
    app.setNotFoundHandler(request => {
        throw new ApiError(
            'not_found',
            `no ${request.method} route matches the path`,
        )
    })
}
