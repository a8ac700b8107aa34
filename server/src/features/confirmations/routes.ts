import { Uuid, createObjectSchema } from '../../schemas/common.ts'
import { getMapUpdate, rebuildLiveObjects } from '../reports/live-objects.ts'
import { MapUpdateResponse } from '../reports/schemas.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { assertConfirmable } from '../../rules/moderation.ts'
import { assertNotBlocked } from '../../rules/reports.ts'
import { lockDevice } from '../devices/queries.ts'
import { lockLiveObjectReports } from '../reports/lock-object.ts'
import { runTransaction } from '../../database/pool.ts'
import { saveConfirmations } from './queries.ts'

const ConfirmationInput = createObjectSchema(
    { reportId: Uuid, isPresent: Type.Boolean() },
    'ConfirmationInput',
)

export const confirmationRoutes: Routes = async (app, { pool, clock }) => {
    app.post(
        '/confirmations',
        {
            schema: {
                summary: 'Answer "Still here" or "Gone"',
                body: ConfirmationInput,
                response: { 200: MapUpdateResponse },
            },
        },
        ({ device, body }) =>
            runTransaction(pool, async transaction => {
                const now = clock.now()
                assertNotBlocked(await lockDevice(transaction, device.id))
                const reports = await lockLiveObjectReports(
                    transaction,
                    body.reportId,
                    now,
                )
                assertConfirmable(reports, device)
                await saveConfirmations(
                    transaction,
                    reports.map(report => report.id),
                    device.id,
                    body.isPresent,
                )
                await rebuildLiveObjects(transaction, reports, now)
                return {
                    mapUpdate: await getMapUpdate(
                        transaction,
                        reports,
                        device.id,
                        now,
                    ),
                }
            }),
    )
}
