import baseConfig from '../../playwright.config'
import { createWebServers } from '../support/environment'

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
]

export default {
    ...baseConfig,
    testDir: '.',
    globalSetup: './advance-to-next-hour.ts',
    testMatch: '*.capture.ts',
    outputDir: '../../test-results',
    timeout: 600_000,
    workers: 2,
    webServer: createWebServers({ hasDemoData: true }),
    projects: ['dark', 'light'].flatMap(colorScheme =>
        VIEWPORTS.map(viewport => ({
            name: `${colorScheme}-${viewport.width}`,
            use: {
                colorScheme,
                viewport,
                contextOptions: { reducedMotion: 'reduce' },
            },
        })),
    ),
}
