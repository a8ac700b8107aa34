const CENTER = { lat: 52.52, lon: 13.405 }
const CIRCLE = { shape: 'circle', center: CENTER, radiusM: 300 }
const STOP = {
    ...CENTER,
    id: 'stop-1',
    name: 'Fern Fountain',
    refId: 'place-1',
}

/** The state that version 1 stores, by slice. Installed apps hold this data: add a migration instead of editing it. */
export const VERSION_1_SLICES = {
    alerts: {
        isRequested: true,
        pushToken: 'token',
        rules: [
            { kind: 'species', value: '147', minIvPercent: 90 },
            { kind: 'raidTier', value: 'mega' },
        ],
        syncedFingerprint: 'fingerprint',
    },
    areas: {
        areas: [
            { ...CIRCLE, id: 'area-1', name: 'Lunch loop', active: true },
            {
                id: 'area-2',
                name: 'The park',
                active: false,
                shape: 'polygon',
                points: [
                    CENTER,
                    { lat: 52.53, lon: 13.405 },
                    { lat: 52.53, lon: 13.41 },
                ],
            },
        ],
    },
    clock: { offsetMs: -4000, nextScanAt: 1_804_680_030_000 },
    feed: {
        places: [
            { ...CENTER, id: 'place-1', kind: 'stop', name: 'Fern Fountain' },
        ],
        reports: [
            {
                ...CENTER,
                id: 'report-1',
                type: 'spawn',
                speciesId: 184,
                reportedAt: '2027-03-10T12:00:00.000Z',
                despawnAt: '2027-03-10T12:10:00.000Z',
                endAt: '2027-03-10T12:10:00.000Z',
                reporterTrust: 50,
                isOwn: false,
            },
        ],
        lastScan: { at: 1_804_680_000_000, shape: CIRCLE, isTruncated: false },
        evaluatedAt: 1_804_680_000_000,
    },
    filters: {
        speciesKeys: ['184'],
        minIv: 80,
        minLevel: 10,
        league: 'great1500',
        maxRank: 50,
        includesEvolutions: false,
        raidTiers: ['5'],
        maxOnly: true,
        rewardTypes: ['dust'],
        invasionKinds: ['leader'],
        hiddenKinds: ['quest'],
    },
    layers: { weather: true, grid: true, routes: false },
    routes: {
        savedRoutes: [
            {
                id: 'route-1',
                name: 'Evening walk',
                order: 'beatTimers',
                stops: [STOP],
                distanceM: 1112,
                durationS: 1001,
                geometry: {
                    type: 'LineString',
                    coordinates: [
                        [13.405, 52.53],
                        [13.405, 52.52],
                    ],
                },
            },
        ],
        draft: { stops: [STOP], order: 'beatTimers', sourceRouteId: 'route-1' },
    },
    settings: {
        isOnboarded: true,
        units: 'imperial',
        mapStyle: 'hybrid',
        theme: 'light',
        radiusM: 800,
        recentSpeciesKeys: ['184'],
    },
    viewport: { camera: { center: CENTER, zoom: 16 } },
}
