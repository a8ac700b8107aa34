import { CircleQuery, PolygonInput, ScanResult } from './schemas.ts'
import {
    calculateBoundingCircle,
    validatePolygon,
} from '../../rules/geometry.ts'
import type { Routes } from '../../context.ts'
import { encodeJson } from '../../plugins/compression.ts'
import { scanArea } from './queries.ts'

export const scanRoutes: Routes = async (app, { pool, clock }) => {
    app.get(
        '/live',
        {
            schema: {
                summary: 'Scan a circle',
                querystring: CircleQuery,
                response: { 200: ScanResult },
            },
        },
        async ({ device, query: { lat, lon, radius } }, reply) =>
            encodeJson(
                reply,
                await scanArea(
                    pool,
                    device.id,
                    { center: { lat, lon }, radiusM: radius },
                    clock.now(),
                ),
            ),
    )

    app.post(
        '/live/scan',
        {
            schema: {
                summary: 'Scan a polygon',
                body: PolygonInput,
                response: { 200: ScanResult },
            },
        },
        async ({ device, body: { polygon } }, reply) => {
            validatePolygon(polygon, 'body/polygon')
            return encodeJson(
                reply,
                await scanArea(
                    pool,
                    device.id,
                    { ...calculateBoundingCircle(polygon), polygon },
                    clock.now(),
                ),
            )
        },
    )
}
