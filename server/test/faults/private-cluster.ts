import { execFile } from 'node:child_process'
import { findFreePort } from '../utils/free-port.ts'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { tmpdir } from 'node:os'

/** PostgreSQL refuses to run as root. */
const runAsDatabaseUser = (...command) => {
    const [file, ...commandArguments] =
        process.getuid() === 0
            ? ['runuser', '-u', 'postgres', '--', ...command]
            : command
    return promisify(execFile)(file, commandArguments, { cwd: tmpdir() })
}

/** Finds the program in the directory PG_BIN, or else on PATH. */
const runPostgresProgram = (name, ...commandArguments) =>
    runAsDatabaseUser(join(process.env.PG_BIN ?? '', name), ...commandArguments)

export const getClusterUrl = ({ port }, databaseName) =>
    `postgres://postgres@127.0.0.1:${port}/${databaseName}`

/** Does nothing if the cluster is running. */
export const startCluster = ({ directory, port }) =>
    runPostgresProgram('pg_ctl', 'status', '-D', directory).catch(() =>
        runPostgresProgram(
            'pg_ctl',
            'start',
            '-w',
            '-D',
            directory,
            '-l',
            join(directory, 'log'),
            '-o',
            `-p ${port} -h 127.0.0.1 -k ${directory}`,
        ),
    )

/** The mode "fast" is a clean shutdown; "immediate" is a crash, which needs recovery. */
export const stopCluster = ({ directory }, mode) =>
    runPostgresProgram('pg_ctl', 'stop', '-w', '-D', directory, '-m', mode)

export const createCluster = async () => {
    const { stdout } = await runAsDatabaseUser(
        'mktemp',
        '-d',
        join(tmpdir(), 'tallgrass-faults.XXXXXX'),
    )
    const cluster = { directory: stdout.trim(), port: await findFreePort() }
    await runPostgresProgram(
        'initdb',
        '-D',
        cluster.directory,
        '-U',
        'postgres',
        '-A',
        'trust',
        '-E',
        'UTF8',
        '--no-locale',
        '--no-sync',
    ).catch(cause => {
        throw new Error(
            'initdb failed; put it on PATH or set PG_BIN to its directory',
            { cause },
        )
    })
    return cluster
}
