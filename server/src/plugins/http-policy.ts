import type { FastifyInstance, FastifyReply } from 'fastify'
import { ApiError } from '../rules/errors.ts'
import type { AppContext } from '../context.ts'
import { MINUTE_MS } from '../rules/limits.ts'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'

export const setResponseHeaders = (
    reply: FastifyReply,
    now: number,
): FastifyReply =>
    reply
        .header('x-server-time', new Date(now).toISOString())
        .header('cache-control', 'no-store')

/** Security headers, CORS, X-Server-Time and the per-IP request limit. */
export const registerHttpPolicy = async (
    app: FastifyInstance,
    { clock, config }: AppContext,
): Promise<void> => {
    app.addHook('onSend', (_request, reply, _payload, done) => {
        setResponseHeaders(reply, clock.now())
        done()
    })
    await app.register(helmet)
    await app.register(cors, {
        origin: config.corsOrigins,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['X-Server-Time', 'Retry-After'],
    })
    await app.register(rateLimit, { global: false })

    const checkRequestLimit = app.createRateLimit({
        max: config.ipRequestLimit,
        timeWindow: MINUTE_MS,
    })
    app.addHook('onRequest', async request => {
        const limit = await checkRequestLimit(request)
        if (!limit.isAllowed && limit.isExceeded) {
            throw new ApiError(
                'ip_limit',
                `an IP address may send ${limit.max} requests a minute`,
                limit.ttl,
            )
        }
    })
}
