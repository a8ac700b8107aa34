import type { AppDependencies } from '../types/dependencies'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NativeDatePicker from './NativeDatePicker'
import { createConnectivity } from './connectivity'
import { createLocationService } from './location'
import { createPermissions } from './permissions'
import { createPushService } from './push'
import { getApiConfig } from './api-config'
import { getVersion } from 'react-native-device-info'
import { haptics } from './haptics'
import { nativeMap } from './map/native-map'

export const createNativeDependencies = (): AppDependencies => {
    const api = getApiConfig()
    return {
        map: nativeMap,
        DatePicker: NativeDatePicker,
        location: createLocationService(),
        permissions: createPermissions(),
        push: createPushService({ storage: AsyncStorage, api }),
        connectivity: createConnectivity(),
        haptics,
        appInfo: {
            version: getVersion(),
            locale: Intl.DateTimeFormat().resolvedOptions().locale,
        },
        storage: AsyncStorage,
        clock: { now: () => Date.now() },
        api,
    }
}
