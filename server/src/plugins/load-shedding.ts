import { ApiError } from '../rules/errors.ts'
import type { AppContext } from '../context.ts'
import type { FastifyInstance } from 'fastify'
import { SECOND_MS } from '../rules/limits.ts'

export const MAX_WAITING_QUERY_COUNT = 100

/** Every route uses the pool, so its wait queue is where overload accumulates. This bounds that queue. */
export const registerLoadShedding = (
    app: FastifyInstance,
    { pool }: AppContext,
): void => {
    app.addHook('preHandler', (_request, _reply, done) => {
        if (pool.waitingCount < MAX_WAITING_QUERY_COUNT) return done()
        done(new ApiError('unavailable', 'the server is overloaded', SECOND_MS))
    })
}
