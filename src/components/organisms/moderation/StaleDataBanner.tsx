import NoticeBanner from '../../molecules/NoticeBanner'
import React from 'react'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface StaleDataBannerProps {
    query: { data: unknown; isRefetchError: boolean; refetch: () => unknown }
}

/** The offline or error state of a query that still shows its last data. */
const StaleDataBanner: React.FC<StaleDataBannerProps> = ({ query }) => {
    const isOnline = useAppSelector(selectIsOnline)
    if (!query.data) return null
    if (!isOnline)
        return (
            <NoticeBanner
                icon="cloud-off-outline"
                message="You’re offline. Reconnect to make changes."
            />
        )
    if (!query.isRefetchError) return null
    return (
        <NoticeBanner
            icon="alert-circle-outline"
            isError
            message="Couldn’t refresh. This may be out of date."
            action={{ label: 'Retry', onPress: query.refetch }}
        />
    )
}

export default StaleDataBanner
