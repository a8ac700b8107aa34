import type { ApiConfig } from '../types/dependencies'
import { Platform } from 'react-native'
import { TALLGRASS_API_URL } from '@env'

/** Only a debug build reaches the defaults: metro.config.js refuses a release without an HTTPS URL. */
export const getApiConfig = (): ApiConfig => {
    // The Android emulator reaches its host at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost'
    return { baseUrl: TALLGRASS_API_URL ?? `http://${host}:3000` }
}
