import type { AxiosInstance } from 'axios'
import type { Profile } from '../../types/models'

export const getProfile = async (api: AxiosInstance): Promise<Profile> =>
    (await api.get<Profile>('/me')).data

/** null removes the token. */
export const updatePushToken = async (
    api: AxiosInstance,
    pushToken: string | null,
): Promise<void> => {
    await api.put('/me/push-token', { pushToken })
}

/** Idempotent. Any later request with the same device id creates a new device. */
export const deleteDevice = async (api: AxiosInstance): Promise<void> => {
    await api.delete('/me')
}
