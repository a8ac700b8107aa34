import type { LiveReport } from '../types/models'
import { formatDuration } from './format'
import { isEgg } from '../domain/feed'
import { isMaxTier } from '../domain/raids'

export const isEstimate = (report: LiveReport): boolean =>
    report.type === 'spawn' && report.isDespawnEstimated === true

/** Returns the time that a report counts down to, and the verb for it. */
export const getCountdown = (
    report: LiveReport,
    now: number,
): { time: string; verb: 'hatches' | 'starts' | 'until' } =>
    report.type === 'raid' && isEgg(report, now)
        ? {
              time: report.startAt,
              verb: isMaxTier(report.tier) ? 'starts' : 'hatches',
          }
        : { time: report.endAt, verb: 'until' }

/** "18m 42s", or "~14m 10s" for an estimate. */
export const formatCountdown = (report: LiveReport, now: number): string =>
    (isEstimate(report) ? '~' : '') +
    formatDuration(Date.parse(getCountdown(report, now).time) - now)

/** "18m 42s left", "hatches in 4m 05s" or "until midnight". */
export const formatTimeLeft = (report: LiveReport, now: number): string => {
    if (report.type === 'quest') return 'until midnight'
    const { verb } = getCountdown(report, now)
    return verb === 'until'
        ? `${formatCountdown(report, now)} left`
        : `${verb} in ${formatCountdown(report, now)}`
}
