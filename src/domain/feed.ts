import type {
    LiveReport,
    MapUpdate,
    Place,
    Raid,
    ScanResult,
} from '../types/models'
import { calculateBoundingCircle, isInsideShape } from './geometry'
import type { Feed } from '../types/feed'
import type { Shape } from '../types/geometry'
import { WEATHER_MARGIN_M } from './scan-limits'

/** Bounds how much of earlier scans is kept, per list. */
const MAX_RETAINED_COUNT = 2000

export const getPlaceId = (report: LiveReport): string | undefined =>
    'placeId' in report ? report.placeId : undefined

export const isEgg = (raid: Raid, now: number): boolean =>
    now < Date.parse(raid.startAt)

const getPlaceEnd = (place: Place): number =>
    place.eventEnds ? Date.parse(place.eventEnds) : Infinity

/** Lists newer items first, so the retention limit drops the oldest. */
const mergeById = <Item extends { id: string }>(
    newerItems: Item[],
    olderItems: Item[],
): Item[] => {
    const newerIds = new Set(newerItems.map(item => item.id))
    return [...newerItems, ...olderItems.filter(item => !newerIds.has(item.id))]
}

/** Replaces the objects inside shape with a scan's result. */
export const applyScan = (
    feed: Feed,
    shape: Shape,
    result: ScanResult,
): Feed => {
    const circle = calculateBoundingCircle(shape)
    const weatherShape = {
        ...circle,
        radiusM: circle.radiusM + WEATHER_MARGIN_M,
    }
    const retainedPlaces = feed.places.filter(
        place => !isInsideShape(place, shape),
    )
    const retainedReports = feed.reports.filter(
        report =>
            !isInsideShape(
                report,
                report.type === 'weather' ? weatherShape : shape,
            ),
    )
    const {
        places,
        spawns,
        raids,
        quests,
        invasions,
        lures,
        gymStates,
        weather,
    } = result
    return {
        places: mergeById(places, retainedPlaces.slice(0, MAX_RETAINED_COUNT)),
        reports: mergeById<LiveReport>(
            [
                ...weather,
                ...spawns,
                ...raids,
                ...invasions,
                ...quests,
                ...lures,
                ...gymStates,
            ],
            retainedReports.slice(0, MAX_RETAINED_COUNT),
        ),
    }
}

/** A stale place id also removes the reports at that place. */
export const applyMapUpdate = (
    feed: Feed,
    { staleIds, objects, places }: MapUpdate,
): Feed => {
    const staleIdSet = new Set<string | undefined>(staleIds)
    return {
        places: mergeById(
            places,
            feed.places.filter(place => !staleIdSet.has(place.id)),
        ),
        reports: mergeById(
            objects,
            feed.reports.filter(
                report =>
                    !staleIdSet.has(report.id) &&
                    !staleIdSet.has(getPlaceId(report)),
            ),
        ),
    }
}

/** Drops ended reports, and ended event-only stops with their reports. */
export const dropEndedObjects = (feed: Feed, now: number): Feed => {
    const endedPlaceIds = new Set<string | undefined>(
        feed.places
            .filter(place => getPlaceEnd(place) <= now)
            .map(place => place.id),
    )
    return {
        places:
            endedPlaceIds.size === 0
                ? feed.places
                : feed.places.filter(place => !endedPlaceIds.has(place.id)),
        reports: feed.reports.filter(
            report =>
                Date.parse(report.endAt) > now &&
                !endedPlaceIds.has(getPlaceId(report)),
        ),
    }
}

/** Returns the first time at which an object ends, or an egg hatches after evaluatedAt. */
export const findNextTransition = (feed: Feed, evaluatedAt: number): number => {
    let nextTime = feed.places.reduce(
        (earliest, place) => Math.min(earliest, getPlaceEnd(place)),
        Infinity,
    )
    for (const report of feed.reports) {
        const isUnhatched = report.type === 'raid' && isEgg(report, evaluatedAt)
        nextTime = Math.min(
            nextTime,
            Date.parse(isUnhatched ? report.startAt : report.endAt),
        )
    }
    return nextTime
}
