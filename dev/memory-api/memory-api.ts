import {
    type AxiosAdapter,
    AxiosError,
    type InternalAxiosRequestConfig,
} from 'axios'
import { ApiError } from '../../server/src/rules/errors.ts'
import { MemoryStore } from './memory-store'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import { deviceRoutes } from './device-routes'
import { feedbackRoutes } from './feedback-routes'
import { moderationRoutes } from './moderation-routes'
import { placeRoutes } from './place-routes'
import { reportRoutes } from './report-routes'
import { scanRoutes } from './scan-routes'

const ROUTES = [
    ...scanRoutes,
    ...reportRoutes,
    ...deviceRoutes,
    ...placeRoutes,
    ...feedbackRoutes,
    ...moderationRoutes,
]
const ID_PATTERN = /[0-9a-f-]{36}/

interface MemoryApi {
    store: MemoryStore
    adapter: AxiosAdapter
}

const handleRequest = (
    store: MemoryStore,
    { method, url = '', params, data, headers }: InternalAxiosRequestConfig,
): { status: number; data: string; retryAfter?: number } => {
    try {
        const route = ROUTES.find(
            candidate =>
                candidate.method === method &&
                candidate.path === url.replace(ID_PATTERN, '{id}'),
        )
        if (!route)
            throw new ApiError('not_found', `no ${method} route matches ${url}`)
        store.runJobs()
        const device = store.identifyDevice(String(headers['X-Device-Id']))
        let status = 200
        const request = {
            setStatus: (value: number) => (status = value),
            store,
            device,
            now: store.getTime(),
            id: url.match(ID_PATTERN)?.[0],
            query: params ?? {},
            body: data && JSON.parse(data),
        }
        const result = route.handle(request as never)
        return result
            ? { status, data: JSON.stringify(result) }
            : { status: 204, data: '' }
    } catch (error) {
        if (!(error instanceof ApiError)) throw error
        return {
            status: error.statusCode,
            data: JSON.stringify(error.body),
            retryAfter: error.body.retryAfter,
        }
    }
}

/** The API without a network or a database. It applies the server's rules but not its JSON schemas. */
export const createMemoryApi = (getTime: () => number): MemoryApi => {
    const store = new MemoryStore(getTime)
    store.identifyDevice(TEST_DEVICE_IDS.moderator).role = 'moderator'
    return {
        store,
        adapter: async config => {
            const { retryAfter, ...result } = handleRequest(store, config)
            const headers = {
                ...(retryAfter && { 'retry-after': String(retryAfter) }),
                'x-server-time': new Date(getTime()).toISOString(),
            }
            const response = {
                ...result,
                statusText: '',
                headers,
                config,
            }
            if (config.validateStatus?.(response.status) === false) {
                throw new AxiosError(
                    `Request failed with status code ${response.status}`,
                    AxiosError.ERR_BAD_REQUEST,
                    config,
                    undefined,
                    response,
                )
            }
            return response
        },
    }
}
