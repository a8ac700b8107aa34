import { ApiError } from './errors.ts'
import { SCAN_COOLDOWN_MS } from './limits.ts'
import { formatTime } from './time.ts'

/** The member of a scan result that lists each type of object. */
export const SCAN_LIST_NAMES = {
    place: 'places',
    spawn: 'spawns',
    raid: 'raids',
    quest: 'quests',
    invasion: 'invasions',
    lure: 'lures',
    gym: 'gymStates',
    weather: 'weather',
} as const

export const createCooldownError = (
    nextScanAt: number,
    now: number,
): ApiError =>
    new ApiError(
        'scan_cooldown',
        `the next scan is allowed at ${formatTime(nextScanAt)}`,
        Math.min(nextScanAt - now, SCAN_COOLDOWN_MS),
    )
