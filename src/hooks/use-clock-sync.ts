import { checkHealth } from '../services/network/health'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useEffect } from 'react'
import { useIsAppActive } from './use-is-app-active'
import { useRuntime } from '../context/runtime-context'

/** Requests the server's time whenever the app opens, because the phone's clock may have been changed. */
export const useClockSync = (): void => {
    const { api } = useRuntime()
    const isActive = useIsAppActive()
    const isOnline = useAppSelector(selectIsOnline)
    useEffect(() => {
        // After a failure the stored offset stands, and the next response corrects it.
        if (isActive && isOnline) checkHealth(api).catch(() => {})
    }, [api, isActive, isOnline])
}
