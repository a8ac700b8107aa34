import { describe, expect, it, onTestFinished } from 'vitest'
import { buildLiveSpawn } from '../utils/concurrency-tests.ts'
import { createId } from '../utils/factories.ts'
import { expectSuccess } from '../utils/test-device.ts'
import { setUpFaultEnvironment } from './fault-environment.ts'
import { waitUntil } from '../utils/server-process.ts'

const environment = setUpFaultEnvironment()

const DEVICE_COUNT = 12
const REPORTS_PER_DEVICE = 25
const REPORT_COUNT_BEFORE_FAULT = 40

/** fetch rejects with a TypeError when the connection fails. */
const ignoreConnectionError = error => {
    if (!(error instanceof TypeError)) throw error
}

/** Like the app's Retry, each device repeats a report with the same id until it is acknowledged. */
const startWriteLoad = async server => {
    const template = await buildLiveSpawn(server)
    const load = { acknowledgedIds: [], failureCount: 0 }
    let isCancelled = false
    onTestFinished(() => (isCancelled = true))

    const attemptReport = async (device, spawn) => {
        const response = await device.report(spawn).catch(ignoreConnectionError)
        if (response === undefined || response.status === 503) {
            load.failureCount++
            return isCancelled
        }
        load.acknowledgedIds.push((await expectSuccess(response)).id)
        return true
    }
    load.completion = Promise.all(
        Array.from({ length: DEVICE_COUNT }, async (_, deviceIndex) => {
            const device = server.createDevice()
            for (let index = 0; index < REPORTS_PER_DEVICE; index++) {
                const speciesId = deviceIndex * REPORTS_PER_DEVICE + index + 1
                const spawn = { ...template, id: createId(), speciesId }
                await waitUntil(() => attemptReport(device, spawn))
            }
        }),
    )
    await waitUntil(
        () => load.acknowledgedIds.length >= REPORT_COUNT_BEFORE_FAULT,
    )
    return load
}

const restartDatabase = mode => async (_, waitForFailure) => {
    await environment.stopDatabase(mode)
    await waitForFailure()
    await environment.startDatabase()
}

const restartServer = signal => async (server, waitForFailure) => {
    await server.stop(signal)
    await waitForFailure()
    await environment.startServer({ PORT: server.port })
}

describe('under write load', () => {
    it.each([
        ['a restart of PostgreSQL', restartDatabase('fast')],
        ['a crash of PostgreSQL', restartDatabase('immediate')],
        ['a restart of the server', restartServer('SIGTERM')],
        ['a crash of the server', restartServer('SIGKILL')],
    ])(
        '%s loses no acknowledged report and duplicates no retried one',
        async (_, injectFault) => {
            const server = await environment.startServer()
            const load = await startWriteLoad(server)

            await injectFault(server, () =>
                waitUntil(() => load.failureCount > 0),
            )
            await load.completion

            const { spawns } = await expectSuccess(server.createDevice().scan())
            expect(load.acknowledgedIds).toHaveLength(
                DEVICE_COUNT * REPORTS_PER_DEVICE,
            )
            expect(spawns.map(({ id }) => id).sort()).toEqual(
                load.acknowledgedIds.toSorted(),
            )
            expect(
                await environment.query('SELECT id FROM reports'),
            ).toHaveLength(spawns.length)
        },
    )
})
