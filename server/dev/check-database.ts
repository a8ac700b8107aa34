import {
    DEFAULT_DATABASE_URL,
    createDatabaseIfMissing,
} from './database-admin.ts'
import { loadConfig } from '../src/config.ts'
import { runCommand } from '../src/cli/run-command.ts'

await runCommand(() =>
    createDatabaseIfMissing(
        loadConfig({ DATABASE_URL: DEFAULT_DATABASE_URL }).databaseUrl,
    ),
)
