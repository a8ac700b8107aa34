import { v4 as createUuid, validate as isUuid } from 'uuid'
import type { KeyValueStorage } from '../../types/dependencies'

export const DEVICE_ID_KEY = 'deviceId'

/** Returns the stored device id, and creates one on first launch. */
export const loadDeviceId = async (
    storage: KeyValueStorage,
): Promise<string> => {
    const storedId = await storage.getItem(DEVICE_ID_KEY)
    if (storedId !== null && isUuid(storedId)) return storedId
    const deviceId = createUuid()
    await storage.setItem(DEVICE_ID_KEY, deviceId)
    return deviceId
}
