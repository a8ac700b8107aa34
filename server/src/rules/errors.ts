import { SECOND_MS } from './limits.ts'

export const ERROR_STATUS_CODES = {
    invalid_request: 400,
    invalid_time: 400,
    invalid_area: 400,
    wrong_place_kind: 400,
    forbidden: 403,
    device_blocked: 403,
    own_report: 403,
    edit_window_closed: 403,
    not_found: 404,
    place_not_found: 404,
    report_not_found: 404,
    id_conflict: 409,
    report_not_live: 409,
    already_flagged: 409,
    already_handled: 409,
    body_too_large: 413,
    unsupported_media_type: 415,
    scan_cooldown: 429,
    report_limit: 429,
    flag_limit: 429,
    ip_limit: 429,
    internal_error: 500,
    unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS_CODES

export interface ErrorBody {
    code: ErrorCode
    message: string
    retryAfter?: number
}

/** A refused request. Its code and message are sent to the client. */
export class ApiError extends Error {
    readonly statusCode: number
    readonly body: ErrorBody

    constructor(code: ErrorCode, message: string, retryAfterMs?: number) {
        super(message)
        this.statusCode = ERROR_STATUS_CODES[code]
        this.body = { code, message }
        if (retryAfterMs !== undefined) {
            this.body.retryAfter = Math.max(
                1,
                Math.ceil(retryAfterMs / SECOND_MS),
            )
        }
    }
}
