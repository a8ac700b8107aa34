import { Time, createObjectSchema } from '../src/schemas/common.ts'
import type { AdjustableClock } from './adjustable-clock.ts'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { SECOND_MS } from '../src/rules/limits.ts'
import { Type } from 'typebox'

const MAX_ADVANCE_SECONDS = 366 * 24 * 3600

export const clockRoutes: FastifyPluginAsyncTypebox<{
    clock: AdjustableClock
    onAdvance: () => Promise<void>
}> = async (app, { clock, onAdvance }) => {
    app.post(
        '/dev/clock',
        {
            schema: {
                body: createObjectSchema({
                    advanceSeconds: Type.Number({
                        minimum: 0,
                        maximum: MAX_ADVANCE_SECONDS,
                    }),
                }),
                response: { 200: createObjectSchema({ now: Time }) },
            },
        },
        async ({ body }) => {
            clock.advance(Math.round(body.advanceSeconds * SECOND_MS))
            await onAdvance()
            return { now: new Date(clock.now()).toISOString() }
        },
    )
}
