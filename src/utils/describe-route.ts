import { DAY_MS, MINUTE_MS, SECOND_MS } from '../domain/time'
import type {
    ResolvedStop,
    RouteLeg,
    RouteOrder,
    RoutePlan,
    SavedRoute,
} from '../types/routes'
import {
    type Units,
    capitalizeText,
    formatClockTime,
    formatCount,
    formatDistance,
    formatMinutes,
    joinParts,
} from './format'
import { getCountdown, isEstimate } from './describe-timer'
import type { LiveReport } from '../types/models'
import { PLACE_KIND_LABELS } from './labels'
import { getReportTitle } from './describe-report'
import { isMaxTier } from '../domain/raids'

export const ROUTE_ORDER_LABELS: Record<RouteOrder, string> = {
    nearestFirst: 'Nearest first',
    beatTimers: 'Beat the timers',
}

interface LegDescription {
    title: string
    subtitle: string
    arrival: string
    /** The time to spare, the wait or the delay; empty for a stop without a timer. */
    margin: string
}

export const getStopTitle = (report: LiveReport, now: number): string => {
    const title = getReportTitle(report, now)
    if (report.type !== 'raid' || report.bossSpeciesId === undefined)
        return title
    return isMaxTier(report.tier)
        ? joinParts(title, 'Max battle')
        : `${title} raid`
}

const describeTimer = (
    { report, endAt }: ResolvedStop,
    now: number,
): string | undefined => {
    if (endAt === -Infinity) return 'No longer on the map'
    if (endAt - now > DAY_MS) return undefined
    if (!report) return `Ends ${formatClockTime(endAt)}`
    if (report.type === 'quest') return 'Until midnight'
    if (report.type === 'spawn')
        return `Gone ${isEstimate(report) ? 'around' : 'at'} ${formatClockTime(endAt)}`
    const { time, verb } = getCountdown(report, now)
    return verb === 'until'
        ? `Ends ${formatClockTime(endAt)}`
        : `${capitalizeText(verb)} ${formatClockTime(time)}`
}

const describeMargin = ({
    waypoint: { endAt },
    arrivalAt,
    departureAt,
    isInTime,
}: RouteLeg): string => {
    if (endAt === -Infinity) return 'Gone'
    if (!isInTime) return `${formatMinutes(arrivalAt - endAt)} late`
    if (departureAt > arrivalAt)
        return `Wait ${formatMinutes(departureAt - arrivalAt)}`
    const spareMs = endAt - arrivalAt
    if (spareMs > DAY_MS) return ''
    // Rounds down, so that the text never promises more time than there is.
    return spareMs < MINUTE_MS
        ? 'Under 1 min spare'
        : `${formatMinutes(spareMs - (spareMs % MINUTE_MS))} spare`
}

export const describeLeg = (
    leg: RouteLeg<ResolvedStop>,
    now: number,
    units: Units,
): LegDescription => {
    const { stop, report, place } = leg.waypoint
    const reportTitle = report && getStopTitle(report, now)
    const [title, detail] = stop.reportType
        ? [reportTitle ?? stop.name, place?.name]
        : [
              place?.name ?? stop.name,
              reportTitle ?? (place && PLACE_KIND_LABELS[place.kind]),
          ]
    const timer = describeTimer(leg.waypoint, now)
    return {
        title,
        subtitle: joinParts(
            timer,
            detail,
            !timer && `${formatDistance(leg.distanceM, units)} walk`,
        ),
        arrival: formatClockTime(leg.arrivalAt),
        margin: describeMargin(leg),
    }
}

export const formatRouteTotals = (
    distanceM: number,
    durationMs: number,
    units: Units,
): string =>
    joinParts(formatDistance(distanceM, units), formatMinutes(durationMs))

/** Returns undefined if no stop has a timer. */
export const describeInTimeCount = ({
    legs,
    inTimeCount,
}: RoutePlan): string | undefined => {
    if (legs.every(leg => leg.waypoint.endAt === Infinity)) return undefined
    if (inTimeCount < legs.length)
        return `${inTimeCount} of ${legs.length} in time`
    return inTimeCount === 1 ? 'In time' : `All ${inTimeCount} in time`
}

export const describeSavedRoute = (route: SavedRoute, units: Units): string =>
    joinParts(
        formatCount(route.stops.length, 'stop'),
        formatRouteTotals(route.distanceM, route.durationS * SECOND_MS, units),
    )
