import {
    PREVIEW_URL,
    createWebServers,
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
    webServer: createWebServers({ hasDemoData: false }),
})
