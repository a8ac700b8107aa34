import { describe, expect, it } from 'vitest'
import { runSourceFile, startServerProcess } from './utils/server-process.ts'
import { TEST_DEVICE_IDS } from '../dev/test-devices.ts'
import { TestDevice } from './utils/test-device.ts'
import { createId } from './utils/factories.ts'
import { findFreePort } from './utils/free-port.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

describe('grant-moderator', () => {
    const runCommand = (...commandArguments) =>
        runSourceFile('src/cli/grant-moderator.ts', commandArguments, {
            DATABASE_URL: server.databaseUrl,
        })

    it('gives the role to the device with that code, on a running server', async () => {
        const device = server.createDevice()

        const { exitCode } = await runCommand((await device.get('/me')).id)

        expect(exitCode).toBe(0)
        expect(await device.listQueue()).toEqual([])
    })

    it('removes the role with --revoke', async () => {
        const device = await server.createModerator()
        await device.listQueue()

        await runCommand((await device.get('/me')).id, '--revoke')

        expect((await device.send('GET', '/moderation/queue')).status).toBe(403)
    })

    it.each([
        [createId(), 'No device has the code'],
        ['moderator', 'Usage:'],
    ])('fails for the code %s with "%s"', async (deviceCode, message) => {
        expect(await runCommand(deviceCode)).toEqual({
            exitCode: 1,
            output: expect.stringContaining(message),
        })
    })
})

describe('the production entry point', () => {
    it('has no demo data, clock route or test moderator', async () => {
        const { transport } = await startServerProcess(
            ['--import', 'tsx', 'src/server.ts'],
            { DATABASE_URL: server.databaseUrl },
        )
        const device = new TestDevice(transport, TEST_DEVICE_IDS.moderator)

        expect(await server.countRows('devices')).toBe(0)
        expect(
            (await device.send('POST', '/dev/clock', { advanceSeconds: 1 }))
                .status,
        ).toBe(404)
        expect((await device.get('/me')).role).toBe('player')
    })

    it('exits with one line that names an invalid variable', async () => {
        expect(
            await runSourceFile('src/server.ts', [], {
                DATABASE_URL: server.databaseUrl,
                PORT: 'http',
            }),
        ).toEqual({
            exitCode: 1,
            output: expect.stringMatching(/^.*PORT.*\n$/),
        })
    })
})

describe('the dev entry point', () => {
    it('exits with the fix when PostgreSQL is unreachable', async () => {
        const DATABASE_URL = `postgres://postgres@127.0.0.1:${await findFreePort()}/tallgrass`

        expect(
            await runSourceFile('dev/server.ts', [], { DATABASE_URL }),
        ).toEqual({
            exitCode: 1,
            output: expect.stringContaining('set DATABASE_URL'),
        })
    })
})
