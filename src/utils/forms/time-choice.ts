import { MINUTE_MS } from '../../domain/time'

/** A chip; its minutes count from the moment of sending. */
export interface RelativeTimeChoice {
    kind: 'relative'
    minutes: number
    isEstimate?: boolean
}

export type TimeChoice = RelativeTimeChoice | { kind: 'exact'; time: number }

export interface MinuteRange {
    minMinutes: number
    maxMinutes: number
}

export const resolveTimeChoice = (choice: TimeChoice, now: number): number =>
    choice.kind === 'exact' ? choice.time : now + choice.minutes * MINUTE_MS

export const isTimeInRange = (
    time: number,
    now: number,
    { minMinutes, maxMinutes }: MinuteRange,
): boolean =>
    time >= now + minMinutes * MINUTE_MS && time <= now + maxMinutes * MINUTE_MS

export const createMinuteChoices = (
    minuteValues: number[],
): RelativeTimeChoice[] =>
    minuteValues.map(minutes => ({ kind: 'relative', minutes }))
