import type {
    Place,
    PlaceReportInput,
    SpawnInput,
} from '../../src/rules/types.ts'
import { DEMO_CENTER } from '../test-devices.ts'
import { MINUTE_MS } from '../../src/rules/limits.ts'
import { formatTime } from '../../src/rules/time.ts'
import { randomInt } from 'node:crypto'

export const LOW_TRUST_SPECIES_ID = 133
/** Species that are reported falsely, with the number of flags that each report gets. */
export const FLAG_COUNTS = new Map([
    [201, 1],
    [150, 3],
])

type SpawnTemplate = Omit<SpawnInput, 'type' | 'lat' | 'lon' | 'despawnAt'>
type WithoutPlace<Input> = Input extends unknown
    ? Omit<Input, 'placeId'>
    : never
type PlaceTemplate = WithoutPlace<PlaceReportInput>

/** Meters east and north of DEMO_CENTER. */
type Offset = [eastM: number, northM: number]

/** They cover each combination of known and unknown stats, and each state of trust and flags. */
export const NEARBY_SPAWNS: [SpawnTemplate, Offset][] = [
    [
        { speciesId: 443, level: 20, ivAtk: 15, ivDef: 15, ivSta: 15 },
        [-110, -20],
    ],
    [{ speciesId: 258, level: 18, ivAtk: 0, ivDef: 14, ivSta: 14 }, [105, 75]],
    [{ speciesId: 4, level: 27, ivAtk: 13, ivDef: 10, ivSta: 14 }, [185, -150]],
    [{ speciesId: 374, level: 12, ivAtk: 1, ivDef: 15, ivSta: 13 }, [-60, 195]],
    [{ speciesId: LOW_TRUST_SPECIES_ID }, [-100, -255]],
    [{ speciesId: 147, level: 20, cp: 540 }, [165, 325]],
    [{ speciesId: 37, form: 'Alola', isDespawnEstimated: true }, [-285, 175]],
    [{ speciesId: 1, level: 31, ivAtk: 9, ivDef: 12, ivSta: 7 }, [-285, -230]],
    [{ speciesId: 25, level: 8, ivAtk: 14, ivDef: 15, ivSta: 14 }, [305, 120]],
    [{ speciesId: 201 }, [85, -420]],
    [{ speciesId: 150 }, [-200, -400]],
]

const COMMON_SPECIES_IDS = [
    7, 16, 19, 43, 63, 66, 74, 92, 129, 152, 179, 183, 246, 280, 307, 333, 363,
    396, 532, 607, 661, 704,
]

const DEGREES_PER_METER = 1 / 111_195

const formatMinutesAhead = (now: number, minutes: number): string =>
    formatTime(now + minutes * MINUTE_MS)

export const createCommonSpawn = (): SpawnTemplate => ({
    speciesId: COMMON_SPECIES_IDS[randomInt(COMMON_SPECIES_IDS.length)]!,
    level: randomInt(1, 31),
    ivAtk: randomInt(16),
    ivDef: randomInt(16),
    ivSta: randomInt(16),
})

export const createDistantOffset = (): Offset => {
    const bearing = Math.random() * 2 * Math.PI
    const distanceM = randomInt(520, 1100)
    return [distanceM * Math.sin(bearing), distanceM * Math.cos(bearing)]
}

export const buildSpawn = (
    template: SpawnTemplate,
    [eastM, northM]: Offset,
    now: number,
): SpawnInput => ({
    ...template,
    type: 'spawn',
    lat: DEMO_CENTER.lat + northM * DEGREES_PER_METER,
    lon:
        DEMO_CENTER.lon +
        (eastM * DEGREES_PER_METER) /
            Math.cos((DEMO_CENTER.lat * Math.PI) / 180),
    despawnAt: formatMinutesAhead(
        now,
        template.isDespawnEstimated ? 15 : randomInt(6, 45),
    ),
})

const buildPlaceTemplates = (now: number): Record<string, PlaceTemplate[]> => ({
    'Old Music Pavilion': [
        {
            type: 'raid',
            tier: '5',
            bossSpeciesId: 384,
            startAt: formatMinutesAhead(now, -13),
        },
        {
            type: 'gym',
            team: 'red',
            openSlots: 3,
            defenders: [
                { speciesId: 242, cp: 2757 },
                { speciesId: 143, cp: 3225 },
                { speciesId: 376 },
            ],
        },
    ],
    'Sharon Meadow': [
        { type: 'raid', tier: '3', startAt: formatMinutesAhead(now, 12) },
        {
            type: 'gym',
            team: 'blue',
            openSlots: 5,
            defenders: [{ speciesId: 131, cp: 2410 }],
        },
    ],
    'Conservatory of Flowers': [
        {
            type: 'raid',
            tier: 'mega',
            bossSpeciesId: 6,
            bossForm: 'Mega-Y',
            startAt: formatMinutesAhead(now, -5),
        },
    ],
    'Kezar Stadium': [
        { type: 'raid', tier: '1', startAt: formatMinutesAhead(now, -2) },
    ],
    'Rose Garden Gate': [
        {
            type: 'gym',
            team: 'yellow',
            openSlots: 4,
            defenders: [
                { speciesId: 149, cp: 3410 },
                { speciesId: 282, cp: 2688 },
            ],
        },
    ],
    Panhandle: [{ type: 'gym', team: 'none', openSlots: 6, defenders: [] }],
    'Fern Fountain': [
        {
            type: 'quest',
            task: 'Win a raid',
            rewardType: 'item',
            rewardRef: 'Rare Candy',
            rewardAmount: 3,
        },
    ],
    'Oak Woodland Trail Sign': [
        {
            type: 'quest',
            task: 'Make 3 great throws in a row',
            rewardType: 'creature',
            rewardRef: '327',
        },
        {
            type: 'invasion',
            kind: 'leader',
            gruntType: 'Sierra',
            endAt: formatMinutesAhead(now, 180),
        },
    ],
    Booksmith: [
        {
            type: 'quest',
            task: 'Hatch an egg',
            rewardType: 'dust',
            rewardRef: 'Stardust',
            rewardAmount: 1500,
        },
    ],
    'Grattan Playground': [
        {
            type: 'quest',
            task: 'Spin 5 stops',
            rewardType: 'xp',
            rewardRef: 'XP',
            rewardAmount: 500,
        },
    ],
    'Corner Mural': [
        {
            type: 'invasion',
            kind: 'grunt',
            gruntType: 'fire',
            endAt: formatMinutesAhead(now, 25),
        },
    ],
    'Angelo Rossi Park': [
        {
            type: 'invasion',
            kind: 'boss',
            gruntType: 'Giovanni',
            endAt: formatMinutesAhead(now, 240),
        },
    ],
    'Stone Footbridge': [
        { type: 'lure', kind: 'glacial', endAt: formatMinutesAhead(now, 28) },
    ],
    'Tennis Center': [
        {
            type: 'raid',
            tier: 'max',
            bossSpeciesId: 66,
            startAt: formatMinutesAhead(now, -1),
        },
    ],
    'Corona Heights Park': [
        {
            type: 'raid',
            tier: 'gmax',
            bossSpeciesId: 94,
            startAt: formatMinutesAhead(now, 10),
        },
    ],
})

export const buildPlaceReports = (
    place: Place,
    now: number,
): PlaceReportInput[] =>
    (buildPlaceTemplates(now)[place.name] ?? []).map(template => ({
        ...template,
        placeId: place.id,
    }))
