import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time'
import { calculateWalkingTimeMs } from '../domain/walking'
import dayjs from 'dayjs'

export type Units = 'metric' | 'imperial'

const METERS_PER_FOOT = 0.3048
export const METERS_PER_MILE = 1609.344

const padNumber = (value: number): string => String(value).padStart(2, '0')

export const capitalizeText = (text: string): string =>
    text.charAt(0).toUpperCase() + text.slice(1)

export const formatNumber = (value: number): string =>
    value.toLocaleString('en-US')

/** "1 stop", "1,200 stops". */
export const formatCount = (
    count: number,
    singular: string,
    plural = `${singular}s`,
): string => `${formatNumber(count)} ${count === 1 ? singular : plural}`

/** "14:26" in the phone's time zone. */
export const formatClockTime = (time: number | string): string =>
    dayjs(time).format('HH:mm')

/** "14:26" on the day of now, otherwise "Jan 12, 14:26". */
export const formatDayAndTime = (time: number | string, now: number): string =>
    dayjs(time).isSame(now, 'day')
        ? formatClockTime(time)
        : dayjs(time).format('MMM D, HH:mm')

/** "24s", "18m 42s", "3h 05m". */
export const formatDuration = (durationMs: number): string => {
    const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS))
    const minutes = Math.floor(totalSeconds / 60)
    if (minutes >= 60)
        return `${Math.floor(minutes / 60)}h ${padNumber(minutes % 60)}m`
    return minutes > 0
        ? `${minutes}m ${padNumber(totalSeconds % 60)}s`
        : `${totalSeconds}s`
}

/** "14 min", "1 h 05 min"; at least 1 minute. */
export const formatMinutes = (durationMs: number): string => {
    const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS))
    if (minutes < 60) return `${minutes} min`
    return minutes % 60 === 0
        ? `${minutes / 60} h`
        : `${Math.floor(minutes / 60)} h ${padNumber(minutes % 60)} min`
}

export const formatAge = (ageMs: number): string => {
    if (ageMs < MINUTE_MS) return 'just now'
    if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`
    return ageMs < DAY_MS
        ? `${Math.floor(ageMs / HOUR_MS)} h ago`
        : `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`
}

const roundShortDistance = (value: number): number =>
    value < 100 ? Math.round(value) : Math.round(value / 10) * 10

const formatLongDistance = (value: number): string =>
    formatNumber(Number(value.toFixed(value < 10 ? 2 : 0)))

export const formatDistance = (distanceM: number, units: Units): string => {
    const [shortValue, shortUnit, longValue, longUnit] =
        units === 'metric'
            ? [distanceM, 'm', distanceM / 1000, 'km']
            : [
                  distanceM / METERS_PER_FOOT,
                  'ft',
                  distanceM / METERS_PER_MILE,
                  'mi',
              ]
    const roundedValue = roundShortDistance(shortValue)
    return roundedValue < 1000
        ? `${roundedValue} ${shortUnit}`
        : `${formatLongDistance(longValue)} ${longUnit}`
}

export const formatWalk = (distanceM: number): string =>
    `${formatMinutes(calculateWalkingTimeMs(distanceM))} walk`

/** Joins the present parts with a middle dot. */
export const joinParts = (...parts: (string | false | undefined)[]): string =>
    parts.filter(Boolean).join(' · ')
