import * as v from 'valibot'
import {
    type MigrationManifest,
    type PersistedState,
    createMigrate,
    persistReducer,
} from 'redux-persist'
import type { KeyValueStorage } from '../types/dependencies'
import type { Reducer } from '@reduxjs/toolkit'

export interface SlicePersistence<State> {
    /** Raise it, and add a migration under the new number, when the stored shape changes. */
    version: number
    migrations?: MigrationManifest
    /** Validates the stored state after migration. A slice that fails starts from its initial state. */
    schema: v.GenericSchema<unknown, Partial<State>>
}

export const CoordinateSchema = v.object({ lat: v.number(), lon: v.number() })

/** A list schema that drops damaged items and keeps the others. */
export const createListSchema = <Item>(
    itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> =>
    v.pipe(
        v.array(v.unknown()),
        v.transform(items =>
            items.filter((item): item is Item => v.is(itemSchema, item)),
        ),
    )

/** Stores a slice under its own key, so damage to one slice leaves the others intact. */
export const persistSlice = <State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    { version, migrations = {}, schema }: SlicePersistence<State>,
    storage: KeyValueStorage,
): Reducer<State> => {
    const migrate = createMigrate(migrations)
    return persistReducer(
        {
            key: name,
            version,
            storage,
            // The default timeout would replace slowly read data with the initial state.
            timeout: 0,
            migrate: async (storedState, currentVersion) => {
                const result = v.safeParse(
                    schema,
                    await migrate(storedState, currentVersion),
                )
                return (
                    result.success ? result.output : undefined
                ) as PersistedState
            },
        },
        reducer,
    ) as unknown as Reducer<State>
}
