import {
    type MonitoredStorage,
    createMonitoredStorage,
} from '../services/local/monitored-storage'
import {
    type OperationGate,
    createOperationGate,
} from '../services/operation-gate'
import { type Ticker, createTicker } from '../services/ticker'
import type { AppDependencies } from '../types/dependencies'
import type { AppStore } from '../store/store'
import type { AxiosInstance } from 'axios'
import type { Persistor } from 'redux-persist'
import { QueryClient } from '@tanstack/react-query'
import { clockOffsetMeasured } from '../store/slices/clock-slice'
import { createApiClient } from '../services/network/client'
import { feedEvaluated } from '../store/slices/feed-slice'
import { loadDeviceId } from '../services/local/device-id'
import { loadStore } from '../store/load-store'

/** The objects of one launch of the app, for one device id. */
export interface AppRuntime {
    dependencies: AppDependencies
    deviceId: string
    store: AppStore
    persistor: Persistor
    queryClient: QueryClient
    api: AxiosInstance
    storage: MonitoredStorage
    gate: OperationGate
    ticker: Ticker
    /** Epoch milliseconds on the server's clock. Use it for every countdown and submitted time. */
    getServerTime: () => number
}

/** Resolves once the stored state is loaded. Rejects, and overwrites nothing, if a read fails. */
export const createRuntime = async (
    dependencies: AppDependencies,
): Promise<AppRuntime> => {
    const { clock } = dependencies
    const deviceId = await loadDeviceId(dependencies.storage)
    const gate = createOperationGate()
    const storage = createMonitoredStorage(dependencies.storage, gate)
    const { store, persistor } = await loadStore(storage)
    const getServerTime = (): number =>
        clock.now() + store.getState().clock.offsetMs
    store.dispatch(feedEvaluated(getServerTime()))

    return {
        dependencies,
        deviceId,
        store,
        persistor,
        storage,
        gate,
        getServerTime,
        ticker: createTicker(),
        api: createApiClient({
            ...dependencies.api,
            deviceId,
            gate,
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

/** Stores the pending changes. Afterwards runtime sends no request and writes nothing. */
export const stopRuntime = async ({
    persistor,
    gate,
    queryClient,
}: AppRuntime): Promise<void> => {
    // Not awaited: its writes never settle if gate is already suspended.
    persistor.flush()
    await gate.suspendOperations()
    queryClient.clear()
}
