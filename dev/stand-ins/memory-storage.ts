import type { KeyValueStorage } from '../../src/types/dependencies'

/** Stores into entries, and calls onChange after each write. */
export const createMemoryStorage = (
    entries: Map<string, string>,
    onChange?: () => void,
): KeyValueStorage => {
    const applyChange = async (change: () => void): Promise<void> => {
        change()
        onChange?.()
    }
    return {
        getItem: async key => entries.get(key) ?? null,
        setItem: (key, value) => applyChange(() => entries.set(key, value)),
        removeItem: key => applyChange(() => entries.delete(key)),
        clear: () => applyChange(() => entries.clear()),
    }
}
