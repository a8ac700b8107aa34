import type { Alert, Coordinate } from './models'
import type { AxiosAdapter } from 'axios'
import type { ComponentType } from 'react'
import type { MapComponents } from './map'

export type Unsubscribe = () => void

/** blocked means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked'

export interface Permissions {
    checkLocation: () => Promise<PermissionStatus>
    requestLocation: () => Promise<PermissionStatus>
    openSystemSettings: () => Promise<void>
}

export interface LocationService {
    watchPosition: (
        onPosition: (position: Coordinate) => void,
        onUnavailable: () => void,
    ) => Unsubscribe
}

export interface AlertNotification {
    alert: Alert
    title: string
    body: string
    /** The time until the alert's object ends. */
    lifetimeMs: number
}

export interface PushService {
    /** Resolves to null if the permission is refused. */
    register: () => Promise<string | null>
    /** Calls listener when the player opens an alert. */
    onAlert: (listener: (alert: Alert) => void) => Unsubscribe
    /** Never prompts. */
    hasPermission: () => Promise<boolean>
    /** Replaces an earlier notification of the same alert. */
    showNotification: (notification: AlertNotification) => Promise<void>
    cancelNotifications: () => Promise<void>
    startBackgroundCollection: () => Promise<void>
    /** Resolves after a running collection has ended. */
    stopBackgroundCollection: () => Promise<void>
}

export interface Connectivity {
    /** Calls listener with the current state, then on every change. */
    subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}

export type HapticPattern = 'tap' | 'success' | 'warning'

export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>
    setItem: (key: string, value: string) => Promise<void>
    removeItem: (key: string) => Promise<void>
    clear: () => Promise<void>
}

export type ItemStorage = Omit<KeyValueStorage, 'clear'>

export interface DatePickerProps {
    accessibilityLabel: string
    /** Epoch milliseconds. */
    value: number
    minimum: number
    maximum: number
    isDark: boolean
    onChange: (value: number) => void
}

export interface ApiConfig {
    baseUrl: string
    /** Replaces the network transport. */
    adapter?: AxiosAdapter
}

/** Everything that the app takes from the device. */
export interface AppDependencies {
    map: MapComponents
    DatePicker: ComponentType<DatePickerProps>
    location: LocationService
    permissions: Permissions
    push: PushService
    connectivity: Connectivity
    haptics: { trigger: (pattern: HapticPattern) => void }
    appInfo: { version: string; locale: string }
    storage: KeyValueStorage
    /** The phone's clock in epoch milliseconds, which may be wrong; see AppRuntime.getServerTime. */
    clock: { now: () => number }
    api: ApiConfig
}
