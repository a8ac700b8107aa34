import { concurrently } from 'concurrently'
import { existsSync } from 'node:fs'
import { spawnSync } from 'node:child_process'

const startServices = async (): Promise<number> => {
    if (!existsSync('server/node_modules')) {
        console.error(
            'The server’s packages are missing. Run: npm ci --prefix server',
        )
        return 1
    }
    // Checked first, so that an unreachable database prints one message and starts nothing.
    const check = spawnSync(
        process.execPath,
        ['--import', 'tsx', 'dev/check-database.ts'],
        { cwd: 'server', stdio: 'inherit' },
    )
    if (check.status !== 0) return 1

    console.log(
        'Preview: http://localhost:5173\nMetro:   http://localhost:8081\nCtrl-C stops everything.\n',
    )
    const { result } = concurrently(
        [
            { name: 'api', command: 'npm run --silent dev --prefix server' },
            {
                name: 'metro',
                command: 'npm run --silent start -- --no-interactive',
            },
            { name: 'preview', command: 'npm run --silent preview' },
        ],
        { killOthersOn: ['success', 'failure'] },
    )
    return result.then(
        () => 0,
        () => 1,
    )
}

startServices().then(exitCode => (process.exitCode = exitCode))
