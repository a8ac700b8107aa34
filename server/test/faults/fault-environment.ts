import { afterEach, beforeEach, inject } from 'vitest'
import { getClusterUrl, startCluster, stopCluster } from './private-cluster.ts'
import pg from 'pg'
import { randomUUID } from 'node:crypto'
import { startServerProcess } from '../utils/server-process.ts'

const queryOnce = async (databaseUrl, text) => {
    const client = new pg.Client(databaseUrl)
    await client.connect()
    return (await client.query(text).finally(() => client.end())).rows
}

/** Gives each test an empty database in the private cluster. */
export const setUpFaultEnvironment = () => {
    const cluster = inject('cluster')
    const environment = {
        startDatabase: () => startCluster(cluster),
        stopDatabase: mode => stopCluster(cluster, mode),
        query: text => queryOnce(environment.databaseUrl, text),
        startServer: (variables = {}) =>
            startServerProcess(['dist/server.js'], {
                ...variables,
                DATABASE_URL: environment.databaseUrl,
            }),
    }

    beforeEach(async () => {
        const name = `test_${randomUUID().slice(0, 8)}`
        await queryOnce(
            getClusterUrl(cluster, 'postgres'),
            `CREATE DATABASE ${name}`,
        )
        environment.databaseUrl = getClusterUrl(cluster, name)
    })
    afterEach(() => startCluster(cluster))

    return environment
}
