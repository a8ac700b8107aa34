import Geolocation from '@react-native-community/geolocation'
import type { LocationService } from '../types/dependencies'
import { canRequestHighAccuracy } from './permissions'

const FIRST_FIX_TIMEOUT_MS = 10_000

const WATCH_OPTIONS = {
    distanceFilter: 5,
    interval: 3000,
    /** Lets Android deliver its cached fix at once. Its default accepts a fix of any age. */
    maximumAge: 60_000,
}

/** Uses a watch only, because getCurrentPosition stops an active watch on iOS. */
const watchPosition: LocationService['watchPosition'] = (
    onPosition,
    onUnavailable,
) => {
    let watchId: number | undefined
    let isStopped = false
    let hasFailed = false

    const clearWatch = (): void => {
        if (watchId !== undefined) Geolocation.clearWatch(watchId)
    }

    const startWatch = async (): Promise<void> => {
        const enableHighAccuracy = await canRequestHighAccuracy()
        if (isStopped) return
        clearWatch()
        hasFailed = false
        watchId = Geolocation.watchPosition(
            ({ coords }) => {
                clearInterval(firstFixTimer)
                onPosition({ lat: coords.latitude, lon: coords.longitude })
            },
            error => {
                // The other codes also report a brief loss of signal, which leaves the last fix valid.
                if (error.code === error.PERMISSION_DENIED) onUnavailable()
                else hasFailed = true
            },
            { ...WATCH_OPTIONS, enableHighAccuracy },
        )
    }

    // The library ignores a watch's timeout option.
    const firstFixTimer = setInterval(() => {
        onUnavailable()
        // An Android watch that starts while location is switched off never recovers.
        if (hasFailed) startWatch()
    }, FIRST_FIX_TIMEOUT_MS)
    startWatch()

    return () => {
        isStopped = true
        clearInterval(firstFixTimer)
        clearWatch()
    }
}

export const createLocationService = (): LocationService => {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        enableBackgroundLocationUpdates: false,
        // The default provider uses only GPS for high accuracy, which gives no fix indoors.
        locationProvider: 'playServices',
    })
    return { watchPosition }
}
