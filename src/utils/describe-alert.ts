import type { Alert, LiveReport } from '../types/models'
import { formatClockTime, joinParts } from './format'
import { getReportSubtitle, getReportTitle } from './describe-report'
import type { AlertNotification } from '../types/dependencies'
import { RAID_TIER_LABELS } from './labels'
import { calculateIvPercent } from '../domain/combat-power'
import { completeSpawnStats } from '../domain/spawn-stats'
import { isEgg } from '../domain/feed'
import { isEstimate } from './describe-timer'

const formatHighlight = (report: LiveReport): string | undefined => {
    if (report.type === 'raid' && report.bossSpeciesId !== undefined)
        return RAID_TIER_LABELS[report.tier]
    if (report.type !== 'spawn') return undefined
    const { ivs } = completeSpawnStats(undefined, report)
    return ivs && `${calculateIvPercent(ivs)}% IV`
}

/** Uses clock times, because a notification's text does not count down. */
const formatTiming = (report: LiveReport, now: number): string => {
    if (report.type === 'raid' && isEgg(report, now))
        return `Starts at ${formatClockTime(report.startAt)}`
    return `Until ${isEstimate(report) ? 'about ' : ''}${formatClockTime(report.endAt)}`
}

export const buildNotification = (
    alert: Alert,
    now: number,
): AlertNotification => {
    const { object, place } = alert
    return {
        alert,
        title: joinParts(getReportTitle(object, now), formatHighlight(object)),
        body: joinParts(
            formatTiming(object, now),
            getReportSubtitle(object, place),
        ),
        lifetimeMs: Date.parse(object.endAt) - now,
    }
}
