import {
    PERMISSIONS,
    type Permission,
    check,
    checkMultiple,
    openSettings,
    requestMultiple,
} from 'react-native-permissions'
import type { PermissionStatus, Permissions } from '../types/dependencies'
import { Platform } from 'react-native'

const getLocationPermissions = (): Permission[] =>
    Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [
              PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
              PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
          ]

/** Approximate location counts as granted. */
const combineStatuses = (
    statusByPermission: Record<string, string>,
): PermissionStatus => {
    const statuses = Object.values(statusByPermission)
    if (statuses.includes('granted')) return 'granted'
    return statuses.includes('denied') ? 'denied' : 'blocked'
}

/** With approximate location, Android can refuse a high-accuracy request. iOS lowers the accuracy itself. */
export const canRequestHighAccuracy = async (): Promise<boolean> =>
    Platform.OS === 'ios' ||
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'

export const createPermissions = (): Permissions => {
    // On Android only a request reveals that the permission is blocked. A check reports denied.
    let isBlocked = false
    return {
        checkLocation: async () => {
            const status = combineStatuses(
                await checkMultiple(getLocationPermissions()),
            )
            if (status === 'granted') isBlocked = false
            return isBlocked ? 'blocked' : status
        },
        requestLocation: async () => {
            const status = combineStatuses(
                await requestMultiple(getLocationPermissions()),
            )
            isBlocked = Platform.OS === 'android' && status === 'blocked'
            return status
        },
        openSystemSettings: () => openSettings(),
    }
}
