import type { FastifyServerOptions } from 'fastify'

export interface LogStream {
    write: (line: string) => void
}

/**
 * Logs hold no IP address, header, query string or body. A PostgreSQL error's message and detail can
 * quote row values, so an error is logged as its class, code and stack frames.
 */
export const createLoggerOptions = (
    stream: LogStream,
): FastifyServerOptions['logger'] => ({
    stream,
    serializers: {
        req: request => ({
            method: request.method,
            route: request.routeOptions.url,
        }),
        err: error => ({
            type: error.constructor.name,
            message: error.code ?? error.message,
            stack: (error.stack ?? '')
                .split('\n')
                .filter(line => line.startsWith('    at '))
                .join('\n'),
        }),
    },
})
