import {
    selectIsSubscriptionSynced,
    selectSubscription,
} from '../../store/selectors/alert-selectors'
import type { AppStore } from '../../store/store'
import type { AxiosInstance } from 'axios'
import { replaceWatches } from '../network/alerts'
import { syncedFingerprintChanged } from '../../store/slices/alerts-slice'
import { updatePushToken } from '../network/device'

/** Sends the watches and the push token unless the server has them. Calls must not overlap. */
export const syncSubscription = async (
    api: AxiosInstance,
    store: AppStore,
): Promise<void> => {
    if (selectIsSubscriptionSynced(store.getState())) return
    const { pushToken, watches, fingerprint } = selectSubscription(
        store.getState(),
    )
    // The server may apply a request whose response is lost.
    store.dispatch(syncedFingerprintChanged(null))
    await replaceWatches(api, watches)
    await updatePushToken(api, pushToken)
    store.dispatch(syncedFingerprintChanged(fingerprint))
}
