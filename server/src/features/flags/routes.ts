import { MapUpdate, ReportType } from '../reports/schemas.ts'
import {
    Uuid,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { flagReport } from './flag-report.ts'
import { runTransaction } from '../../database/pool.ts'

const FlagInput = createObjectSchema(
    { targetType: ReportType, targetId: Uuid, reason: createTextSchema(200) },
    'FlagInput',
)

const FlagResult = createObjectSchema(
    { isHidden: Type.Boolean(), mapUpdate: MapUpdate },
    'FlagResult',
)

export const flagRoutes: Routes = async (app, { pool, clock }) => {
    app.post(
        '/flags',
        {
            schema: {
                summary: 'Flag a report as wrong',
                body: FlagInput,
                response: { 201: FlagResult },
            },
        },
        async ({ device, body }, reply) =>
            reply
                .code(201)
                .send(
                    await runTransaction(pool, transaction =>
                        flagReport(transaction, device.id, body, clock.now()),
                    ),
                ),
    )
}
