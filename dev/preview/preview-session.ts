import { type PhoneState, SimulatedPhone } from '../stand-ins/simulated-phone'
import type { AppDependencies } from '../../src/types/dependencies'
import { DEVICE_ID_KEY } from '../../src/services/local/device-id'
import NotificationTray from './NotificationTray'
import { SECOND_MS } from '../../src/domain/time'
import StepperDatePicker from '../stand-ins/StepperDatePicker'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import axios from 'axios'
import { createElement } from 'react'
import { createMemoryApi } from '../memory-api/memory-api'
import { createMemoryStorage } from '../stand-ins/memory-storage'
import { createRoot } from 'react-dom/client'
import { previewMap } from './map/preview-map'

const API_URL = import.meta.env.VITE_API_URL ?? 'http://localhost:3000'
export const DEFAULT_DEVICE_NAME = 'new-player'

export interface PreviewSession {
    deviceName: string
    phone: SimulatedPhone
    dependencies: AppDependencies
    /** Moves the server's clock and the phone's. */
    advanceClock: (seconds: number) => Promise<void>
    reinstallApp: () => void
}

declare global {
    interface Window {
        previewSession?: PreviewSession
    }
}

const readJson = <Value>(key: string): Value | undefined =>
    JSON.parse(localStorage.getItem(key) ?? 'null') ?? undefined

/**
 * ?device= selects a test device. Each device has its own storage, so a reload is a relaunch.
 * ?api=memory replaces the server with the in-memory API, which starts empty on every load.
 */
export const createPreviewSession = (
    query: URLSearchParams,
): PreviewSession => {
    const deviceName = query.get('device') ?? DEFAULT_DEVICE_NAME
    const phoneKey = `${deviceName}/phone`
    const storageKey = `${deviceName}/storage`

    const phone = new SimulatedPhone(readJson<Partial<PhoneState>>(phoneKey))
    phone.subscribe(() =>
        localStorage.setItem(phoneKey, JSON.stringify(phone.state)),
    )

    // Like the notifications of an OS, the tray is outside the app's root.
    createRoot(document.body.appendChild(document.createElement('div'))).render(
        createElement(NotificationTray, { phone }),
    )

    const testDeviceId = (
        TEST_DEVICE_IDS as Record<string, string | undefined>
    )[deviceName]
    const entries = new Map(
        readJson<[string, string][]>(storageKey) ??
            (testDeviceId ? [[DEVICE_ID_KEY, testDeviceId]] : []),
    )
    const phoneDependencies = phone.createDependencies()
    const isInMemory = query.get('api') === 'memory'
    const transport = isInMemory
        ? createMemoryApi(phoneDependencies.clock.now).adapter
        : axios.getAdapter('xhr')

    return {
        deviceName,
        phone,
        dependencies: {
            ...phoneDependencies,
            map: previewMap,
            DatePicker: StepperDatePicker,
            storage: createMemoryStorage(entries, () =>
                localStorage.setItem(storageKey, JSON.stringify([...entries])),
            ),
            api: { baseUrl: API_URL, adapter: phone.wrapTransport(transport) },
        },
        advanceClock: async advanceSeconds => {
            if (!isInMemory)
                await axios.post(
                    '/dev/clock',
                    { advanceSeconds },
                    { baseURL: API_URL },
                )
            phone.advanceClock(advanceSeconds * SECOND_MS)
        },
        reinstallApp: () => {
            localStorage.removeItem(phoneKey)
            localStorage.removeItem(storageKey)
            location.reload()
        },
    }
}
