import { SECOND_MS } from '../domain/time'
import { useAppSelector } from './use-app-store'
import { useClockValue } from './use-clock-value'

/** Returns the whole seconds until the next scan is allowed. */
export const useScanCooldown = (): number => {
    const nextScanAt = useAppSelector(state => state.clock.nextScanAt)
    return useClockValue(now =>
        Math.max(0, Math.ceil((nextScanAt - now) / SECOND_MS)),
    )
}
