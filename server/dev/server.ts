import {
    DEFAULT_DATABASE_URL,
    createDatabaseIfMissing,
    createTemporaryDatabase,
} from './database-admin.ts'
import { insertDevice, updateRole } from '../src/features/devices/queries.ts'
import type { Pool } from 'pg'
import { TEST_DEVICE_IDS } from './test-devices.ts'
import { buildApp } from '../src/app.ts'
import { clockRoutes } from './clock-routes.ts'
import { createAdjustableClock } from './adjustable-clock.ts'
import { createPool } from '../src/database/pool.ts'
import { hashCredential } from '../src/plugins/device-identity.ts'
import { loadConfig } from '../src/config.ts'
import { migrateDatabase } from '../src/database/migrate.ts'
import { parseArgs } from 'node:util'
import { refreshDemoData } from './demo/refresh-demo-data.ts'
import { runCommand } from '../src/cli/run-command.ts'
import { runJobs } from '../src/features/jobs/run-jobs.ts'
import { startServer } from '../src/lifecycle.ts'

const PREVIEW_ORIGINS = ['http://localhost:5173', 'http://127.0.0.1:5173']

/** An earlier run may have advanced its clock, which must not move backward for the stored data. */
const getLatestStoredTime = async (pool: Pool): Promise<number> => {
    const { rows } = await pool.query<{ time: Date | null }>(
        `SELECT greatest((SELECT max(created_at) FROM submissions),
                         (SELECT max(next_scan_at) - interval '30 seconds' FROM scan_cooldowns)) AS time`,
    )
    return rows[0]?.time?.getTime() ?? 0
}

/** --temporary uses a new database and drops it on exit. --no-demo adds no demo data. */
await runCommand(async () => {
    const { values: flags } = parseArgs({
        options: {
            temporary: { type: 'boolean' },
            'no-demo': { type: 'boolean' },
        },
    })
    const config = loadConfig({ DATABASE_URL: DEFAULT_DATABASE_URL })
    const temporaryDatabase = flags.temporary
        ? await createTemporaryDatabase(`port_${config.port}`)
        : undefined
    const databaseUrl = temporaryDatabase?.url ?? config.databaseUrl
    await createDatabaseIfMissing(databaseUrl)
    await migrateDatabase(databaseUrl)

    const pool = createPool(databaseUrl)
    const clock = createAdjustableClock()
    clock.advance(Math.max(0, (await getLatestStoredTime(pool)) - clock.now()))
    const moderator = await insertDevice(
        pool,
        hashCredential(TEST_DEVICE_IDS.moderator),
        clock.now(),
    )
    await updateRole(pool, moderator.id, 'moderator')

    const context = {
        pool,
        clock,
        config: {
            ...config,
            corsOrigins: [...config.corsOrigins, ...PREVIEW_ORIGINS],
        },
    }
    const runPeriodicJobs = async (): Promise<void> => {
        await runJobs(context)
        if (!flags['no-demo']) await refreshDemoData(context)
    }
    await runPeriodicJobs()

    const app = await buildApp(context, process.stdout)
    app.log.level = 'warn'
    await app.register(clockRoutes, { clock, onAdvance: runPeriodicJobs })
    await startServer(app, context, {
        runPeriodicJobs,
        onStopped: temporaryDatabase?.drop,
    })
    console.log(`API: ${app.listeningOrigin}`)
})
