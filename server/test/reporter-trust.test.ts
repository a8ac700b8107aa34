import { START_TIME, spawnFactory } from './utils/factories.ts'
import { expect, it, vi } from 'vitest'
import { createReport } from '../src/features/reports/write-reports.ts'
import { runTransaction } from '../src/database/pool.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const countLockWaiters = async () =>
    (
        await server.pool.query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
    ).rowCount

it('shows a change of trust that is concurrent with the report', async () => {
    const device = server.createDevice()
    const { id } = await device.get('/me')
    let trustChange

    await runTransaction(server.pool, async transaction => {
        await createReport(transaction, id, spawnFactory.build(), START_TIME)
        trustChange = server.setTrust(device, 7)
        await vi.waitUntil(countLockWaiters, { timeout: 4000 })
    })
    await trustChange

    expect((await server.scan()).spawns).toMatchObject([{ reporterTrust: 7 }])
})
