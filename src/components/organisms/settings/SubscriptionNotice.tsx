import {
    useSubscriptionError,
    useSyncSubscription,
} from '../../../hooks/use-sync-subscription'
import NoticeBanner from '../../molecules/NoticeBanner'
import React from 'react'
import { describeError } from '../../../utils/api-errors'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { selectIsSubscriptionSynced } from '../../../store/selectors/alert-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

/** Says why the server does not have the current watches. */
const SubscriptionNotice: React.FC = () => {
    const isOnline = useAppSelector(selectIsOnline)
    const isSynced = useAppSelector(selectIsSubscriptionSynced)
    const error = useSubscriptionError()
    const syncSubscription = useSyncSubscription()

    if (!isOnline)
        return (
            <NoticeBanner
                icon="cloud-off-outline"
                message="You’re offline. Changes apply when you reconnect."
            />
        )
    if (isSynced || !error) return null
    return (
        <NoticeBanner
            icon="alert-circle-outline"
            isError
            message={`Your changes aren’t live yet. ${describeError(error)}`}
            action={{ label: 'Retry', onPress: syncSubscription }}
        />
    )
}

export default SubscriptionNotice
