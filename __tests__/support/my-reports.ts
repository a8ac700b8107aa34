import { flushUpdates, launchApp, press } from './render-app'
import { createServerWithPlaces } from './report-form'

export const openMyReports = async () => {
    await press('tab', 'Report')
    await press('button', 'My reports')
    await flushUpdates()
}

/** Launches the app, posts reports from its device and opens My reports. */
export const launchMyReports = async (...reports) => {
    const app = await launchApp({ server: await createServerWithPlaces() })
    for (const report of reports) await app.client.post('/reports', report)
    await openMyReports()
    return app
}
