import Geolocation from '@react-native-community/geolocation'
import type { LocationService } from '../types/dependencies'

export const createLocationService = (): LocationService => {
    Geolocation.setRNConfiguration({ skipPermissionRequests: true })
    return {
        watchPosition: (onPosition, onUnavailable) => {
            const watchId = Geolocation.watchPosition(
                ({ coords }) =>
                    onPosition({ lat: coords.latitude, lon: coords.longitude }),
                onUnavailable,
                {
                    enableHighAccuracy: true,
                    distanceFilter: 10,
                    timeout: 15_000,
                    maximumAge: 10_000,
                },
            )
            return () => Geolocation.clearWatch(watchId)
        },
    }
}
