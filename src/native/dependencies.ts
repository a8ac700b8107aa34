import type { AppDependencies } from '../types/dependencies'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NativeDatePicker from './NativeDatePicker'
import { Platform } from 'react-native'
import { TALLGRASS_API_URL } from '@env'
import { createConnectivity } from './connectivity'
import { createLocationService } from './location'
import { createPushService } from './push'
import { getVersion } from 'react-native-device-info'
import { haptics } from './haptics'
import { nativeMap } from './map'
import { permissions } from './permissions'

/** The Android emulator reaches its host at 10.0.2.2. */
const LOCAL_API_URL =
    Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000'

export const createNativeDependencies = (): AppDependencies => ({
    map: nativeMap,
    DatePicker: NativeDatePicker,
    location: createLocationService(),
    permissions,
    push: createPushService(),
    connectivity: createConnectivity(),
    haptics,
    appInfo: {
        version: getVersion(),
        locale: Intl.DateTimeFormat().resolvedOptions().locale,
    },
    storage: AsyncStorage,
    clock: { now: () => Date.now() },
    api: { baseUrl: TALLGRASS_API_URL ?? LOCAL_API_URL },
})
