/* eslint no-bitwise: "off" -- Subsets of waypoints are bit masks. */
import type { Coordinate } from '../types/models'
import type { Waypoint } from '../types/routes'
import { calculateDistanceM } from './geometry'
import { calculateWalkingTimeMs } from './walking'

export const orderByNearestNeighbor = <Point extends Coordinate>(
    start: Coordinate,
    points: Point[],
): Point[] => {
    if (points.length === 0) return []
    const distances = points.map(point => calculateDistanceM(start, point))
    const nearestIndex = distances.indexOf(Math.min(...distances))
    return [
        points[nearestIndex],
        ...orderByNearestNeighbor(
            points[nearestIndex],
            points.filter((_, index) => index !== nearestIndex),
        ),
    ]
}

/** The last visit of a walk that reaches each of its waypoints in time. */
interface Visit {
    index: number
    visitCount: number
    arrivalAt: number
    departureAt: number
    previous?: Visit
}

const isBetterWalk = (visit: Visit, other: Visit): boolean =>
    visit.visitCount === other.visitCount
        ? visit.departureAt < other.departureAt
        : visit.visitCount > other.visitCount

const listIndexes = (visit: Visit): number[] =>
    visit.previous ? [...listIndexes(visit.previous), visit.index] : []

/**
 * Returns the indexes of the walk that reaches the most waypoints in time and, among those, ends first.
 *
 * This is Held-Karp with time windows, in O(2ⁿ n²). Of the walks that cover one subset of waypoints and
 * end at the same one, only the earliest is extended: it can wait, so no later walk does better.
 */
const findBestWalk = (
    start: Coordinate,
    waypoints: Waypoint[],
    now: number,
): number[] => {
    const count = waypoints.length
    // Row `count` holds the times from start.
    const walkingTimes = [...waypoints, start].map(from =>
        waypoints.map(to =>
            calculateWalkingTimeMs(calculateDistanceM(from, to)),
        ),
    )
    let best: Visit = {
        index: count,
        visitCount: 0,
        arrivalAt: now,
        departureAt: now,
    }
    // Indexed by bit mask. Each list holds the earliest walk for each possible last waypoint.
    const walksBySubset: Visit[][] = [[best]]

    for (let subset = 1; subset < 1 << count; subset++) {
        const walks: Visit[] = []
        for (let index = 0; index < count; index++) {
            const bit = 1 << index
            if ((subset & bit) === 0) continue

            let previous: Visit | undefined
            let arrivalAt = waypoints[index].endAt
            for (const candidate of walksBySubset[subset ^ bit]) {
                const time =
                    candidate.departureAt + walkingTimes[candidate.index][index]
                if (time < arrivalAt) {
                    previous = candidate
                    arrivalAt = time
                }
            }
            if (!previous) continue

            const visit = {
                index,
                visitCount: previous.visitCount + 1,
                arrivalAt,
                departureAt: Math.max(arrivalAt, waypoints[index].startAt),
                previous,
            }
            walks.push(visit)
            if (isBetterWalk(visit, best)) best = visit
        }
        walksBySubset.push(walks)
    }
    return listIndexes(best)
}

/** Returns the best walk, then the waypoints that it misses in nearest-neighbor order. */
export const orderByTimeWindows = <Point extends Waypoint>(
    start: Coordinate,
    waypoints: Point[],
    now: number,
): Point[] => {
    const indexes = findBestWalk(start, waypoints, now)
    const reached = indexes.map(index => waypoints[index])
    const missed = waypoints.filter((_, index) => !indexes.includes(index))
    return [
        ...reached,
        ...orderByNearestNeighbor(reached.at(-1) ?? start, missed),
    ]
}
