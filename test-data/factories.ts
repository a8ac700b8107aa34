import { Factory } from 'fishery'
import { MINUTE_MS } from '../src/domain/time'
import { applyOffset } from '../src/domain/geometry'

export const START_TIME = Date.parse('2027-03-10T12:00:00Z')
export const ORIGIN = { lat: 52.52, lon: 13.405 }

export const moveFromOrigin = (northM, eastM = 0) =>
    applyOffset(ORIGIN, { eastM, northM })

export const formatMinutesAhead = minutes =>
    new Date(Date.now() + minutes * MINUTE_MS).toISOString()

let idCount = 0
const createId = () =>
    `00000000-0000-4000-9000-${String(++idCount).padStart(12, '0')}`

/** The report factories build POST /reports bodies. Those at a place need a placeId. */
export const spawnFactory = Factory.define(() => ({
    id: createId(),
    type: 'spawn',
    ...ORIGIN,
    speciesId: 184,
    despawnAt: formatMinutesAhead(10),
}))

export const raidFactory = Factory.define(() => ({
    id: createId(),
    type: 'raid',
    tier: '5',
    startAt: formatMinutesAhead(5),
}))

export const questFactory = Factory.define(() => ({
    id: createId(),
    type: 'quest',
    task: 'Win a raid',
    rewardType: 'item',
    rewardRef: 'Rare Candy',
    rewardAmount: 3,
}))

export const invasionFactory = Factory.define(() => ({
    id: createId(),
    type: 'invasion',
    kind: 'grunt',
    gruntType: 'fire',
    endAt: formatMinutesAhead(30),
}))

export const lureFactory = Factory.define(() => ({
    id: createId(),
    type: 'lure',
    kind: 'glacial',
    endAt: formatMinutesAhead(30),
}))

export const gymStateFactory = Factory.define(() => ({
    id: createId(),
    type: 'gym',
    team: 'red',
    openSlots: 5,
    defenders: [{ speciesId: 143, cp: 3225 }],
}))

export const weatherFactory = Factory.define(() => ({
    id: createId(),
    type: 'weather',
    ...ORIGIN,
    condition: 'rain',
}))

/** Builds a POST /places body. */
export const placeFactory = Factory.define(() => ({
    id: createId(),
    kind: 'stop',
    name: 'Fern Fountain',
    ...ORIGIN,
}))

/** Converts a report body to the object that a scan returns, for tests without a server. */
export const toLiveReport = input => ({
    ...ORIGIN,
    reportedAt: formatMinutesAhead(0),
    endAt: input.despawnAt ?? formatMinutesAhead(45),
    reporterTrust: 50,
    isOwn: false,
    ...input,
})
