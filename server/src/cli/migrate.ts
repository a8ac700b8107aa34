import { loadConfig } from '../config.ts'
import { migrateDatabase } from '../database/migrate.ts'
import { runCommand } from './run-command.ts'

await runCommand(async () => {
    const names = await migrateDatabase(loadConfig().databaseUrl)
    console.log(
        names.length > 0
            ? `Applied ${names.join(', ')}.`
            : 'No pending migrations.',
    )
})
