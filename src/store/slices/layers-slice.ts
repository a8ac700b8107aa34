import * as v from 'valibot'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { SlicePersistence } from '../persistence'

const LayersSchema = v.object({
    weather: v.boolean(),
    grid: v.boolean(),
    routes: v.boolean(),
})

export type Layers = v.InferOutput<typeof LayersSchema>

const initialState: Layers = { weather: false, grid: false, routes: true }

export const layersSlice = createSlice({
    name: 'layers',
    initialState,
    reducers: {
        layersChanged: (
            state,
            { payload }: PayloadAction<Partial<Layers>>,
        ) => ({ ...state, ...payload }),
    },
})

export const { layersChanged } = layersSlice.actions

export const layersPersistence: SlicePersistence<Layers> = {
    version: 1,
    schema: LayersSchema,
}
