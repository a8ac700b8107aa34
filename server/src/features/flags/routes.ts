import {
    Uuid,
    createEnumSchema,
    createObjectSchema,
    createTextSchema,
} from '../../schemas/common.ts'
import { MapUpdate } from '../reports/schemas.ts'
import { REPORT_TYPES } from '../../rules/types.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { flagPlace } from './flag-place.ts'
import { flagReport } from './flag-report.ts'
import { runTransaction } from '../../database/pool.ts'

const FlagInput = createObjectSchema(
    {
        targetType: createEnumSchema([...REPORT_TYPES, 'place']),
        targetId: Uuid,
        reason: createTextSchema(200),
    },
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
                summary: 'Flag a report or a place as wrong',
                body: FlagInput,
                response: { 201: FlagResult },
            },
        },
        async ({ device, body: { targetType, ...flag } }, reply) =>
            reply
                .code(201)
                .send(
                    await runTransaction(pool, transaction =>
                        targetType === 'place'
                            ? flagPlace(
                                  transaction,
                                  device.id,
                                  flag,
                                  clock.now(),
                              )
                            : flagReport(
                                  transaction,
                                  device.id,
                                  { ...flag, targetType },
                                  clock.now(),
                              ),
                    ),
                ),
    )
}
