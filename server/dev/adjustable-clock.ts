import { type Clock, systemClock } from '../src/clock.ts'

export interface AdjustableClock extends Clock {
    advance: (durationMs: number) => void
}

export const createAdjustableClock = (
    baseClock: Clock = systemClock,
): AdjustableClock => {
    let offsetMs = 0
    return {
        now: () => baseClock.now() + offsetMs,
        advance: durationMs => {
            offsetMs += durationMs
        },
    }
}
