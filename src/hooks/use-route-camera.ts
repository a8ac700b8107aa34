import type { MapCamera, MapHandle } from '../types/map'
import { type RefObject, useCallback, useRef, useState } from 'react'
import { STREET_ZOOM, fitCamera } from '../domain/map-camera'
import type { RootState } from '../store/store'
import { selectPosition } from '../store/slices/session-slice'
import { selectResolvedStops } from '../store/selectors/route-selectors'
import { useFocusEffect } from '@react-navigation/native'
import { useInitialCamera } from './use-initial-camera'
import { useRuntime } from '../context/runtime-context'

const MAX_ROUTE_ZOOM = STREET_ZOOM + 1

interface RouteCamera {
    mapRef: RefObject<MapHandle | null>
    initialCamera: MapCamera
    fitRoute: () => void
}

const getRouteCamera = (
    state: RootState,
    viewportSize: number,
): MapCamera | undefined => {
    const stops = selectResolvedStops(state)
    if (stops.length === 0) return undefined
    const points = [selectPosition(state) ?? stops[0], ...stops]
    const { center, zoom } = fitCamera(
        { shape: 'polygon', points },
        viewportSize,
    )
    return { center, zoom: Math.min(zoom, MAX_ROUTE_ZOOM) }
}

/** Fits the planned route into a square of viewportSize points whenever the screen gains focus. */
export const useRouteCamera = (viewportSize: number): RouteCamera => {
    const { store } = useRuntime()
    const mapRef = useRef<MapHandle>(null)
    const fallbackCamera = useInitialCamera()
    const [initialCamera] = useState(
        () => getRouteCamera(store.getState(), viewportSize) ?? fallbackCamera,
    )
    const fitRoute = useCallback(() => {
        const camera = getRouteCamera(store.getState(), viewportSize)
        if (camera) mapRef.current?.moveCamera(camera)
    }, [store, viewportSize])
    useFocusEffect(fitRoute)
    return { mapRef, initialCamera, fitRoute }
}
