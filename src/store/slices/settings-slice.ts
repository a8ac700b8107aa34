import * as v from 'valibot'
import {
    DEFAULT_RADIUS_M,
    MAX_RADIUS_M,
    MIN_RADIUS_M,
} from '../../domain/scan-limits'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { SlicePersistence } from '../persistence'

const MAX_RECENT_SPECIES = 8

/** A missing or damaged field takes its default, and the other fields stay. */
const SettingsSchema = v.object({
    isOnboarded: v.fallback(v.boolean(), false),
    units: v.fallback(v.picklist(['metric', 'imperial']), 'metric'),
    mapStyle: v.fallback(
        v.picklist(['standard', 'satellite', 'hybrid']),
        'standard',
    ),
    theme: v.fallback(v.picklist(['system', 'dark', 'light']), 'system'),
    radiusM: v.fallback(
        v.pipe(v.number(), v.minValue(MIN_RADIUS_M), v.maxValue(MAX_RADIUS_M)),
        DEFAULT_RADIUS_M,
    ),
    recentSpeciesKeys: v.fallback(v.array(v.string()), []),
})

export type Settings = v.InferOutput<typeof SettingsSchema>

const initialState: Settings = v.parse(SettingsSchema, {})

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        settingsChanged: (
            state,
            { payload }: PayloadAction<Partial<Settings>>,
        ) => ({ ...state, ...payload }),
        speciesPicked: (state, { payload: key }: PayloadAction<string>) => {
            state.recentSpeciesKeys = [
                key,
                ...state.recentSpeciesKeys.filter(other => other !== key),
            ].slice(0, MAX_RECENT_SPECIES)
        },
    },
    selectors: {
        selectUnits: state => state.units,
    },
})

export const { settingsChanged, speciesPicked } = settingsSlice.actions
export const { selectUnits } = settingsSlice.selectors

export const settingsPersistence: SlicePersistence<Settings> = {
    version: 1,
    schema: SettingsSchema,
}
