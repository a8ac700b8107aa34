import {
    API_URL,
    PREVIEW_URL,
    getLaunchOptions,
} from './e2e/support/environment'
import { defineConfig } from '@playwright/test'

export default defineConfig({
    testDir: 'e2e',
    // The tests share the server's clock.
    workers: 1,
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        colorScheme: 'dark',
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
        screenshot: 'only-on-failure',
    },
    webServer: [
        {
            command: 'node --import tsx dev/server.ts --temporary --no-demo',
            cwd: 'server',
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
            url: PREVIEW_URL,
            env: { VITE_API_URL: API_URL },
            timeout: 300_000,
        },
    ],
})
