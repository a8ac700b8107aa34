import type { Coordinate, LiveReport, Place, ReportType } from './models'

export type RouteOrder = 'nearestFirst' | 'beatTimers'

export interface RouteStop extends Coordinate {
    id: string
    /** The title when the stop was added; it outlasts the object. */
    name: string
    /** The id of a report or a place; absent for a point picked on the map. */
    refId?: string
    /** Present if refId is the id of a report. */
    reportType?: ReportType
    /** The place itself, or the place of the report. */
    placeId?: string
}

export interface SavedRoute {
    id: string
    name: string
    order: RouteOrder
    /** In walking order. */
    stops: RouteStop[]
    distanceM: number
    durationS: number
    /** GeoJSON: each position is [lon, lat]. It begins where the walk began. */
    geometry: { type: 'LineString'; coordinates: number[][] }
}

/** A point that is live from startAt until endAt, in epoch milliseconds. Either may be infinite. */
export interface Waypoint extends Coordinate {
    startAt: number
    endAt: number
}

export interface RouteLeg<Point extends Waypoint = Waypoint> {
    waypoint: Point
    distanceM: number
    arrivalAt: number
    /** Later than arrivalAt if the player waits for waypoint.startAt. */
    departureAt: number
    isInTime: boolean
}

export interface RoutePlan<Point extends Waypoint = Waypoint> {
    legs: RouteLeg<Point>[]
    /** The start, then every waypoint in walking order. */
    path: Coordinate[]
    distanceM: number
    /** Includes waiting. */
    durationMs: number
    inTimeCount: number
}

/** A stop with the current state of the object that it refers to. */
export interface ResolvedStop extends Waypoint {
    stop: RouteStop
    report?: LiveReport
    place?: Place
}
