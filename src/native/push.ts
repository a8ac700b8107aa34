import type {
    AlertNotification,
    AppDependencies,
    PushService,
} from '../types/dependencies'
import notifications, {
    AndroidImportance,
    AuthorizationStatus,
} from 'react-native-notify-kit'
import {
    startBackgroundCollection,
    stopBackgroundCollection,
} from './background-collection'
import { v4 as createUuid } from 'uuid'
import { subscribeToPresses } from './notification-presses'

const CHANNEL = {
    id: 'alerts',
    name: 'Alerts',
    importance: AndroidImportance.HIGH,
}

const hasPermission = async (): Promise<boolean> => {
    const { authorizationStatus } =
        await notifications.getNotificationSettings()
    return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifications.isChannelBlocked(CHANNEL.id))
    )
}

const showNotification = async ({
    alert,
    title,
    body,
    lifetimeMs,
}: AlertNotification): Promise<void> => {
    await notifications.createChannel(CHANNEL)
    await notifications.displayNotification({
        id: alert.id,
        title,
        body,
        data: { alert: JSON.stringify(alert) },
        android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
            onlyAlertOnce: true,
            timeoutAfter: lifetimeMs,
        },
        ios: { sound: 'default' },
    })
}

/** Local notifications without a push vendor. The token is a random id that addresses nothing. */
export const createPushService = ({
    storage,
    api,
}: Pick<AppDependencies, 'storage' | 'api'>): PushService => ({
    register: async () => {
        await notifications.requestPermission()
        return (await hasPermission()) ? createUuid() : null
    },
    onAlert: subscribeToPresses,
    hasPermission,
    showNotification,
    cancelNotifications: () => notifications.cancelAllNotifications(),
    startBackgroundCollection: () =>
        startBackgroundCollection({
            storage,
            api,
            push: { hasPermission, showNotification },
        }),
    stopBackgroundCollection,
})
