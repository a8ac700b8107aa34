import { UUID_PATTERN } from '../plugins/validation.ts'
import { createPool } from '../database/pool.ts'
import { loadConfig } from '../config.ts'
import { parseArgs } from 'node:util'
import { runCommand } from './run-command.ts'
import { updateRole } from '../features/devices/queries.ts'

await runCommand(async () => {
    const { values, positionals } = parseArgs({
        options: { revoke: { type: 'boolean' } },
        allowPositionals: true,
    })
    const deviceCode = positionals[0]?.trim() ?? ''
    if (positionals.length !== 1 || !UUID_PATTERN.test(deviceCode)) {
        throw new Error(
            "Usage: npm run grant-moderator -- <device code> [--revoke]\nThe device code is the UUID in the app's Settings.",
        )
    }
    const role = values.revoke ? 'player' : 'moderator'
    const pool = createPool(loadConfig().databaseUrl)
    const isUpdated = await updateRole(pool, deviceCode, role).finally(() =>
        pool.end(),
    )
    if (!isUpdated) {
        throw new Error(`No device has the code ${deviceCode}.`)
    }
    console.log(`Device ${deviceCode} has the role ${role}.`)
})
