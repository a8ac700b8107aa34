import { STREET_ZOOM, fitCamera } from '../domain/map-camera'
import type { MapCamera } from '../types/map'
import { selectActiveArea } from '../store/slices/areas-slice'
import { useRuntime } from '../context/runtime-context'
import { useState } from 'react'
import { useWindowDimensions } from 'react-native'

/** Where a map opens: on the active area, else the player, else the Map's last camera. */
export const useInitialCamera = (): MapCamera => {
    const { store, dependencies } = useRuntime()
    const { width } = useWindowDimensions()
    const [camera] = useState(() => {
        const state = store.getState()
        const activeArea = selectActiveArea(state)
        if (activeArea) return fitCamera(activeArea, width)
        if (state.session.position)
            return { center: state.session.position, zoom: STREET_ZOOM }
        return state.viewport.camera ?? dependencies.map.defaultCamera
    })
    return camera
}
