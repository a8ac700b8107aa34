import { onTestFinished, vi } from 'vitest'
import { TestDevice } from './test-device.ts'
import { UNLIMITED_IP_VARIABLES } from './test-server.ts'
import { fileURLToPath } from 'node:url'
import { findFreePort } from './free-port.ts'
import { once } from 'node:events'
import { spawn } from 'node:child_process'

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

export const waitUntil = condition =>
    vi.waitUntil(condition, { timeout: 60_000, interval: 25 })

/** Starts Node in the server directory. The process is killed at the end of the test. */
const spawnNode = (nodeArguments, variables) => {
    const child = spawn(process.execPath, nodeArguments, {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...variables },
    })
    let output = ''
    for (const stream of [child.stdout, child.stderr])
        stream.on('data', chunk => (output += chunk))
    const result = once(child, 'close').then(([exitCode]) => ({
        exitCode,
        output,
    }))
    const stop = signal => {
        child.kill(signal)
        return result
    }
    onTestFinished(() => stop('SIGKILL'))
    return { child, result, stop }
}

export const runSourceFile = (path, commandArguments, variables) =>
    spawnNode(['--import', 'tsx', path, ...commandArguments], variables).result

/** Starts a server on a loopback port and resolves when it is healthy. */
export const startServerProcess = async (nodeArguments, variables) => {
    const port = variables.PORT ?? (await findFreePort())
    const origin = `http://127.0.0.1:${port}`
    const { child, result, stop } = spawnNode(nodeArguments, {
        ...UNLIMITED_IP_VARIABLES,
        ...variables,
        HOST: '127.0.0.1',
        PORT: port,
    })
    const isHealthy = () =>
        fetch(`${origin}/health`).then(
            response => response.ok,
            () => false,
        )
    await waitUntil(async () => {
        if (child.exitCode !== null)
            throw new Error(`the server exited: ${(await result).output}`)
        return isHealthy()
    })
    const transport = async ({ method, url, headers, payload }) => {
        const response = await fetch(origin + url, {
            method,
            headers,
            body: payload,
        })
        return {
            status: response.status,
            headers: Object.fromEntries(response.headers),
            text: await response.text(),
        }
    }
    return {
        port,
        stop,
        isHealthy,
        transport,
        createDevice: () => new TestDevice(transport),
    }
}
