import type { FastifyInstance, FastifyRequest } from 'fastify'
import { findDevice, insertDevice } from '../features/devices/queries.ts'
import { ApiError } from '../rules/errors.ts'
import type { AppContext } from '../context.ts'
import type { Device } from '../rules/types.ts'
import { HOUR_MS } from '../rules/limits.ts'
import { UUID_PATTERN } from './validation.ts'
import { assertModerator } from '../rules/moderation.ts'
import { hash } from 'node:crypto'

declare module 'fastify' {
    interface FastifyInstance {
        /** Returns the request's device, which is created on its first valid request. */
        identifyDevice: (request: FastifyRequest) => Promise<Device>
    }
    interface FastifyRequest {
        device: Device
    }
    interface FastifyContextConfig {
        isModeratorOnly?: boolean
        /** Leaves request.device unset. */
        skipsDeviceLookup?: boolean
    }
}

export const hashCredential = (credential: string): Buffer =>
    hash('sha256', credential.toLowerCase(), 'buffer')

export const getCredentialHash = (request: FastifyRequest): Buffer => {
    const credential = request.headers['x-device-id']
    if (typeof credential !== 'string' || !UUID_PATTERN.test(credential)) {
        throw new ApiError(
            'invalid_request',
            'the X-Device-Id header must be a UUID',
        )
    }
    return hashCredential(credential)
}

/** Sets request.device for the routes of scope. */
export const registerDeviceIdentity = (
    scope: FastifyInstance,
    { pool, clock, config }: AppContext,
): void => {
    const checkNewDeviceLimit = scope.createRateLimit({
        max: config.ipNewDeviceLimit,
        timeWindow: HOUR_MS,
    })

    const createDevice = async (
        request: FastifyRequest,
        credentialHash: Buffer,
    ): Promise<Device> => {
        const limit = await checkNewDeviceLimit(request)
        if (!limit.isAllowed && limit.isExceeded) {
            throw new ApiError(
                'ip_limit',
                `an IP address may register ${limit.max} devices an hour`,
                limit.ttl,
            )
        }
        return insertDevice(pool, credentialHash, clock.now())
    }

    scope.decorate('identifyDevice', async request => {
        const credentialHash = getCredentialHash(request)
        return (
            (await findDevice(pool, credentialHash)) ??
            createDevice(request, credentialHash)
        )
    })
    scope.decorateRequest('device')
    scope.addHook('preHandler', async request => {
        const { isModeratorOnly, skipsDeviceLookup } =
            request.routeOptions.config
        if (skipsDeviceLookup) return
        request.device = await scope.identifyDevice(request)
        if (isModeratorOnly) assertModerator(request.device)
    })
}
