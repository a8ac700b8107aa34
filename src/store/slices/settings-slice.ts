import * as v from 'valibot'
import {
    DEFAULT_RADIUS_M,
    MAX_RADIUS_M,
    MIN_RADIUS_M,
} from '../../domain/scan-limits'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { SlicePersistence } from '../persistence'

const MAX_RECENT_SPECIES = 8

const SettingsSchema = v.object({
    isOnboarded: v.boolean(),
    units: v.picklist(['metric', 'imperial']),
    mapStyle: v.picklist(['standard', 'satellite', 'hybrid']),
    theme: v.picklist(['system', 'dark', 'light']),
    radiusM: v.pipe(
        v.number(),
        v.minValue(MIN_RADIUS_M),
        v.maxValue(MAX_RADIUS_M),
    ),
    recentSpeciesKeys: v.array(v.string()),
})

export type Settings = v.InferOutput<typeof SettingsSchema>

const initialState: Settings = {
    isOnboarded: false,
    units: 'metric',
    mapStyle: 'standard',
    theme: 'system',
    radiusM: DEFAULT_RADIUS_M,
    recentSpeciesKeys: [],
}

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
    schema: v.partial(SettingsSchema),
}
