import type { Coordinate, LiveReport } from '../types/models'
import type { Feed } from '../types/feed'
import type { RouteStop } from '../types/routes'
import { v4 as createUuid } from 'uuid'
import { getPlaceId } from '../domain/feed'
import { getStopTitle } from './describe-route'
import { isRouteTarget } from '../domain/route-stops'

const createStop = ({ lat, lon }: Coordinate, name: string): RouteStop => ({
    id: createUuid(),
    name,
    lat,
    lon,
})

export const createPointStop = (coordinate: Coordinate): RouteStop =>
    createStop(coordinate, 'Map point')

export const createReportStop = (
    report: LiveReport,
    now: number,
): RouteStop => ({
    ...createStop(report, getStopTitle(report, now)),
    refId: report.id,
    reportType: report.type,
    placeId: getPlaceId(report),
})

/** objectId is a report id or a place id. Returns undefined if feed no longer has the object. */
export const createObjectStop = (
    objectId: string,
    feed: Feed,
    now: number,
): RouteStop | undefined => {
    const report = feed.reports.find(({ id }) => id === objectId)
    if (report && isRouteTarget(report)) return createReportStop(report, now)
    const placeId = report ? getPlaceId(report) : objectId
    const place = feed.places.find(({ id }) => id === placeId)
    if (place)
        return {
            ...createStop(place, place.name),
            refId: place.id,
            placeId: place.id,
        }
    return report && createPointStop(report)
}
