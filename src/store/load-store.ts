import { type AppStore, createAppStore } from './store'
import { type Persistor, persistStore } from 'redux-persist'
import type { ItemStorage } from '../types/dependencies'

/**
 * Creates a store from the stored slices, and rejects if storage cannot be read.
 *
 * redux-persist treats a failed read as an empty slice and writes every slice after loading it. Writes are
 * therefore dropped unless all reads succeeded, and before onboarding, when no state is the player's.
 */
export const loadStore = async (
    storage: ItemStorage,
): Promise<{ store: AppStore; persistor: Persistor }> => {
    const reads: Promise<unknown>[] = []
    let isLoaded = false
    const store: AppStore = createAppStore({
        ...storage,
        getItem: key => {
            const read = storage.getItem(key)
            reads.push(read)
            return read
        },
        setItem: async (key, value) => {
            if (isLoaded && store.getState().settings.isOnboarded)
                await storage.setItem(key, value)
        },
    })
    const persistor = await new Promise<Persistor>(resolve => {
        const created: Persistor = persistStore(store, undefined, () =>
            resolve(created),
        )
    })
    await Promise.all(reads)
    isLoaded = true
    return { store, persistor }
}
