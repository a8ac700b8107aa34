import * as v from 'valibot'
import {
    KEY_PREFIX,
    type MigrationManifest,
    type PersistedState,
    createMigrate,
    createTransform,
    getStoredState,
    persistReducer,
} from 'redux-persist'
import type { ItemStorage } from '../types/dependencies'
import type { Reducer } from '@reduxjs/toolkit'

export interface SlicePersistence<State> {
    /** Raise it, and add a migration under the new number, when the stored shape changes. */
    version: number
    migrations?: MigrationManifest
    /** Validates the stored state after migration. A slice that fails starts from its initial state. */
    schema: v.GenericSchema<unknown, Partial<State>>
    /** Returns the part of state to store, for a slice that can outgrow a storage row. */
    limitState?: (state: State) => State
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

export const getSliceStorageKey = (name: string): string =>
    `${KEY_PREFIX}${name}`

const restoreState = async <State>(
    storedState: PersistedState,
    { version, migrations = {}, schema }: SlicePersistence<State>,
): Promise<Partial<State> | undefined> => {
    const result = v.safeParse(
        schema,
        await createMigrate(migrations)(storedState, version),
    )
    return result.success ? result.output : undefined
}

/** Reads a slice without a store. Resolves to undefined if it is absent or fails its schema. */
export const readStoredSlice = async <State>(
    name: string,
    persistence: SlicePersistence<State>,
    storage: ItemStorage,
): Promise<Partial<State> | undefined> =>
    restoreState(
        (await getStoredState({ key: name, storage })) as PersistedState,
        persistence,
    )

/** Stores a slice under its own key, so damage to one slice leaves the others intact. */
export const persistSlice = <State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    persistence: SlicePersistence<State>,
    storage: ItemStorage,
): Reducer<State> => {
    const { version, limitState } = persistence
    return persistReducer(
        {
            key: name,
            version,
            storage,
            // The default timeout would replace slowly read data with the initial state.
            timeout: 0,
            transforms: limitState && [
                createTransform<unknown, unknown, State>(
                    (_value, field, state) => limitState(state)[field],
                ),
            ],
            migrate: async storedState =>
                (await restoreState(
                    storedState,
                    persistence,
                )) as PersistedState,
        },
        reducer,
    ) as unknown as Reducer<State>
}
