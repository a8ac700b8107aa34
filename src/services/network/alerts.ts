import type { Alert, Watch } from '../../types/models'
import type { AxiosInstance } from 'axios'

export const MAX_ALERT_COUNT = 100

/** Resolves to the newest MAX_ALERT_COUNT alerts whose objects are live, newest first. */
export const listAlerts = async (api: AxiosInstance): Promise<Alert[]> =>
    (await api.get<{ alerts: Alert[] }>('/alerts')).data.alerts

export const replaceWatches = async (
    api: AxiosInstance,
    watches: Watch[],
): Promise<void> => {
    await api.put('/watches', { watches })
}
