import { useRuntime } from '../context/runtime-context'
import { useSyncExternalStore } from 'react'

/** Evaluates select with the server time every second, and re-renders only when its result changes. */
export const useClockValue = <
    Value extends string | number | boolean | undefined,
>(
    select: (now: number) => Value,
): Value => {
    const { ticker, getServerTime } = useRuntime()
    return useSyncExternalStore(ticker.subscribe, () => select(getServerTime()))
}
