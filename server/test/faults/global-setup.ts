import { createCluster, startCluster, stopCluster } from './private-cluster.ts'
import { execFileSync } from 'node:child_process'
import { rm } from 'node:fs/promises'

/** Builds the server and starts a PostgreSQL cluster that only these tests use. */
export const setup = async project => {
    execFileSync('npm', ['run', 'build'], {
        cwd: project.config.root,
        stdio: 'inherit',
    })
    const cluster = await createCluster()
    await startCluster(cluster)
    project.provide('cluster', cluster)
    return async () => {
        await stopCluster(cluster, 'immediate').finally(() =>
            rm(cluster.directory, { recursive: true }),
        )
    }
}
