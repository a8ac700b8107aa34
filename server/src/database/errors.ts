import pg from 'pg'

const DEADLOCK_SQLSTATE = '40P01'
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/
const SOCKET_ERROR_CODES = [
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'ENOTFOUND',
    'EAI_AGAIN',
    'EHOSTUNREACH',
    'ENOENT',
]
/** pg raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
    /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/

export const isDatabaseUnavailable = (
    error: Error & { code?: string },
): boolean =>
    error instanceof pg.DatabaseError
        ? UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
        : SOCKET_ERROR_CODES.includes(error.code ?? '') ||
          CONNECTION_MESSAGE_PATTERN.test(error.message)

export const isDeadlock = (error: unknown): boolean =>
    error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE
