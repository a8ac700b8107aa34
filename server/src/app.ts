import {
    BODY_LIMIT_BYTES,
    registerErrorHandling,
    sendError,
} from './plugins/errors.ts'
import Fastify, { type FastifyInstance } from 'fastify'
import { type LogStream, createLoggerOptions } from './plugins/logging.ts'
import {
    deviceDeletionRoutes,
    deviceRoutes,
} from './features/devices/routes.ts'
import {
    registerHttpPolicy,
    setResponseHeaders,
} from './plugins/http-policy.ts'
import type { AppContext } from './context.ts'
import { alertRoutes } from './features/alerts/routes.ts'
import { confirmationRoutes } from './features/confirmations/routes.ts'
import { flagRoutes } from './features/flags/routes.ts'
import { healthRoutes } from './features/health/routes.ts'
import { moderationRoutes } from './features/moderation/routes.ts'
import { placeRoutes } from './features/places/routes.ts'
import { registerDeviceIdentity } from './plugins/device-identity.ts'
import { registerLoadShedding } from './plugins/load-shedding.ts'
import { registerOpenApi } from './plugins/openapi.ts'
import { registerValidation } from './plugins/validation.ts'
import { reportRoutes } from './features/reports/routes.ts'
import { scanRoutes } from './features/scans/routes.ts'
import { weatherRoutes } from './features/weather/routes.ts'

const REQUEST_TIMEOUT_MS = 15_000

const IDENTIFIED_ROUTES = [
    deviceRoutes,
    scanRoutes,
    reportRoutes,
    flagRoutes,
    confirmationRoutes,
    placeRoutes,
    weatherRoutes,
    moderationRoutes,
    alertRoutes,
]

/** Assembles the API. Logging is off without logStream. */
export const buildApp = async (
    context: AppContext,
    logStream?: LogStream,
): Promise<FastifyInstance> => {
    const { trustedProxies } = context.config
    const app = Fastify({
        logger: logStream && createLoggerOptions(logStream),
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: trustedProxies.length > 0 && trustedProxies,
        // A HEAD route would run the GET handler and consume the scan cooldown.
        exposeHeadRoutes: false,
        // Fastify's own 503 during shutdown lacks the API's error body and headers.
        return503OnClosing: false,
        // No hook runs for a malformed URL.
        frameworkErrors: (error, request, reply) =>
            sendError(
                error,
                request,
                setResponseHeaders(reply, context.clock.now()),
            ),
    })
    registerValidation(app)
    registerErrorHandling(app)
    await registerOpenApi(app)
    await registerHttpPolicy(app, context)
    registerLoadShedding(app, context)

    await app.register(healthRoutes, context)
    await app.register(deviceDeletionRoutes, context)
    await app.register(async scope => {
        registerDeviceIdentity(scope, context)
        for (const routes of IDENTIFIED_ROUTES) {
            await scope.register(routes, context)
        }
    })
    return app
}
