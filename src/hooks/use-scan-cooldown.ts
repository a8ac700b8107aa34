import { SECOND_MS } from '../domain/time'
import { useAppSelector } from './use-app-store'
import { useClockValue } from './use-clock-value'

/** Twice the server's cooldown. A longer one means that the phone's clock was set back. */
const MAX_PLAUSIBLE_SECONDS = 60

/** Returns the whole seconds until the next scan is allowed. */
export const useScanCooldown = (): number => {
    const nextScanAt = useAppSelector(state => state.clock.nextScanAt)
    return useClockValue(now => {
        const seconds = Math.ceil((nextScanAt - now) / SECOND_MS)
        return seconds > 0 && seconds <= MAX_PLAUSIBLE_SECONDS ? seconds : 0
    })
}
