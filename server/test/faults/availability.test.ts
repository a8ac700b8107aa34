import { countOutcomes, getOutcome } from '../utils/test-device.ts'
import { describe, expect, it, onTestFinished } from 'vitest'
import { MAX_WAITING_QUERY_COUNT } from '../../src/plugins/load-shedding.ts'
import { buildLiveSpawn } from '../utils/concurrency-tests.ts'
import { lockTable } from '../utils/table-lock.ts'
import { setUpFaultEnvironment } from './fault-environment.ts'
import { waitUntil } from '../utils/server-process.ts'

const environment = setUpFaultEnvironment()

const lockTableUntilTestEnds = async table => {
    const lock = await lockTable(environment.databaseUrl, table)
    onTestFinished(lock.release)
    return lock
}

describe('while PostgreSQL is down', () => {
    it('reads, writes and the health check get a 503', async () => {
        const server = await environment.startServer()
        const device = server.createDevice()
        const spawn = await buildLiveSpawn(server)
        await device.get('/me')

        await environment.stopDatabase('fast')

        const responses = [
            await device.send('GET', '/health'),
            await device.scan(),
            await device.report(spawn),
            await device.deleteData(),
        ]
        expect(countOutcomes(responses)).toEqual({ unavailable: 4 })
    })

    it('a scan does not consume the cooldown', async () => {
        const server = await environment.startServer()
        const device = server.createDevice()
        await device.get('/me')
        await environment.stopDatabase('fast')
        await device.scan()

        await environment.startDatabase()

        expect(getOutcome(await device.scan())).toBe(200)
    })
})

describe('on SIGTERM', () => {
    it('the server refuses new connections, finishes a pending report and exits with 0', async () => {
        const server = await environment.startServer()
        const spawn = await buildLiveSpawn(server)
        const lock = await lockTableUntilTestEnds('confirmations')
        const pendingReport = server.createDevice().report(spawn)
        await lock.waitForBlockedStatement()

        const result = server.stop('SIGTERM')
        await waitUntil(async () => !(await server.isHealthy()))
        await lock.release()

        expect(getOutcome(await pendingReport)).toBe(201)
        expect(await result).toMatchObject({ exitCode: 0 })
    })

    it('the server exits with 0 while PostgreSQL is down', async () => {
        const server = await environment.startServer()
        await environment.stopDatabase('fast')

        expect(await server.stop('SIGTERM')).toMatchObject({ exitCode: 0 })
    })
})

describe('under overload', () => {
    it('excess requests get a 503 while the queued ones still wait, and the server recovers', async () => {
        const server = await environment.startServer()
        const device = server.createDevice()
        await device.get('/me')
        const lock = await lockTableUntilTestEnds('devices')

        const requests = Array.from(
            { length: 2 * MAX_WAITING_QUERY_COUNT },
            () => device.send('GET', '/me'),
        )

        expect(await Promise.race(requests)).toMatchObject({
            status: 503,
            headers: { 'retry-after': '1' },
            body: { message: 'the server is overloaded' },
        })
        await lock.release()
        expect(Object.keys(countOutcomes(await Promise.all(requests)))).toEqual(
            ['200', 'unavailable'],
        )
        expect(getOutcome(await device.scan())).toBe(200)
    })
})
