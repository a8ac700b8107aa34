import type {
    MapUpdate,
    MapUpdateResponse,
    QueueEntry,
    QueuePage,
} from '../../types/models'
import type { AxiosInstance } from 'axios'

export type QueueView = 'pending' | 'hidden'

/** For a suggested place, keep confirms it, and hide and block-reporter remove it. */
export type Decision = 'hide' | 'keep' | 'block-reporter'

export const getQueuePage = async (
    api: AxiosInstance,
    params: { view: QueueView; cursor?: string },
): Promise<QueuePage> =>
    (await api.get<QueuePage>('/moderation/queue', { params })).data

export const sendDecision = async (
    api: AxiosInstance,
    entry: QueueEntry,
    decision: Decision,
): Promise<MapUpdate> => {
    const { data } = await api.post<MapUpdateResponse>(
        `/moderation/${entry.id}/${decision}`,
        undefined,
        { params: entry.kind === 'report' ? { revision: entry.revision } : {} },
    )
    return data.mapUpdate
}
