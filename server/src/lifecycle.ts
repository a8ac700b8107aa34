import type { AppContext } from './context.ts'
import type { FastifyInstance } from 'fastify'
import closeWithGrace from 'close-with-grace'
import { setTimeout } from 'node:timers/promises'

const JOB_INTERVAL_MS = 15_000
const SHUTDOWN_TIMEOUT_MS = 10_000

interface LifecycleHooks {
    runPeriodicJobs: () => Promise<void>
    onStopped?: () => Promise<void>
}

const repeatJobs = async (
    app: FastifyInstance,
    runPeriodicJobs: () => Promise<void>,
    signal: AbortSignal,
): Promise<void> => {
    while (!signal.aborted) {
        await runPeriodicJobs().catch(error =>
            app.log.error({ err: error }, 'periodic jobs failed'),
        )
        // The only rejection is the abort, which the loop condition handles.
        await setTimeout(JOB_INTERVAL_MS, undefined, { signal }).catch(() => {})
    }
}

/** Listens and runs the periodic jobs. On SIGINT or SIGTERM it finishes pending requests, then exits. */
export const startServer = async (
    app: FastifyInstance,
    context: AppContext,
    { runPeriodicJobs, onStopped }: LifecycleHooks,
): Promise<void> => {
    await app.listen({ port: context.config.port, host: context.config.host })
    const shutdown = new AbortController()
    const jobs = repeatJobs(app, runPeriodicJobs, shutdown.signal)
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
        if (err) app.log.error({ err }, 'shutting down after an uncaught error')
        shutdown.abort()
        // close() ends only idle connections. A busy one would stay open for keep-alive after its response.
        app.server.keepAliveTimeout = 1
        await Promise.all([app.close(), jobs])
        await context.pool.end()
        await onStopped?.()
    })
}
