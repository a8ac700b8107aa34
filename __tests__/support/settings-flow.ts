import { ORIGIN } from '../../test-data/factories'
import { press } from './render-app'

export const PARK_AREA = {
    id: 'park',
    name: 'The park',
    active: true,
    shape: 'circle',
    center: ORIGIN,
    radiusM: 300,
}

/** Stored slices of a player with alerts on, who watches Azumarill in PARK_AREA. */
export const WATCHING_SLICES = {
    areas: { areas: [PARK_AREA] },
    alerts: {
        isRequested: true,
        pushToken: 'stored-token',
        rules: [{ kind: 'species', value: '184' }],
        syncedFingerprint: null,
    },
}

export const openSettings = async () => {
    await press('button', 'Menu')
    await press('button', /^Settings/)
}

export const openAlerts = async () => {
    await openSettings()
    await press('button', /^Alerts/)
}
