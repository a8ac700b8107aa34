import {
    type EnhancedStore,
    type Reducer,
    combineReducers,
    configureStore,
} from '@reduxjs/toolkit'
import { alertsPersistence, alertsSlice } from './slices/alerts-slice'
import { areasPersistence, areasSlice } from './slices/areas-slice'
import { clockPersistence, clockSlice } from './slices/clock-slice'
import { feedPersistence, feedSlice } from './slices/feed-slice'
import { filtersPersistence, filtersSlice } from './slices/filters-slice'
import { getSliceStorageKey, persistSlice } from './persistence'
import { layersPersistence, layersSlice } from './slices/layers-slice'
import { routesPersistence, routesSlice } from './slices/routes-slice'
import { settingsPersistence, settingsSlice } from './slices/settings-slice'
import { viewportPersistence, viewportSlice } from './slices/viewport-slice'
import type { ItemStorage } from '../types/dependencies'
import { limitStoredFeed } from './limit-stored-feed'
import { sessionSlice } from './slices/session-slice'

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
const createRootReducer = (storage: ItemStorage) =>
    combineReducers({
        alerts: persistSlice(alertsSlice, alertsPersistence, storage),
        areas: persistSlice(areasSlice, areasPersistence, storage),
        clock: persistSlice(clockSlice, clockPersistence, storage),
        feed: persistSlice(
            feedSlice,
            { ...feedPersistence, limitState: limitStoredFeed },
            storage,
        ),
        filters: persistSlice(filtersSlice, filtersPersistence, storage),
        layers: persistSlice(layersSlice, layersPersistence, storage),
        routes: persistSlice(routesSlice, routesPersistence, storage),
        session: sessionSlice.reducer,
        settings: persistSlice(settingsSlice, settingsPersistence, storage),
        viewport: persistSlice(viewportSlice, viewportPersistence, storage),
    })

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
export type AppStore = EnhancedStore<RootState>

export const createAppStore = (storage: ItemStorage): AppStore =>
    configureStore({
        reducer: createRootReducer(storage) as Reducer<RootState>,
        // These development checks traverse every cached object on each action.
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                immutableCheck: false,
                serializableCheck: false,
            }),
    })

/** Removes the cached objects without a store, for a launch that fails on them. */
export const removeStoredFeed = (storage: ItemStorage): Promise<void> =>
    storage.removeItem(getSliceStorageKey(feedSlice.name))
