import axios, {
    type AxiosInstance,
    type AxiosResponse,
    isAxiosError,
} from 'axios'
import type { ApiConfig } from '../../types/dependencies'

const TIMEOUT_MS = 10_000

interface ClientOptions extends ApiConfig {
    deviceId: string
    /** Returns the signal that aborts a request that starts now. */
    getSignal?: () => AbortSignal
    /** Receives X-Server-Time in epoch milliseconds. */
    onServerTime?: (serverTime: number) => void
}

export const createApiClient = ({
    baseUrl,
    adapter,
    deviceId,
    getSignal,
    onServerTime,
}: ClientOptions): AxiosInstance => {
    const client = axios.create({
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        headers: { 'X-Device-Id': deviceId },
        ...(adapter && { adapter }),
    })

    const readServerTime = (response: AxiosResponse | undefined): void => {
        const serverTime = Date.parse(response?.headers['x-server-time'])
        if (Number.isFinite(serverTime)) onServerTime?.(serverTime)
    }

    client.interceptors.request.use(config => ({
        ...config,
        signal: config.signal ?? getSignal?.(),
    }))
    client.interceptors.response.use(
        response => {
            readServerTime(response)
            return response
        },
        (error: unknown) => {
            if (isAxiosError(error)) readServerTime(error.response)
            throw error
        },
    )
    return client
}
