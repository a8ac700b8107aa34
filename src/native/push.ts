import notifications, {
    AuthorizationStatus,
    EventType,
} from 'react-native-notify-kit'
import type { PushService } from '../types/dependencies'
import { v4 as createUuid } from 'uuid'

export const createPushService = (): PushService => ({
    register: async () => {
        const { authorizationStatus } = await notifications.requestPermission()
        return authorizationStatus === AuthorizationStatus.DENIED
            ? null
            : createUuid()
    },
    onAlert: listener =>
        notifications.onForegroundEvent(({ type, detail }) => {
            if (type === EventType.PRESS)
                listener(JSON.parse(String(detail.notification?.data?.alert)))
        }),
})
