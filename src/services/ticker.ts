import { SECOND_MS } from '../domain/time'
import type { Unsubscribe } from '../types/dependencies'

export interface Ticker {
    subscribe: (listener: () => void) => Unsubscribe
}

/** One shared one-second timer, which runs only while it has listeners. */
export const createTicker = (): Ticker => {
    const listeners = new Set<() => void>()
    let timer: ReturnType<typeof setInterval> | undefined
    return {
        subscribe: listener => {
            listeners.add(listener)
            timer ??= setInterval(
                () => listeners.forEach(notify => notify()),
                SECOND_MS,
            )
            return () => {
                listeners.delete(listener)
                if (listeners.size === 0) {
                    clearInterval(timer)
                    timer = undefined
                }
            }
        },
    }
}
