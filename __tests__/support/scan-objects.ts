import { createTestServer, launchApp, press } from './render-app'

/** Adds places and reports from other devices, launches the app and scans them. */
export const launchAndScan = async ({
    places = [],
    reports = [],
    server = createTestServer(),
    ...launchOptions
} = {}) => {
    for (const place of places) await server.addPlace(place)
    for (const report of reports) await server.addReport(report)
    const app = await launchApp({ server, ...launchOptions })
    await press('button', 'Scan now')
    return app
}
