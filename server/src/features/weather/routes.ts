import { LiveReport, createLiveReportSchema } from '../reports/schemas.ts'
import { type Static, Type } from 'typebox'
import type { Routes } from '../../context.ts'
import { createObjectSchema } from '../../schemas/common.ts'
import { getWeatherScopeKey } from '../../rules/resolve-report.ts'
import { listVisibleObjects } from '../reports/live-objects.ts'

const LEVEL_10_TOKEN = '[0-9ab][0-9a-f]{4}[13579bdf]'

const WeatherQuery = createObjectSchema({
    s2L10: Type.String({
        pattern: `^${LEVEL_10_TOKEN}(,${LEVEL_10_TOKEN}){0,399}$`,
        description: 'Up to 400 comma-separated level-10 cell tokens.',
    }),
})

const WeatherList = createObjectSchema({
    weather: Type.Array(
        Type.Unsafe<Static<typeof LiveReport>>(
            createLiveReportSchema('weather'),
        ),
    ),
})

export const weatherRoutes: Routes = async (app, { pool, clock }) => {
    app.get(
        '/weather',
        {
            schema: {
                summary: 'Get the current weather of cells',
                querystring: WeatherQuery,
                response: { 200: WeatherList },
            },
        },
        async ({ device, query }) => {
            const rows = await listVisibleObjects(
                pool,
                query.s2L10.split(',').map(getWeatherScopeKey),
                device.id,
                clock.now(),
            )
            return { weather: rows.map(({ object }) => object) }
        },
    )
}
