import axios, {
    type AxiosInstance,
    type AxiosResponse,
    isAxiosError,
} from 'axios'
import type { ApiConfig } from '../../types/dependencies'
import type { OperationGate } from '../operation-gate'

const TIMEOUT_MS = 10_000

interface ClientOptions extends ApiConfig {
    deviceId: string
    /** Every request runs as an operation of gate. */
    gate?: OperationGate
    /** Receives X-Server-Time in epoch milliseconds. */
    onServerTime?: (serverTime: number) => void
}

export const createApiClient = ({
    baseUrl,
    adapter,
    deviceId,
    gate,
    onServerTime,
}: ClientOptions): AxiosInstance => {
    const transport = adapter ?? axios.getAdapter(axios.defaults.adapter)
    const client = axios.create({
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        headers: { 'X-Device-Id': deviceId },
        adapter: gate
            ? config => gate.runOperation(() => transport(config))
            : transport,
    })

    const readServerTime = (response: AxiosResponse | undefined): void => {
        const serverTime = Date.parse(response?.headers['x-server-time'])
        if (Number.isFinite(serverTime)) onServerTime?.(serverTime)
    }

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
