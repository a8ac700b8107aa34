import type {
    ApiConfig,
    ItemStorage,
    PushService,
} from '../../types/dependencies'
import { MAX_ALERT_COUNT, listAlerts } from '../network/alerts'
import { alertsPersistence, alertsSlice } from '../../store/slices/alerts-slice'
import { readShownAlertIds, writeShownAlertIds } from '../local/shown-alerts'
import type { Alert } from '../../types/models'
import type { AxiosInstance } from 'axios'
import { buildNotification } from '../../utils/describe-alert'
import { createApiClient } from '../network/client'
import { findDeviceId } from '../local/device-id'
import { readStoredSlice } from '../../store/persistence'

interface CollectionOptions {
    api: AxiosInstance
    storage: ItemStorage
    showNotification: PushService['showNotification']
    getServerTime: () => number
}

export interface BackgroundCollectionOptions {
    api: ApiConfig
    storage: ItemStorage
    push: Pick<PushService, 'hasPermission' | 'showNotification'>
}

/** Shows a notification for each alert that has not had one, oldest first. */
export const collectAlerts = async ({
    api,
    storage,
    showNotification,
    getServerTime,
}: CollectionOptions): Promise<void> => {
    const alerts = await listAlerts(api)
    const shownIds = await readShownAlertIds(storage)
    const newAlerts = alerts.filter(({ id }) => !shownIds.includes(id))
    for (const alert of newAlerts.reverse()) {
        const notification = buildNotification(alert, getServerTime())
        if (notification.lifetimeMs <= 0) continue
        await showNotification(notification)
        shownIds.unshift(alert.id)
        await writeShownAlertIds(storage, shownIds)
    }
}

/** Runs without a store. It sends no request unless storage holds a device id and a push token. */
export const collectAlertsInBackground = async ({
    api,
    storage,
    push,
}: BackgroundCollectionOptions): Promise<void> => {
    const deviceId = await findDeviceId(storage)
    const alertsState = await readStoredSlice(
        alertsSlice.name,
        alertsPersistence,
        storage,
    )
    if (!deviceId || !alertsState?.pushToken || !(await push.hasPermission()))
        return

    let responseTime = 0
    await collectAlerts({
        api: createApiClient({
            ...api,
            deviceId,
            onServerTime: serverTime => (responseTime = serverTime),
        }),
        storage,
        showNotification: push.showNotification,
        getServerTime: () => responseTime,
    })
}

/** Resolves to the current version of alert, or to undefined if the server has stopped listing it. */
export const refreshAlert = async (
    { api, storage }: Pick<CollectionOptions, 'api' | 'storage'>,
    alert: Alert,
): Promise<Alert | undefined> => {
    const alerts = await listAlerts(api)
    const wasListed = (await readShownAlertIds(storage)).includes(alert.id)
    const isAbsenceConclusive = wasListed && alerts.length < MAX_ALERT_COUNT
    return (
        alerts.find(({ id }) => id === alert.id) ??
        (isAbsenceConclusive ? undefined : alert)
    )
}
