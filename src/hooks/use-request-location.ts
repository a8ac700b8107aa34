import type { PermissionStatus } from '../types/dependencies'
import { locationPermissionChanged } from '../store/slices/session-slice'
import { useAppDispatch } from './use-app-store'
import { useDependencies } from '../context/runtime-context'

export const useRequestLocation = (): (() => Promise<PermissionStatus>) => {
    const { permissions } = useDependencies()
    const dispatch = useAppDispatch()
    return async () => {
        const status = await permissions.requestLocation()
        dispatch(locationPermissionChanged(status))
        return status
    }
}
