import type { AxiosInstance } from 'axios'

export const checkHealth = async (api: AxiosInstance): Promise<void> => {
    await api.get('/health')
}
