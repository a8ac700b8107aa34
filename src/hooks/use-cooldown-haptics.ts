import { useEffect, useRef } from 'react'
import { useAppSelector } from './use-app-store'
import { useClockValue } from './use-clock-value'
import { useDependencies } from '../context/runtime-context'

/** Gives one tap when the scan cooldown ends. */
export const useCooldownHaptics = (): void => {
    const { haptics } = useDependencies()
    const nextScanAt = useAppSelector(state => state.clock.nextScanAt)
    const isCoolingDown = useClockValue(now => now < nextScanAt)
    const wasCoolingDown = useRef(false)
    useEffect(() => {
        if (wasCoolingDown.current && !isCoolingDown) haptics.trigger('tap')
        wasCoolingDown.current = isCoolingDown
    }, [isCoolingDown, haptics])
}
