import {
    type PermissionStatus as NativeStatus,
    PERMISSIONS,
    checkMultiple,
    openSettings,
    requestMultiple,
} from 'react-native-permissions'
import type { PermissionStatus, Permissions } from '../types/dependencies'
import { Platform } from 'react-native'

const LOCATION_PERMISSIONS =
    Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [
              PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
              PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
          ]

/** Approximate location counts as granted. */
const combineStatuses = (
    statusByPermission: Record<string, NativeStatus>,
): PermissionStatus => {
    const statuses = Object.values(statusByPermission)
    if (statuses.includes('granted')) return 'granted'
    return statuses.includes('denied') ? 'denied' : 'blocked'
}

export const permissions: Permissions = {
    checkLocation: async () =>
        combineStatuses(await checkMultiple(LOCATION_PERMISSIONS)),
    requestLocation: async () =>
        combineStatuses(await requestMultiple(LOCATION_PERMISSIONS)),
    openSystemSettings: () => openSettings(),
}
