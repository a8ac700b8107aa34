import NoticeBanner from '../molecules/NoticeBanner'
import OfflineBanner from './OfflineBanner'
import React from 'react'
import { useAppSelector } from '../../hooks/use-app-store'

/** The conditions that limit what the Map and the Radar show. */
const ScanNotices: React.FC = () => {
    const isTruncated = useAppSelector(
        state => state.feed.lastScan?.isTruncated,
    )
    const isLocationUnavailable = useAppSelector(
        ({ session }) =>
            session.isLocationUnavailable &&
            session.locationPermission === 'granted',
    )
    return (
        <>
            <OfflineBanner />
            {isLocationUnavailable && (
                <NoticeBanner
                    icon="crosshairs-off"
                    message="Can’t find your location. Check that location services are on."
                />
            )}
            {isTruncated && (
                <NoticeBanner
                    icon="information-outline"
                    message="Too much here for one scan, so only the nearest are shown. Try a smaller area."
                />
            )}
        </>
    )
}

export default ScanNotices
