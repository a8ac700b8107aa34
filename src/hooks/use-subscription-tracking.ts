import {
    selectIsSubscriptionSynced,
    selectSubscription,
} from '../store/selectors/alert-selectors'
import { SECOND_MS } from '../domain/time'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useEffect } from 'react'
import { useIsAppActive } from './use-is-app-active'
import { useSyncSubscription } from './use-sync-subscription'

const RETRY_INTERVAL_MS = 30 * SECOND_MS

/** Keeps the server's watches equal to the rules and the active area, and retries until they are. */
export const useSubscriptionTracking = (): void => {
    const syncSubscription = useSyncSubscription()
    const fingerprint = useAppSelector(
        state => selectSubscription(state).fingerprint,
    )
    const isSynced = useAppSelector(selectIsSubscriptionSynced)
    const isOnline = useAppSelector(selectIsOnline)
    const isActive = useIsAppActive()

    useEffect(() => {
        if (isSynced || !isOnline || !isActive) return undefined
        syncSubscription()
        const timer = setInterval(() => syncSubscription(), RETRY_INTERVAL_MS)
        return () => clearInterval(timer)
    }, [fingerprint, isSynced, isOnline, isActive, syncSubscription])
}
