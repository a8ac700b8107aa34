import {
    buildLiveSpawn,
    defineConcurrencyTests,
} from '../utils/concurrency-tests.ts'
import { describe, expect, it } from 'vitest'
import { setUpFaultEnvironment } from './fault-environment.ts'

const environment = setUpFaultEnvironment()

/** Both processes apply the migrations and run the periodic jobs as they start. */
const startTwoServers = () =>
    Promise.all([environment.startServer(), environment.startServer()])

describe('simultaneous requests to two server processes', () => {
    defineConcurrencyTests(startTwoServers)

    it('jobs credit each ended report once', async () => {
        const server = await environment.startServer()
        const reporter = server.createDevice()
        for (let speciesId = 1; speciesId <= 20; speciesId++)
            await reporter.addReport(
                await buildLiveSpawn(server, { speciesId }),
            )
        await server.stop('SIGTERM')
        await environment.query(
            "UPDATE reports SET end_at = end_at - interval '1 hour'",
        )

        const servers = await startTwoServers()
        await Promise.all(servers.map(({ stop }) => stop('SIGTERM')))

        expect(await environment.query('SELECT trust FROM devices')).toEqual([
            { trust: 70 },
        ])
    })
})
