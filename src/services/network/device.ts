import type { AxiosInstance } from 'axios'
import type { Profile } from '../../types/models'

export const getProfile = async (api: AxiosInstance): Promise<Profile> =>
    (await api.get<Profile>('/me')).data
