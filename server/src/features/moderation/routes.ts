import { DecisionQuery, QueuePage, QueueQuery } from './schemas.ts'
import type { Decision } from '../../rules/moderation.ts'
import { IdParams } from '../../schemas/common.ts'
import { MapUpdateResponse } from '../reports/schemas.ts'
import type { Routes } from '../../context.ts'
import { applyDecision } from './decisions.ts'
import { getQueuePage } from './queue.ts'
import { runTransaction } from '../../database/pool.ts'

const DECISION_SUMMARIES: [Decision, string][] = [
    ['hide', 'Moderator: hide a report, or remove a suggested place'],
    [
        'keep',
        'Moderator: restore a report and dismiss its flags, or confirm a suggested place',
    ],
    [
        'block-reporter',
        'Moderator: hide the entry and the live reports of its device, and block the device',
    ],
]

const config = { isModeratorOnly: true }

export const moderationRoutes: Routes = async (app, { pool, clock }) => {
    app.get(
        '/moderation/queue',
        {
            config,
            schema: {
                summary: 'Moderator: list the queue',
                querystring: QueueQuery,
                response: { 200: QueuePage },
            },
        },
        ({ device, query }) => getQueuePage(pool, query, device.id),
    )

    for (const [decision, summary] of DECISION_SUMMARIES) {
        app.post(
            `/moderation/:id/${decision}`,
            {
                config,
                schema: {
                    summary,
                    params: IdParams,
                    querystring: DecisionQuery,
                    response: { 200: MapUpdateResponse },
                },
            },
            async ({ device, params, query }) => {
                const request = {
                    targetId: params.id,
                    decision,
                    moderator: device,
                    expectedRevision: query.revision,
                }
                return {
                    mapUpdate: await runTransaction(pool, transaction =>
                        applyDecision(transaction, request, clock.now()),
                    ),
                }
            },
        )
    }
}
