import { type AppStore, createAppStore } from '../store/store'
import { type Persistor, persistStore } from 'redux-persist'
import { type Ticker, createTicker } from '../services/ticker'
import type { AppDependencies } from '../types/dependencies'
import type { AxiosInstance } from 'axios'
import { QueryClient } from '@tanstack/react-query'
import { clockOffsetMeasured } from '../store/slices/clock-slice'
import { createApiClient } from '../services/network/client'
import { feedEvaluated } from '../store/slices/feed-slice'
import { loadDeviceId } from '../services/local/device-id'

/** The objects of one launch of the app, for one device id. */
export interface AppRuntime {
    dependencies: AppDependencies
    store: AppStore
    persistor: Persistor
    queryClient: QueryClient
    api: AxiosInstance
    ticker: Ticker
    /** Epoch milliseconds on the server's clock. Use it for every countdown and submitted time. */
    getServerTime: () => number
}

/** Resolves once the stored state is loaded. */
export const createRuntime = async (
    dependencies: AppDependencies,
): Promise<AppRuntime> => {
    const { storage, clock } = dependencies
    const deviceId = await loadDeviceId(storage)
    const store = createAppStore(storage)
    const persistor = await new Promise<Persistor>(resolve => {
        const created: Persistor = persistStore(store, undefined, () =>
            resolve(created),
        )
    })
    const getServerTime = (): number =>
        clock.now() + store.getState().clock.offsetMs
    store.dispatch(feedEvaluated(getServerTime()))

    return {
        dependencies,
        store,
        persistor,
        getServerTime,
        ticker: createTicker(),
        api: createApiClient({
            ...dependencies.api,
            deviceId,
            onServerTime: serverTime =>
                store.dispatch(clockOffsetMeasured(serverTime - clock.now())),
        }),
        // Screens show a failure with Retry, so no request is retried or queued silently.
        queryClient: new QueryClient({
            defaultOptions: {
                queries: { retry: false, networkMode: 'always' },
                mutations: { networkMode: 'always', gcTime: 0 },
            },
        }),
    }
}
