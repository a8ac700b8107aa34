import {
    EMPTY_FINGERPRINT,
    selectPushToken,
    selectWatchRules,
} from '../slices/alerts-slice'
import type { RootState } from '../store'
import type { Watch } from '../../types/models'
import { createSelector } from '@reduxjs/toolkit'
import { getWatchArea } from '../../domain/watches'
import { selectActiveArea } from '../slices/areas-slice'

/** What the server should hold for this device. */
interface Subscription {
    pushToken: string | null
    watches: Watch[]
    /** Equal for equal subscriptions. */
    fingerprint: string
}

export const selectSubscription = createSelector(
    [selectPushToken, selectWatchRules, selectActiveArea],
    (pushToken, rules, activeArea): Subscription => {
        if (pushToken === null)
            return { pushToken, watches: [], fingerprint: EMPTY_FINGERPRINT }
        const area = activeArea && getWatchArea(activeArea)
        return {
            pushToken,
            watches: area ? rules.map(rule => ({ ...rule, area })) : [],
            fingerprint: JSON.stringify([pushToken, rules, area]),
        }
    },
)

export const selectIsSubscriptionSynced = (state: RootState): boolean =>
    selectSubscription(state).fingerprint === state.alerts.syncedFingerprint

/** True if alerts are on, and there are a watch and an active area. */
export const selectIsWatching = (state: RootState): boolean =>
    selectSubscription(state).watches.length > 0
