import { createTestServer, launchApp, press, typeText } from './render-app'
import { moveFromOrigin, placeFactory } from '../../test-data/factories'
import { screen } from '@testing-library/react-native'

export const PLACES = {
    nearStop: placeFactory.build({
        name: 'Fern Fountain',
        ...moveFromOrigin(30),
    }),
    farStop: placeFactory.build({
        name: 'Café Müller',
        ...moveFromOrigin(300),
    }),
    gym: placeFactory.build({
        kind: 'gym',
        name: 'Old Tower',
        ...moveFromOrigin(0, 120),
    }),
    powerSpot: placeFactory.build({
        kind: 'powerSpot',
        name: 'Substation',
        ...moveFromOrigin(-200),
    }),
}

export const createServerWithPlaces = async () => {
    const server = createTestServer()
    for (const place of Object.values(PLACES)) await server.addPlace(place)
    return server
}

export const listOwnReports = async client =>
    (await client.get('/me/reports')).data.reports

export const openForm = async typeLabel => {
    await press('tab', 'Report')
    await press('radio', typeLabel)
}

/** Launches the app among PLACES and opens one form. */
export const launchForm = async (typeLabel, options = {}) => {
    const app = await launchApp({
        server: await createServerWithPlaces(),
        ...options,
    })
    await openForm(typeLabel)
    return app
}

export const pickSpecies = async (name, buttonName = 'Choose species') => {
    await press('button', buttonName)
    await typeText('Name or dex number', name)
    await press('button', name)
}

/** Sends the open form and returns the newest stored report. */
export const sendReport = async (client, buttonName = 'Send report') => {
    await press('button', buttonName)
    return (await listOwnReports(client))[0]
}

export const getPinCoordinate = () =>
    screen.queryByRole('img', { name: 'Pin' })?.props.coordinate
