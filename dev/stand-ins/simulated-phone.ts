import type { Alert, Coordinate } from '../../src/types/models'
import type {
    AlertNotification,
    AppDependencies,
    HapticPattern,
    PermissionStatus,
    Unsubscribe,
} from '../../src/types/dependencies'
import { type AxiosAdapter, AxiosError } from 'axios'
import { DEMO_CENTER } from '../../server/dev/test-devices'

export const FAKE_PUSH_TOKEN = 'fake-push-token'

export interface PhoneState {
    /** null simulates a phone without a GPS fix. */
    position: Coordinate | null
    /** How the simulated player answers the permission prompts. */
    allowsLocation: boolean
    allowsPush: boolean
    hasAskedForLocation: boolean
    isOnline: boolean
    clockOffsetMs: number
    nextRequestFailure: 'serverError' | 'timeout' | null
    /** Newest first. */
    notifications: AlertNotification[]
    isCollectingInBackground: boolean
}

const INITIAL_STATE: PhoneState = {
    position: DEMO_CENTER,
    allowsLocation: true,
    allowsPush: true,
    hasAskedForLocation: false,
    isOnline: true,
    clockOffsetMs: 0,
    nextRequestFailure: null,
    notifications: [],
    isCollectingInBackground: false,
}

type PhoneDependencies = Pick<
    AppDependencies,
    | 'location'
    | 'permissions'
    | 'push'
    | 'connectivity'
    | 'haptics'
    | 'appInfo'
    | 'clock'
>

/** Stand-ins for the device modules, with the controls that the dev panel and the tests use. */
export class SimulatedPhone {
    state: PhoneState
    readonly hapticPatterns: HapticPattern[] = []
    settingsOpenCount = 0
    private readonly stateListeners = new Set<() => void>()
    private readonly alertListeners = new Set<(alert: Alert) => void>()
    private pendingAlert?: Alert

    constructor(state: Partial<PhoneState> = {}) {
        this.state = { ...INITIAL_STATE, ...state }
    }

    readonly update = (changes: Partial<PhoneState>): void => {
        this.state = { ...this.state, ...changes }
        this.stateListeners.forEach(listener => listener())
    }

    readonly subscribe = (listener: () => void): Unsubscribe => {
        this.stateListeners.add(listener)
        return () => this.stateListeners.delete(listener)
    }

    readonly advanceClock = (durationMs: number): void =>
        this.update({ clockOffsetMs: this.state.clockOffsetMs + durationMs })

    /** Simulates the player opening a notification. If the app is closed, it receives alert at launch. */
    readonly emitAlert = (alert: Alert): void => {
        this.dismissNotification(alert)
        if (this.alertListeners.size === 0) this.pendingAlert = alert
        this.alertListeners.forEach(listener => listener(alert))
    }

    readonly dismissNotification = ({ id }: Alert): void =>
        this.update({
            notifications: this.state.notifications.filter(
                ({ alert }) => alert.id !== id,
            ),
        })

    /** Adds the simulated connection and failures to transport. */
    wrapTransport(transport: AxiosAdapter): AxiosAdapter {
        return async config => {
            const { isOnline, nextRequestFailure } = this.state
            if (!isOnline)
                throw new AxiosError(
                    'Network Error',
                    AxiosError.ERR_NETWORK,
                    config,
                )
            if (!nextRequestFailure) return transport(config)
            this.update({ nextRequestFailure: null })
            if (nextRequestFailure === 'timeout')
                throw new AxiosError(
                    'timeout exceeded',
                    AxiosError.ECONNABORTED,
                    config,
                )
            const data = {
                code: 'internal_error',
                message: 'simulated failure',
            }
            throw new AxiosError(
                data.message,
                AxiosError.ERR_BAD_RESPONSE,
                config,
                undefined,
                { status: 500, statusText: '', headers: {}, config, data },
            )
        }
    }

    createDependencies(): PhoneDependencies {
        return {
            location: {
                watchPosition: (onPosition, onUnavailable) =>
                    this.observeField('position', position =>
                        position ? onPosition(position) : onUnavailable(),
                    ),
            },
            permissions: {
                checkLocation: async () => this.getLocationPermission(),
                requestLocation: async () => {
                    this.update({ hasAskedForLocation: true })
                    return this.getLocationPermission()
                },
                openSystemSettings: async () => {
                    this.settingsOpenCount++
                },
            },
            push: {
                register: async () =>
                    this.state.allowsPush ? FAKE_PUSH_TOKEN : null,
                onAlert: listener => {
                    this.alertListeners.add(listener)
                    if (this.pendingAlert) listener(this.pendingAlert)
                    this.pendingAlert = undefined
                    return () => this.alertListeners.delete(listener)
                },
                hasPermission: async () => this.state.allowsPush,
                showNotification: async notification => {
                    this.dismissNotification(notification.alert)
                    this.update({
                        notifications: [
                            notification,
                            ...this.state.notifications,
                        ],
                    })
                },
                cancelNotifications: async () =>
                    this.update({ notifications: [] }),
                startBackgroundCollection: async () =>
                    this.update({ isCollectingInBackground: true }),
                stopBackgroundCollection: async () =>
                    this.update({ isCollectingInBackground: false }),
            },
            connectivity: {
                subscribe: listener => this.observeField('isOnline', listener),
            },
            haptics: { trigger: pattern => this.hapticPatterns.push(pattern) },
            appInfo: { version: '1.0.0', locale: 'en-US' },
            clock: { now: () => Date.now() + this.state.clockOffsetMs },
        }
    }

    private getLocationPermission(): PermissionStatus {
        if (!this.state.hasAskedForLocation) return 'denied'
        return this.state.allowsLocation ? 'granted' : 'blocked'
    }

    /** Calls listener with the field's current value, then whenever it changes. */
    private observeField<Field extends keyof PhoneState>(
        field: Field,
        listener: (value: PhoneState[Field]) => void,
    ): Unsubscribe {
        let value = this.state[field]
        listener(value)
        return this.subscribe(() => {
            if (this.state[field] === value) return
            value = this.state[field]
            listener(value)
        })
    }
}
