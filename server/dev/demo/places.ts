import type { PlaceKind } from '../../src/rules/types.ts'

type DemoPlace = [kind: PlaceKind, name: string, lat: number, lon: number]

/** Names and positions of landmarks: © OpenStreetMap contributors, ODbL. The kinds are arbitrary. */
const LANDMARKS: DemoPlace[] = [
    ['gym', 'Conservatory of Flowers', 37.7726, -122.46022],
    ['gym', 'Kezar Stadium', 37.76687, -122.45601],
    ['gym', 'Sharon Meadow', 37.76937, -122.45797],
    ['gym', 'Panhandle', 37.77245, -122.44663],
    ['gym', 'Buena Vista Park', 37.76836, -122.44128],
    ['gym', 'Alamo Square', 37.77636, -122.4347],
    ['stop', 'Booksmith', 37.76984, -122.44939],
    ['stop', 'Grattan Playground', 37.7626, -122.4515],
    ['stop', 'Angelo Rossi Park', 37.77878, -122.45747],
    ['stop', 'Tank Hill', 37.76012, -122.44762],
    ['stop', 'Randall Museum', 37.76438, -122.43788],
    ['stop', 'Duboce Park', 37.76991, -122.43222],
    ['portal', 'Sutro Tower', 37.75526, -122.45285],
    ['portal', 'Painted Ladies', 37.7762, -122.43275],
    ['powerSpot', 'Corona Heights Park', 37.76464, -122.43937],
]

const FICTIONAL_PLACES: DemoPlace[] = [
    ['gym', 'Old Music Pavilion', 37.77318, -122.4556],
    ['gym', 'Rose Garden Gate', 37.76905, -122.45215],
    ['stop', 'Fern Fountain', 37.7689, -122.45505],
    ['stop', 'Lily Pond Bench', 37.77095, -122.4582],
    ['stop', 'Corner Mural', 37.7702, -122.45245],
    ['stop', 'Oak Woodland Trail Sign', 37.77265, -122.45745],
    ['stop', 'Little Free Library', 37.77215, -122.45255],
    ['stop', 'Stone Footbridge', 37.76785, -122.45745],
    ['stop', 'Mosaic Steps', 37.7672, -122.45335],
    ['stop', 'Sundial', 37.7742, -122.45405],
    ['portal', 'Bronze Plaque', 37.77185, -122.45465],
    ['powerSpot', 'Tennis Center', 37.77015, -122.4592],
    ['powerSpot', 'Bike Rental Kiosk', 37.76795, -122.4541],
]

export const DEMO_PLACES = [...FICTIONAL_PLACES, ...LANDMARKS].map(
    ([kind, name, lat, lon]) => ({ kind, name, lat, lon }),
)

export const EVENT_STOP = {
    kind: 'stop',
    name: 'Community Day Tent',
    lat: 37.77105,
    lon: -122.45665,
} as const
export const SUGGESTED_PLACE = {
    kind: 'stop',
    name: 'Painted Utility Box',
    lat: 37.77135,
    lon: -122.45325,
} as const
