import { IdParams, createObjectSchema } from '../../schemas/common.ts'
import {
    MapUpdateResponse,
    OwnReport,
    ReportInput,
    ReportPatch,
    SavedReport,
} from './schemas.ts'
import { createReport, editReport, removeReport } from './write-reports.ts'
import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { describeOwnReports } from './own-reports.ts'
import { listDeviceReports } from './queries.ts'
import { runTransaction } from '../../database/pool.ts'

const PAGE_SIZE = 50

export const reportRoutes: Routes = async (app, { pool, clock }) => {
    app.post(
        '/reports',
        {
            schema: {
                summary:
                    'Submit a report; a retry with the same id returns 200',
                body: ReportInput,
                response: { 200: SavedReport, 201: SavedReport },
            },
        },
        async ({ device, body }, reply) => {
            const { isRetry, report } = await runTransaction(
                pool,
                transaction =>
                    createReport(transaction, device.id, body, clock.now()),
            )
            return reply.code(isRetry ? 200 : 201).send(report)
        },
    )

    app.patch(
        '/reports/:id',
        {
            schema: {
                summary: 'Edit an own report within 10 minutes',
                params: IdParams,
                body: ReportPatch,
                response: { 200: SavedReport },
            },
        },
        ({ device, params, body }) =>
            runTransaction(pool, transaction =>
                editReport(
                    transaction,
                    device.id,
                    params.id,
                    body,
                    clock.now(),
                ),
            ),
    )

    app.delete(
        '/reports/:id',
        {
            schema: {
                summary: 'Delete an own report',
                params: IdParams,
                response: { 200: MapUpdateResponse },
            },
        },
        async ({ device, params }) => ({
            mapUpdate: await runTransaction(pool, transaction =>
                removeReport(transaction, device.id, params.id, clock.now()),
            ),
        }),
    )

    app.get(
        '/me/reports',
        {
            schema: {
                summary: 'List own reports, newest first',
                querystring: createObjectSchema({
                    offset: Type.Optional(
                        Type.Integer({ minimum: 0, maximum: 100_000 }),
                    ),
                }),
                response: {
                    200: createObjectSchema(
                        {
                            reports: Type.Array(OwnReport),
                            nextOffset: Type.Optional(Type.Integer()),
                        },
                        'OwnReportPage',
                    ),
                },
            },
        },
        async ({ device, query: { offset = 0 } }) => {
            const reports = await listDeviceReports(pool, device.id, {
                limit: PAGE_SIZE + 1,
                offset,
            })
            return {
                reports: await describeOwnReports(
                    pool,
                    reports.slice(0, PAGE_SIZE),
                    device,
                    clock.now(),
                ),
                nextOffset:
                    reports.length > PAGE_SIZE ? offset + PAGE_SIZE : undefined,
            }
        },
    )
}
