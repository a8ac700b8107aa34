import { v4 as createUuid, validate as isUuid } from 'uuid'
import type { ItemStorage } from '../../types/dependencies'

export const DEVICE_ID_KEY = 'deviceId'

export const findDeviceId = async (
    storage: ItemStorage,
): Promise<string | undefined> => {
    const storedId = await storage.getItem(DEVICE_ID_KEY)
    return storedId !== null && isUuid(storedId) ? storedId : undefined
}

/** Returns the stored device id, and creates one on first launch. */
export const loadDeviceId = async (storage: ItemStorage): Promise<string> => {
    const storedId = await findDeviceId(storage)
    if (storedId) return storedId
    const deviceId = createUuid()
    await storage.setItem(DEVICE_ID_KEY, deviceId)
    return deviceId
}
