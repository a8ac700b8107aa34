import type { ResolvedStop, RoutePlan } from '../types/routes'
import { SECOND_MS } from '../domain/time'
import { planRoute } from '../domain/route-plan'
import { selectDraftOrder } from '../store/slices/routes-slice'
import { selectPosition } from '../store/slices/session-slice'
import { selectResolvedStops } from '../store/selectors/route-selectors'
import { useAppSelector } from './use-app-store'
import { useClockValue } from './use-clock-value'
import { useMemo } from 'react'

const REPLAN_INTERVAL_MS = 10 * SECOND_MS

/** Plans the draft from the player's position, or else its first stop. Returns undefined without stops. */
export const useRoutePlan = (): RoutePlan<ResolvedStop> | undefined => {
    const stops = useAppSelector(selectResolvedStops)
    const order = useAppSelector(selectDraftOrder)
    const position = useAppSelector(selectPosition)
    // Rounds up, so that a plan never assumes a departure in the past.
    const departureAt = useClockValue(
        now => Math.ceil(now / REPLAN_INTERVAL_MS) * REPLAN_INTERVAL_MS,
    )
    return useMemo(
        () =>
            stops.length > 0
                ? planRoute(position ?? stops[0], stops, order, departureAt)
                : undefined,
        [position, stops, order, departureAt],
    )
}
