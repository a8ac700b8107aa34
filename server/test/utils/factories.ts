import { Factory } from 'fishery'
import { MINUTE_MS } from '../../src/rules/limits.ts'

export const START_TIME = Date.parse('2027-03-10T12:00:00Z')
export const ORIGIN = { lat: 52.52, lon: 13.405 }
export const PERFECT_IVS = { ivAtk: 15, ivDef: 15, ivSta: 15 }

const METERS_PER_DEGREE = 111_195.08

/** Returns the point that is northM and eastM meters from origin. */
export const offsetPoint = (northM, eastM = 0, { lat, lon } = ORIGIN) => ({
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
})

/** Takes [northM, eastM] offsets from ORIGIN. */
export const buildPolygon = offsets =>
    offsets.map(([northM, eastM]) => offsetPoint(northM, eastM))

export const buildSquare = halfSideM =>
    buildPolygon([
        [-halfSideM, -halfSideM],
        [-halfSideM, halfSideM],
        [halfSideM, halfSideM],
        [halfSideM, -halfSideM],
    ])

export const ANTIMERIDIAN_SQUARE = [
    { lat: -16.81, lon: 179.99 },
    { lat: -16.81, lon: -179.99 },
    { lat: -16.79, lon: -179.99 },
    { lat: -16.79, lon: 179.99 },
]

export const formatMinutesAfterStart = (minutes, seconds = 0) =>
    new Date(START_TIME + minutes * MINUTE_MS + seconds * 1000)
        .toISOString()
        .replace('.000Z', 'Z')

let idCount = 0

export const createId = () =>
    `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`

const defineFactory = fields =>
    Factory.define(() => ({ id: createId(), ...fields }))

export const spawnFactory = defineFactory({
    type: 'spawn',
    ...ORIGIN,
    speciesId: 184,
    despawnAt: formatMinutesAfterStart(10),
})

export const raidFactory = defineFactory({
    type: 'raid',
    tier: '5',
    startAt: formatMinutesAfterStart(5),
})

export const questFactory = defineFactory({
    type: 'quest',
    task: 'Catch 5 Pokémon',
    rewardType: 'dust',
    rewardRef: 'stardust',
})

export const invasionFactory = defineFactory({
    type: 'invasion',
    kind: 'grunt',
    endAt: formatMinutesAfterStart(30),
})

export const lureFactory = defineFactory({
    type: 'lure',
    kind: 'mossy',
    endAt: formatMinutesAfterStart(30),
})

export const gymStateFactory = defineFactory({
    type: 'gym',
    team: 'blue',
    openSlots: 4,
    defenders: [],
})

export const weatherFactory = defineFactory({
    type: 'weather',
    ...ORIGIN,
    condition: 'rain',
})

export const placeFactory = defineFactory({
    kind: 'stop',
    name: 'Neptune Fountain',
    ...ORIGIN,
})

export const watchFactory = Factory.define(() => ({
    kind: 'species',
    value: '184',
    area: buildSquare(300),
}))

/** Returns count spawns of different species, which never merge. */
export const buildDistinctSpawns = (count, fields = {}) =>
    Array.from({ length: count }, (_, index) =>
        spawnFactory.build({ speciesId: index + 1, ...fields }),
    )

/** The report types that belong to a place, with the kind of place and the list of a scan. */
export const PLACE_REPORT_TYPES = [
    { type: 'raid', factory: raidFactory, kind: 'gym', list: 'raids' },
    { type: 'quest', factory: questFactory, kind: 'stop', list: 'quests' },
    {
        type: 'invasion',
        factory: invasionFactory,
        kind: 'stop',
        list: 'invasions',
    },
    { type: 'lure', factory: lureFactory, kind: 'stop', list: 'lures' },
    { type: 'gym', factory: gymStateFactory, kind: 'gym', list: 'gymStates' },
]
