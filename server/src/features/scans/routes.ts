import { CircleQuery, PolygonInput, ScanResult } from './schemas.ts'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { type ScanArea, getNextScanAt, scanArea } from './queries.ts'
import {
    calculateBoundingCircle,
    roundCoordinate,
    validatePolygon,
} from '../../rules/geometry.ts'
import type { Routes } from '../../context.ts'
import { createCooldownError } from '../../rules/scans.ts'
import { encodeJson } from '../../plugins/compression.ts'
import { getCredentialHash } from '../../plugins/device-identity.ts'

/** The scan statement looks up the device, which saves one of two round trips. */
const config = { skipsDeviceLookup: true }

export const scanRoutes: Routes = async (app, { pool, clock }) => {
    const runScan = async (
        request: FastifyRequest,
        reply: FastifyReply,
        area: ScanArea,
    ): Promise<Buffer> => {
        const now = clock.now()
        const credentialHash = getCredentialHash(request)
        let json = await scanArea(pool, credentialHash, area, now)
        if (json === undefined) {
            const device = await app.identifyDevice(request)
            json = await scanArea(pool, credentialHash, area, now)
            if (json === undefined) {
                throw createCooldownError(
                    await getNextScanAt(pool, device.id),
                    now,
                )
            }
        }
        return encodeJson(reply, json)
    }

    app.get(
        '/live',
        {
            config,
            schema: {
                summary: 'Scan a circle',
                querystring: CircleQuery,
                response: { 200: ScanResult },
            },
        },
        (request, reply) =>
            runScan(request, reply, {
                center: roundCoordinate(request.query),
                radiusM: request.query.radius,
            }),
    )

    app.post(
        '/live/scan',
        {
            config,
            schema: {
                summary: 'Scan a polygon',
                body: PolygonInput,
                response: { 200: ScanResult },
            },
        },
        async (request, reply) => {
            const polygon = request.body.polygon.map(roundCoordinate)
            validatePolygon(polygon, 'body/polygon')
            return runScan(request, reply, {
                ...calculateBoundingCircle(polygon),
                polygon,
            })
        },
    )
}
