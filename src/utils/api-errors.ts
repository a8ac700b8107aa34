import type { ErrorCode, ErrorResponse } from '../types/models'
import { SECOND_MS } from '../domain/time'
import { formatDuration } from './format'
import { isAxiosError } from 'axios'

const UNREACHABLE_MESSAGE =
    'Couldn’t reach Tallgrass. Check your connection and try again.'
const SERVER_MESSAGE =
    'Tallgrass is having trouble right now. Try again in a moment.'

export const BLOCKED_MESSAGE =
    'A moderator has blocked this device from contributing. You can still scan.'

const MESSAGES: Partial<Record<ErrorCode, string>> = {
    invalid_request:
        'Some of those details weren’t accepted. Check them and try again.',
    invalid_time: 'That time no longer fits. Pick another one.',
    invalid_area: 'That area can’t be used. Redraw it and try again.',
    wrong_place_kind:
        'That place has changed and no longer fits this report. Pick another place.',
    forbidden: 'This device isn’t allowed to do that.',
    device_blocked: BLOCKED_MESSAGE,
    own_report: 'That’s your own report.',
    edit_window_closed: 'Reports can only be edited for 10 minutes.',
    place_not_found: 'That place is no longer on the map.',
    report_not_found: 'That report has been deleted.',
    report_not_live: 'That report is no longer live.',
    already_flagged: 'You’ve already flagged this.',
    already_handled: 'Another moderator has already handled this.',
}

const LIMIT_MESSAGES: Partial<Record<ErrorCode, string>> = {
    scan_cooldown: 'You can scan again in',
    report_limit: 'That’s 30 reports in an hour. You can report again in',
    flag_limit: 'That’s 30 flags in an hour. You can flag again in',
    ip_limit: 'Too many requests from this network. Try again in',
}

/** Returns undefined if there was no response, or if a proxy answered instead of the API. */
export const getErrorResponse = (error: unknown): ErrorResponse | undefined => {
    const body = isAxiosError<ErrorResponse | undefined>(error)
        ? error.response?.data
        : undefined
    return body?.code ? body : undefined
}

/** True for a timeout, a network error or a 5xx. */
export const isRetryable = (error: unknown): boolean =>
    isAxiosError(error) && (error.response?.status ?? 500) >= 500

/** Returns the text that a player sees for a request that failed elapsedMs ago. */
export const describeError = (error: unknown, elapsedMs = 0): string => {
    const body = getErrorResponse(error)
    if (!body) {
        return isAxiosError(error) && !error.response
            ? UNREACHABLE_MESSAGE
            : SERVER_MESSAGE
    }
    const limitMessage = LIMIT_MESSAGES[body.code]
    return limitMessage
        ? `${limitMessage} ${formatDuration((body.retryAfter ?? 0) * SECOND_MS - elapsedMs)}.`
        : (MESSAGES[body.code] ?? SERVER_MESSAGE)
}
