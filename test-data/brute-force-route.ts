import type { Coordinate } from '../src/types/models'
import type { Waypoint } from '../src/types/routes'
import { calculateDistanceM } from '../src/domain/geometry'
import { calculateWalkingTimeMs } from '../src/domain/walking'

interface RouteScore {
    inTimeCount: number
    /** The departure from the last waypoint that is reached in time. */
    finishAt: number
}

/**
 * The reference for "Beat the timers": walks all n! orders and returns the best score. Walking times are
 * computed once, and orders with a common prefix share its work.
 */
export const scoreEveryOrder = (
    start: Coordinate,
    waypoints: Waypoint[],
    now: number,
): RouteScore => {
    const count = waypoints.length
    const walkingTimes = [...waypoints, start].map(from =>
        waypoints.map(to =>
            calculateWalkingTimeMs(calculateDistanceM(from, to)),
        ),
    )
    const isVisited = waypoints.map(() => false)
    let best: RouteScore = { inTimeCount: 0, finishAt: now }

    const extendWalk = (
        lastIndex: number,
        time: number,
        previousCount: number,
    ): void => {
        for (let index = 0; index < count; index++) {
            if (isVisited[index]) continue
            const arrivalAt = time + walkingTimes[lastIndex][index]
            const departureAt = Math.max(arrivalAt, waypoints[index].startAt)
            const inTimeCount =
                previousCount + (arrivalAt < waypoints[index].endAt ? 1 : 0)
            if (
                inTimeCount > best.inTimeCount ||
                (inTimeCount === best.inTimeCount &&
                    departureAt < best.finishAt)
            )
                best = { inTimeCount, finishAt: departureAt }
            isVisited[index] = true
            extendWalk(index, departureAt, inTimeCount)
            isVisited[index] = false
        }
    }
    extendWalk(count, now, 0)
    return best
}
