import { buildApp } from './app.ts'
import { createPool } from './database/pool.ts'
import { loadConfig } from './config.ts'
import { migrateDatabase } from './database/migrate.ts'
import { runCommand } from './cli/run-command.ts'
import { runJobs } from './features/jobs/run-jobs.ts'
import { startServer } from './lifecycle.ts'
import { systemClock } from './clock.ts'

await runCommand(async () => {
    const config = loadConfig()
    await migrateDatabase(config.databaseUrl)
    const context = {
        config,
        clock: systemClock,
        pool: createPool(config.databaseUrl),
    }
    await startServer(await buildApp(context, process.stdout), context, {
        runPeriodicJobs: () => runJobs(context),
    })
})
