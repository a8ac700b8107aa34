import type { LiveReport } from '../types/models'
import { calculateDistanceM } from '../domain/geometry'
import { isReachableInTime } from '../domain/walking'
import { selectPosition } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useClockValue } from './use-clock-value'

/** True if the report ends before the player can walk there; false without a position. */
export const useIsTooFar = (report: LiveReport | undefined): boolean => {
    const position = useAppSelector(selectPosition)
    const distanceM = report && position && calculateDistanceM(position, report)
    return useClockValue(
        now =>
            distanceM !== undefined &&
            !isReachableInTime(distanceM, Date.parse(report!.endAt), now),
    )
}
