import {
    ORIGIN,
    formatMinutesAhead,
    moveFromOrigin,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
    toLiveReport,
    weatherFactory,
} from '../../test-data/factories'
import {
    applyMapUpdate,
    applyScan,
    dropEndedObjects,
    findNextTransition,
} from '../../src/domain/feed'

const EMPTY_RESULT = {
    places: [],
    spawns: [],
    raids: [],
    quests: [],
    invasions: [],
    lures: [],
    gymStates: [],
    weather: [],
}
const CIRCLE = { shape: 'circle', center: ORIGIN, radiusM: 500 }

const buildSpawn = overrides => toLiveReport(spawnFactory.build(overrides))

describe('applyScan', () => {
    it('removes a cached report inside the area that the result lacks', () => {
        expect(
            applyScan(
                { places: [], reports: [buildSpawn()] },
                CIRCLE,
                EMPTY_RESULT,
            ).reports,
        ).toEqual([])
    })

    it('keeps a cached report outside the area', () => {
        const spawn = buildSpawn(moveFromOrigin(501))

        expect(
            applyScan({ places: [], reports: [spawn] }, CIRCLE, EMPTY_RESULT)
                .reports,
        ).toEqual([spawn])
    })

    it('holds one copy of a report that moved into the area', () => {
        const cached = buildSpawn(moveFromOrigin(900))
        const moved = { ...cached, ...ORIGIN }

        expect(
            applyScan({ places: [], reports: [cached] }, CIRCLE, {
                ...EMPTY_RESULT,
                spawns: [moved],
            }).reports,
        ).toEqual([moved])
    })

    it('replaces the weather of a cell whose center is outside the area', () => {
        const weather = toLiveReport(weatherFactory.build(moveFromOrigin(4000)))

        expect(
            applyScan({ places: [], reports: [weather] }, CIRCLE, EMPTY_RESULT)
                .reports,
        ).toEqual([])
    })
})

describe('applyMapUpdate', () => {
    it('removes the reports of a removed place', () => {
        const place = placeFactory.build()
        const feed = {
            places: [place],
            reports: [toLiveReport(questFactory.build({ placeId: place.id }))],
        }

        expect(
            applyMapUpdate(feed, {
                staleIds: [place.id],
                objects: [],
                places: [],
            }),
        ).toEqual({ places: [], reports: [] })
    })
})

describe('dropEndedObjects', () => {
    it.each([
        [-1, 1],
        [0, 0],
    ])(
        'at %i ms from the end of a spawn leaves %i',
        (offsetMs, expectedCount) => {
            const spawn = buildSpawn()

            expect(
                dropEndedObjects(
                    { places: [], reports: [spawn] },
                    Date.parse(spawn.endAt) + offsetMs,
                ).reports,
            ).toHaveLength(expectedCount)
        },
    )

    it('drops an ended event-only stop with its quest', () => {
        const place = placeFactory.build({
            eventOnly: true,
            eventEnds: formatMinutesAhead(1),
        })
        const feed = {
            places: [place],
            reports: [toLiveReport(questFactory.build({ placeId: place.id }))],
        }

        expect(dropEndedObjects(feed, Date.parse(place.eventEnds))).toEqual({
            places: [],
            reports: [],
        })
    })
})

describe('findNextTransition', () => {
    const raid = toLiveReport(raidFactory.build())
    const feed = { places: [], reports: [raid] }

    it('is the hatch time of an egg', () => {
        expect(findNextTransition(feed, Date.parse(raid.startAt) - 1)).toBe(
            Date.parse(raid.startAt),
        )
    })

    it('is the end time of a hatched raid', () => {
        expect(findNextTransition(feed, Date.parse(raid.startAt))).toBe(
            Date.parse(raid.endAt),
        )
    })
})
