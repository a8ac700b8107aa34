/** X-Device-Id values of the preview's devices. Only the dev entry point gives one of them a role. */
export const TEST_DEVICE_IDS = {
    'player-1': '00000000-0000-4000-8000-000000000001',
    'player-2': '00000000-0000-4000-8000-000000000002',
    'player-3': '00000000-0000-4000-8000-000000000003',
    moderator: '00000000-0000-4000-8000-0000000000ff',
}

/** Golden Gate Park, inside the preview's offline street map. */
export const DEMO_CENTER = { lat: 37.7703, lon: -122.4553 }
