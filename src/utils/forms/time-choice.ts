import { MINUTE_MS, SECOND_MS } from '../../domain/time'
import { formatDayAndTime } from '../format'

/** Below the server's 15 seconds, which must also cover the request's latency. */
const TOLERANCE_MS = 5 * SECOND_MS

/** A chip; its minutes count from the moment of sending. */
export interface RelativeTimeChoice {
    kind: 'relative'
    minutes: number
    isEstimate?: boolean
}

interface ExactTimeChoice {
    kind: 'exact'
    time: number
    isEstimate?: boolean
}

export type TimeChoice = RelativeTimeChoice | ExactTimeChoice

export interface MinuteRange {
    minMinutes: number
    maxMinutes: number
}

export const resolveTimeChoice = (choice: TimeChoice, now: number): number =>
    choice.kind === 'exact' ? choice.time : now + choice.minutes * MINUTE_MS

export const createMinuteChoices = (
    minuteValues: number[],
): RelativeTimeChoice[] =>
    minuteValues.map(minutes => ({ kind: 'relative', minutes }))

export const createExactChoice = (apiTime: string): ExactTimeChoice => ({
    kind: 'exact',
    time: Date.parse(apiTime),
})

interface TimeBounds {
    minimum: number
    maximum: number
}

/** range counts from reportedAt, which precedes now during an edit. The bounds exclude the past. */
export const getTimeBounds = (
    { minMinutes, maxMinutes }: MinuteRange,
    now: number,
    reportedAt = now,
): TimeBounds => ({
    minimum: Math.max(now, reportedAt + minMinutes * MINUTE_MS),
    maximum: reportedAt + maxMinutes * MINUTE_MS,
})

export const findTimeError = (
    time: number,
    { minimum, maximum }: TimeBounds,
    now: number,
): string | undefined => {
    if (time > maximum + TOLERANCE_MS)
        return `Pick a time no later than ${formatDayAndTime(maximum, now)}.`
    if (time <= now) return 'That time has passed. Pick a later one.'
    return time < minimum - TOLERANCE_MS
        ? 'Pick a time at least 1 minute from now.'
        : undefined
}
