import notifications, {
    type Event,
    EventType,
    type Notification,
} from 'react-native-notify-kit'
import type { Alert } from '../types/models'
import type { Unsubscribe } from '../types/dependencies'

const listeners = new Set<(alert: Alert) => void>()
/** A press that launches the app can arrive both as an event and as the initial notification. */
const pressedAlertIds = new Set<string>()
/** The last press that arrived without a listener. */
let pendingAlert: Alert | undefined

const handlePress = (notification: Notification | undefined): void => {
    const serializedAlert = notification?.data?.alert
    if (typeof serializedAlert !== 'string') return
    const alert: Alert = JSON.parse(serializedAlert)
    if (pressedAlertIds.has(alert.id)) return
    pressedAlertIds.add(alert.id)
    if (listeners.size === 0) pendingAlert = alert
    listeners.forEach(listener => listener(alert))
}

const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) handlePress(detail.notification)
}

/** Call it once, before the app mounts. */
export const registerPressHandlers = (): void => {
    notifications.onForegroundEvent(handleEvent)
    notifications.onBackgroundEvent(handleEvent)
}

export const subscribeToPresses = (
    listener: (alert: Alert) => void,
): Unsubscribe => {
    listeners.add(listener)
    if (pendingAlert) listener(pendingAlert)
    pendingAlert = undefined
    notifications
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification))
    return () => listeners.delete(listener)
}
