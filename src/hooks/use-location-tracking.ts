import {
    locationPermissionChanged,
    positionLost,
    positionReceived,
} from '../store/slices/session-slice'
import { useAppDispatch, useAppSelector } from './use-app-store'
import { useDependencies } from '../context/runtime-context'
import { useEffect } from 'react'
import { useIsAppActive } from './use-is-app-active'

/** Watches the position while the app is open. It never prompts for the permission. */
export const useLocationTracking = (): void => {
    const { location, permissions } = useDependencies()
    const dispatch = useAppDispatch()
    const isActive = useIsAppActive()
    const isGranted = useAppSelector(
        state => state.session.locationPermission === 'granted',
    )

    useEffect(() => {
        if (isActive)
            permissions
                .checkLocation()
                .then(status => dispatch(locationPermissionChanged(status)))
    }, [isActive, permissions, dispatch])

    useEffect(() => {
        if (!isActive || !isGranted) return undefined
        return location.watchPosition(
            position => dispatch(positionReceived(position)),
            () => dispatch(positionLost()),
        )
    }, [isActive, isGranted, location, dispatch])
}
