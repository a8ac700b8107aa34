import path from 'node:path'
import which from 'which'

const PROJECT_DIRECTORY = path.join(__dirname, '../..')
const BASE_PORT = Number(process.env.E2E_PORT ?? 3100)

export const API_URL = `http://127.0.0.1:${BASE_PORT}`
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 1}`

export const getLaunchOptions = () => {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        ['chromium', 'chromium-browser', 'google-chrome']
            .map(name => which.sync(name, { nothrow: true }))
            .find(Boolean)
    if (!executablePath)
        throw new Error(
            'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
        )
    return {
        executablePath,
        args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    }
}

/** The API on a temporary database, and a production build of the preview. */
export const createWebServers = ({ hasDemoData }) => [
    {
        command: `node --import tsx dev/server.ts --temporary ${hasDemoData ? '' : '--no-demo'}`,
        cwd: path.join(PROJECT_DIRECTORY, 'server'),
        url: `${API_URL}/health`,
        env: {
            PORT: new URL(API_URL).port,
            HOST: '127.0.0.1',
            CORS_ORIGINS: PREVIEW_URL,
            IP_REQUEST_LIMIT: '100000',
            IP_NEW_DEVICE_LIMIT: '100000',
        },
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
        command: `vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
        cwd: PROJECT_DIRECTORY,
        url: PREVIEW_URL,
        env: { VITE_API_URL: API_URL },
        timeout: 300_000,
    },
]
