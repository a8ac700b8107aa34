import { describeError, getErrorResponse } from '../utils/api-errors'
import { SECOND_MS } from '../domain/time'
import { useClockValue } from './use-clock-value'
import { useMemo } from 'react'
import { useRuntime } from '../context/runtime-context'

/** Describes a failed request. The message of a 429 counts down, and becomes undefined when the limit lifts. */
export const useErrorMessage = (error: Error | null): string | undefined => {
    const { getServerTime } = useRuntime()
    const failedAt = useMemo(
        () => (error ? getServerTime() : undefined),
        [error, getServerTime],
    )
    return useClockValue(now => {
        if (failedAt === undefined) return undefined
        const elapsedSeconds = Math.floor((now - failedAt) / SECOND_MS)
        const { retryAfter = Infinity } = getErrorResponse(error) ?? {}
        return elapsedSeconds < retryAfter
            ? describeError(error, elapsedSeconds * SECOND_MS)
            : undefined
    })
}
