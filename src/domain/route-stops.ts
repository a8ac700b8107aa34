import type { Coordinate, LiveReport } from '../types/models'
import type { ResolvedStop, RouteStop } from '../types/routes'
import type { Feed } from '../types/feed'
import { calculateDistanceM } from './geometry'
import { compareByPriority } from './map-items'
import { getPlaceId } from './feed'

export const MAX_ROUTE_STOPS = 10

export const isRouteTarget = ({ type }: LiveReport): boolean =>
    type !== 'gym' && type !== 'weather'

/** Equal for two stops at the same place or spawn. */
export const getStopKey = (stop: RouteStop): string =>
    stop.placeId ?? stop.refId ?? stop.id

export const hasSameStops = (
    first: RouteStop[],
    second: RouteStop[],
): boolean =>
    first.length === second.length &&
    first.every(stop => second.some(other => other.id === stop.id))

/** A newer report of the same type replaces one at a place, as when a player adds an egg's boss. */
const findStopReport = (
    { refId, placeId, reportType }: RouteStop,
    reports: LiveReport[],
): LiveReport | undefined => {
    const placeReports = placeId
        ? reports.filter(report => getPlaceId(report) === placeId)
        : []
    if (!reportType)
        return placeReports.filter(isRouteTarget).sort(compareByPriority)[0]
    return (
        reports.find(report => report.id === refId) ??
        placeReports.find(report => report.type === reportType)
    )
}

/** A stop whose report has left feed ends at -Infinity; one without a timer at Infinity. */
export const resolveStop = (stop: RouteStop, feed: Feed): ResolvedStop => {
    const report = findStopReport(stop, feed.reports)
    const place = feed.places.find(({ id }) => id === stop.placeId)
    const { lat, lon } = report ?? place ?? stop
    const endTimes = [report?.endAt, place?.eventEnds].map(time =>
        time ? Date.parse(time) : Infinity,
    )
    return {
        stop,
        report,
        place,
        lat,
        lon,
        startAt:
            report?.type === 'raid' ? Date.parse(report.startAt) : -Infinity,
        endAt: stop.reportType && !report ? -Infinity : Math.min(...endTimes),
    }
}

/** Returns the reports nearest to origin that fill stops up to the limit, one for each place. */
export const findNearestTargets = (
    origin: Coordinate,
    reports: LiveReport[],
    stops: RouteStop[],
): LiveReport[] => {
    const candidates = reports
        .filter(isRouteTarget)
        .map(report => ({
            report,
            distanceM: calculateDistanceM(origin, report),
        }))
        .sort(
            (first, second) =>
                first.distanceM - second.distanceM ||
                compareByPriority(first.report, second.report),
        )
    const usedKeys = new Set(stops.map(getStopKey))
    const targets: LiveReport[] = []
    for (const { report } of candidates) {
        if (usedKeys.size >= MAX_ROUTE_STOPS) break
        const key = getPlaceId(report) ?? report.id
        if (!usedKeys.has(key)) targets.push(report)
        usedKeys.add(key)
    }
    return targets
}
