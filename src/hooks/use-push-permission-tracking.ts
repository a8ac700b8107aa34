import { alertsRequested } from '../store/slices/alerts-slice'
import { useEffect } from 'react'
import { useIsAppActive } from './use-is-app-active'
import { useRuntime } from '../context/runtime-context'

/** Follows a permission change in the system settings, on mount and on each return to the app. It never prompts. */
export const usePushPermissionTracking = (): void => {
    const {
        store,
        dependencies: { push },
    } = useRuntime()
    const isActive = useIsAppActive()

    useEffect(() => {
        const updateToken = async (): Promise<void> => {
            const pushToken = (await push.hasPermission())
                ? (store.getState().alerts.pushToken ?? (await push.register()))
                : null
            if (store.getState().alerts.isRequested)
                store.dispatch(alertsRequested(pushToken))
        }
        if (isActive && store.getState().alerts.isRequested) updateToken()
    }, [isActive, store, push])
}
