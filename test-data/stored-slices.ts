/** Returns the storage value that redux-persist writes for state. */
export const serializeSlice = (state, version = 1) =>
    JSON.stringify(
        Object.fromEntries(
            Object.entries({
                ...state,
                _persist: { version, rehydrated: true },
            }).map(([field, value]) => [field, JSON.stringify(value)]),
        ),
    )
