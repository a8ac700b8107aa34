import NoticeBanner from '../molecules/NoticeBanner'
import React from 'react'
import { formatClockTime } from '../../utils/format'
import { selectIsOnline } from '../../store/slices/session-slice'
import { useAppSelector } from '../../hooks/use-app-store'

const OfflineBanner: React.FC = () => {
    const isOnline = useAppSelector(selectIsOnline)
    const lastScanAt = useAppSelector(state => state.feed.lastScan?.at)
    if (isOnline) return null
    return (
        <NoticeBanner
            icon="cloud-off-outline"
            message={
                lastScanAt
                    ? `Offline — last update ${formatClockTime(lastScanAt)}`
                    : 'Offline — no scan yet'
            }
        />
    )
}

export default OfflineBanner
