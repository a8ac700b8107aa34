import type { Routes } from '../../context.ts'
import { Type } from 'typebox'
import { createObjectSchema } from '../../schemas/common.ts'

export const healthRoutes: Routes = async (app, { pool }) => {
    app.get(
        '/health',
        {
            schema: {
                summary: 'Check the server and its database',
                security: [],
                response: {
                    200: createObjectSchema({ status: Type.Literal('ok') }),
                },
            },
        },
        async () => {
            await pool.query('SELECT 1')
            return { status: 'ok' as const }
        },
    )
}
