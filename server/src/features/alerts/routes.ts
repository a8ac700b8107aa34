import { Alert, WatchList } from './schemas.ts'
import { listAlerts, listWatches, replaceWatches } from './queries.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { createObjectSchema } from '../../schemas/common.ts'
import { lockDevice } from '../devices/queries.ts'
import { runTransaction } from '../../database/pool.ts'
import { validateWatches } from '../../rules/watches.ts'

export const alertRoutes: Routes = async (app, { pool, clock }) => {
    app.get(
        '/watches',
        {
            schema: {
                summary: 'List the watches',
                response: { 200: WatchList },
            },
        },
        async ({ device }) => ({
            watches: await listWatches(pool, device.id),
        }),
    )

    app.put(
        '/watches',
        {
            schema: {
                summary: 'Replace the watches',
                body: WatchList,
                response: { 200: WatchList },
            },
        },
        async ({ device, body }) => {
            validateWatches(body.watches)
            await runTransaction(pool, async transaction => {
                await lockDevice(transaction, device.id)
                await replaceWatches(transaction, device.id, body.watches)
            })
            return body
        },
    )

    app.get(
        '/alerts',
        {
            schema: {
                summary: 'List the alerts whose objects are live',
                description:
                    'Reading removes nothing, so a lost response loses no alert. Clients skip the ids that they have shown.',
                response: {
                    200: createObjectSchema({ alerts: Type.Array(Alert) }),
                },
            },
        },
        async ({ device }) => ({
            alerts: await listAlerts(pool, device.id, clock.now()),
        }),
    )
}
