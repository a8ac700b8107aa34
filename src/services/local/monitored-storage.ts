import type { ItemStorage, Unsubscribe } from '../../types/dependencies'
import type { OperationGate } from '../operation-gate'

/** setItem never rejects: it reports the failure and keeps the value for retryFailedWrites. */
export interface MonitoredStorage extends ItemStorage {
    /** Calls listener after each failed write, and at once if one has failed already. */
    onWriteFailure: (listener: () => void) => Unsubscribe
    retryFailedWrites: () => void
}

export const createMonitoredStorage = (
    storage: ItemStorage,
    gate: OperationGate,
): MonitoredStorage => {
    const unsavedValues = new Map<string, string>()
    const listeners = new Set<() => void>()
    let hasFailed = false

    const setItem = async (key: string, value: string): Promise<void> => {
        unsavedValues.set(key, value)
        try {
            await gate.runOperation(() => storage.setItem(key, value))
            if (unsavedValues.get(key) === value) unsavedValues.delete(key)
        } catch {
            hasFailed = true
            listeners.forEach(listener => listener())
        }
    }

    return {
        getItem: key => storage.getItem(key),
        setItem,
        removeItem: key => storage.removeItem(key),
        onWriteFailure: listener => {
            listeners.add(listener)
            if (hasFailed && unsavedValues.size > 0) listener()
            return () => listeners.delete(listener)
        },
        retryFailedWrites: () =>
            unsavedValues.forEach((value, key) => setItem(key, value)),
    }
}
