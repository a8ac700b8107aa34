import {
    ORIGIN,
    formatMinutesAhead,
    gymStateFactory,
    invasionFactory,
    moveFromOrigin,
    placeFactory,
    questFactory,
    raidFactory,
    spawnFactory,
    toLiveReport,
    weatherFactory,
} from '../../test-data/factories'
import {
    createObjectStop,
    createPointStop,
    createReportStop,
} from '../../src/utils/create-stop'
import { findNearestTargets, resolveStop } from '../../src/domain/route-stops'

const place = placeFactory.build()
const buildAtPlace = (factory, fields = {}) =>
    toLiveReport(factory.build({ placeId: place.id, ...fields }))
const buildFeed = (...reports) => ({ places: [place], reports })

describe('resolveStop', () => {
    it('follows a raid that a newer report has replaced', () => {
        const stop = createReportStop(buildAtPlace(raidFactory), Date.now())
        const newerRaid = buildAtPlace(raidFactory, { bossSpeciesId: 382 })

        expect(resolveStop(stop, buildFeed(newerRaid)).report).toBe(newerRaid)
    })

    it('ends a stop whose report is gone, although its place has another', () => {
        const stop = createReportStop(buildAtPlace(invasionFactory), Date.now())

        expect(
            resolveStop(stop, buildFeed(buildAtPlace(questFactory))).endAt,
        ).toBe(-Infinity)
    })

    it('gives a place the timer of its most important report', () => {
        const raid = buildAtPlace(raidFactory)
        const stop = createObjectStop(place.id, buildFeed(), Date.now())

        expect(
            resolveStop(stop, buildFeed(buildAtPlace(gymStateFactory), raid)),
        ).toMatchObject({
            startAt: Date.parse(raid.startAt),
            endAt: Date.parse(raid.endAt),
        })
    })

    it('ends an event-only stop with its event', () => {
        const eventEnds = formatMinutesAhead(5)
        const feed = { places: [{ ...place, eventEnds }], reports: [] }

        expect(
            resolveStop(createObjectStop(place.id, feed, Date.now()), feed)
                .endAt,
        ).toBe(Date.parse(eventEnds))
    })

    it('keeps a place that has left the cache as a point without a timer', () => {
        const stop = createObjectStop(place.id, buildFeed(), Date.now())

        expect(resolveStop(stop, { places: [], reports: [] })).toMatchObject({
            ...ORIGIN,
            endAt: Infinity,
        })
    })
})

describe('findNearestTargets', () => {
    it('fills the remaining slots with the nearest reports that are not yet stops', () => {
        const spawns = Array.from({ length: 12 }, (_, index) =>
            toLiveReport(spawnFactory.build(moveFromOrigin(index * 10))),
        )
        const stops = [
            createPointStop(ORIGIN),
            createReportStop(spawns[0], Date.now()),
        ]

        expect(
            findNearestTargets(ORIGIN, [...spawns].reverse(), stops),
        ).toEqual(spawns.slice(1, 9))
    })

    it('takes the most important report of a place', () => {
        const invasion = buildAtPlace(invasionFactory)

        expect(
            findNearestTargets(
                ORIGIN,
                [buildAtPlace(questFactory), invasion],
                [],
            ),
        ).toEqual([invasion])
    })

    it('skips weather and gym states', () => {
        const reports = [
            toLiveReport(weatherFactory.build()),
            buildAtPlace(gymStateFactory),
        ]

        expect(findNearestTargets(ORIGIN, reports, [])).toEqual([])
    })
})
