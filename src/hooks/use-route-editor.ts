import {
    MAX_ROUTE_STOPS,
    findNearestTargets,
    getStopKey,
} from '../domain/route-stops'
import {
    createObjectStop,
    createPointStop,
    createReportStop,
} from '../utils/create-stop'
import {
    selectDraftStops,
    selectSourceRoute,
    stopRemoved,
    stopsAdded,
} from '../store/slices/routes-slice'
import type { Coordinate } from '../types/models'
import type { RouteStop } from '../types/routes'
import { selectFeed } from '../store/selectors/feed-selectors'
import { selectFilteredFeed } from '../store/selectors/filter-selectors'
import { selectPosition } from '../store/slices/session-slice'
import { selectResolvedStops } from '../store/selectors/route-selectors'
import { useMemo } from 'react'
import { useRuntime } from '../context/runtime-context'
import { useToast } from '../context/toast-context'

interface RouteEditor {
    addPoint: (coordinate: Coordinate) => void
    /** objectId is a report id or a place id. */
    addObject: (objectId: string) => void
    /** Measures from the player, or from mapCenter without a location. */
    addNearestObjects: (mapCenter: Coordinate) => void
    removeStop: (stop: RouteStop) => void
}

/** Edits the planner's stops. A refused change shows a toast with the reason. */
export const useRouteEditor = (): RouteEditor => {
    const { store, getServerTime } = useRuntime()
    const showToast = useToast()

    return useMemo(() => {
        // An unsaved route outlives its objects, and their stops would fill it. A saved route keeps them.
        const removeEndedStops = (): void => {
            const state = store.getState()
            if (selectSourceRoute(state)) return
            for (const { stop, report } of selectResolvedStops(state)) {
                if (stop.reportType && !report)
                    store.dispatch(stopRemoved(stop.id))
            }
        }

        const addStop = (stop: RouteStop): void => {
            removeEndedStops()
            const stops = selectDraftStops(store.getState())
            if (stops.some(other => getStopKey(other) === getStopKey(stop)))
                showToast({ message: 'That stop is already on your route.' })
            else if (stops.length >= MAX_ROUTE_STOPS)
                showToast({
                    message: `A route holds up to ${MAX_ROUTE_STOPS} stops. Remove one to add another.`,
                })
            else store.dispatch(stopsAdded([stop]))
        }

        return {
            addPoint: coordinate => addStop(createPointStop(coordinate)),
            addObject: objectId => {
                const stop = createObjectStop(
                    objectId,
                    selectFeed(store.getState()),
                    getServerTime(),
                )
                if (stop) addStop(stop)
                else showToast({ message: 'That is no longer on the map.' })
            },
            addNearestObjects: mapCenter => {
                removeEndedStops()
                const state = store.getState()
                const { reports, hiddenCount } = selectFilteredFeed(state)
                const stops = findNearestTargets(
                    selectPosition(state) ?? mapCenter,
                    reports,
                    selectDraftStops(state),
                ).map(report => createReportStop(report, getServerTime()))
                if (stops.length > 0) store.dispatch(stopsAdded(stops))
                else
                    showToast({
                        message:
                            hiddenCount > 0
                                ? 'Nothing more passes your filters. Change them or tap the map.'
                                : 'Nothing live to add. Scan first or tap the map.',
                    })
            },
            removeStop: stop => {
                store.dispatch(stopRemoved(stop.id))
                showToast({
                    message: `Removed ${stop.name}.`,
                    action: { label: 'Undo', onPress: () => addStop(stop) },
                })
            },
        }
    }, [store, getServerTime, showToast])
}
