import type {
    ResolvedStop,
    RouteLeg,
    RouteOrder,
    RoutePlan,
    SavedRoute,
    Waypoint,
} from '../types/routes'
import { orderByNearestNeighbor, orderByTimeWindows } from './route-order'
import type { Coordinate } from '../types/models'
import { SECOND_MS } from './time'
import { calculateDistanceM } from './geometry'
import { calculateWalkingTimeMs } from './walking'

/** Walks waypoints in the given order, waiting at each one until its startAt. */
const scheduleWalk = <Point extends Waypoint>(
    start: Coordinate,
    waypoints: Point[],
    now: number,
): RoutePlan<Point> => {
    const path = [start, ...waypoints]
    let departureAt = now
    const legs = waypoints.map((waypoint, index): RouteLeg<Point> => {
        const distanceM = calculateDistanceM(path[index], waypoint)
        const arrivalAt = departureAt + calculateWalkingTimeMs(distanceM)
        departureAt = Math.max(arrivalAt, waypoint.startAt)
        return {
            waypoint,
            distanceM,
            arrivalAt,
            departureAt,
            isInTime: arrivalAt < waypoint.endAt,
        }
    })
    return {
        legs,
        path,
        distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
        durationMs: departureAt - now,
        inTimeCount: legs.filter(leg => leg.isInTime).length,
    }
}

export const planRoute = <Point extends Waypoint>(
    start: Coordinate,
    waypoints: Point[],
    order: RouteOrder,
    now: number,
): RoutePlan<Point> =>
    scheduleWalk(
        start,
        order === 'nearestFirst'
            ? orderByNearestNeighbor(start, waypoints)
            : orderByTimeWindows(start, waypoints, now),
        now,
    )

/** durationS leaves out waiting, which holds only for the timers of the moment. */
export const buildSavedRoute = (
    details: Pick<SavedRoute, 'id' | 'name' | 'order'>,
    { legs, path, distanceM }: RoutePlan<ResolvedStop>,
): SavedRoute => ({
    ...details,
    stops: legs.map(leg => leg.waypoint.stop),
    distanceM: Math.round(distanceM),
    durationS: Math.round(calculateWalkingTimeMs(distanceM) / SECOND_MS),
    geometry: {
        type: 'LineString',
        coordinates: path.map(({ lat, lon }) => [lon, lat]),
    },
})

export const getSavedPath = ({ geometry }: SavedRoute): Coordinate[] =>
    geometry.coordinates.map(([lon, lat]) => ({ lat, lon }))
