import { loadConfig } from '../src/config.ts'
import pg from 'pg'

export const DEFAULT_DATABASE_URL =
    'postgres://postgres:postgres@localhost:5432/tallgrass_dev'

const UNDEFINED_DATABASE_SQLSTATE = '3D000'
const CONNECTION_TIMEOUT_MS = 5000

const getDatabaseName = (databaseUrl: string): string =>
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

const replaceDatabaseName = (databaseUrl: string, name: string): string =>
    Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href

const runStatement = async (
    connectionString: string,
    statement: string,
): Promise<void> => {
    const client = new pg.Client({
        connectionString,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    })
    await client.connect()
    await client.query(statement).finally(() => client.end())
}

const runAdminStatement = async (
    databaseUrl: string,
    buildStatement: (quotedName: string) => string,
): Promise<void> => {
    try {
        await runStatement(
            replaceDatabaseName(databaseUrl, 'postgres'),
            buildStatement(pg.escapeIdentifier(getDatabaseName(databaseUrl))),
        )
    } catch (error) {
        throw describeConnectionError(
            databaseUrl,
            error as NodeJS.ErrnoException,
        )
    }
}

const describeConnectionError = (
    databaseUrl: string,
    cause: NodeJS.ErrnoException,
): Error => {
    const { host, username } = new URL(databaseUrl)
    return new Error(
        `Cannot use PostgreSQL at ${host} as user "${username}": ${cause.message || cause.code}\n` +
            'Start PostgreSQL 15 or later, or set DATABASE_URL in server/.env to a login that may create databases\n' +
            '(see server/.env.example).',
        { cause },
    )
}

export const createDatabaseIfMissing = async (
    databaseUrl: string,
): Promise<void> => {
    try {
        await runStatement(databaseUrl, 'SELECT 1')
    } catch (error) {
        const cause = error as NodeJS.ErrnoException
        if (cause.code !== UNDEFINED_DATABASE_SQLSTATE)
            throw describeConnectionError(databaseUrl, cause)
        await runAdminStatement(databaseUrl, name => `CREATE DATABASE ${name}`)
    }
}

export interface TemporaryDatabase {
    url: string
    drop: () => Promise<void>
}

/** Creates an empty database beside the configured one, replacing any left by an interrupted run. */
export const createTemporaryDatabase = async (
    suffix: string,
): Promise<TemporaryDatabase> => {
    const url = replaceDatabaseName(
        loadConfig({ DATABASE_URL: DEFAULT_DATABASE_URL }).databaseUrl,
        `tallgrass_temporary_${suffix}`,
    )
    const drop = (): Promise<void> =>
        runAdminStatement(
            url,
            name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
        )
    await drop()
    await runAdminStatement(url, name => `CREATE DATABASE ${name}`)
    return { url, drop }
}
