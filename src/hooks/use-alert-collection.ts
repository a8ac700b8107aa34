import { SECOND_MS } from '../domain/time'
import { collectAlerts } from '../services/data/collect-alerts'
import { selectIsOnline } from '../store/slices/session-slice'
import { selectIsWatching } from '../store/selectors/alert-selectors'
import { useAppSelector } from './use-app-store'
import { useEffect } from 'react'
import { useIsAppActive } from './use-is-app-active'
import { useMutation } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'

export const COLLECTION_INTERVAL_S = 20

/** Collects alerts on an interval while the app is open, and leaves the rest to the OS background task. */
export const useAlertCollection = (): void => {
    const {
        api,
        storage,
        gate,
        getServerTime,
        dependencies: { push },
    } = useRuntime()
    const isWatching = useAppSelector(selectIsWatching)
    const isOnline = useAppSelector(selectIsOnline)
    const isActive = useIsAppActive()

    // A failure shows nothing, because the next collection receives the same alerts.
    const { mutate: startCollection } = useMutation({
        scope: { id: 'alert-collection' },
        mutationFn: () =>
            collectAlerts({
                api,
                storage,
                getServerTime,
                showNotification: notification =>
                    gate.runOperation(() =>
                        push.showNotification(notification),
                    ),
            }),
    })

    useEffect(() => {
        if (!isWatching || !isOnline || !isActive) return undefined
        startCollection()
        const timer = setInterval(
            () => startCollection(),
            COLLECTION_INTERVAL_S * SECOND_MS,
        )
        return () => clearInterval(timer)
    }, [isWatching, isOnline, isActive, startCollection])

    useEffect(() => {
        if (isWatching) push.startBackgroundCollection()
        else push.stopBackgroundCollection()
    }, [isWatching, push])
}
