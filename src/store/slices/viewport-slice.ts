import * as v from 'valibot'
import { CoordinateSchema, type SlicePersistence } from '../persistence'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { MapCamera } from '../../types/map'

interface ViewportState {
    /** The Map's last camera; undefined until the player has a position or has picked a point. */
    camera?: MapCamera
}

const initialState: ViewportState = {}

export const viewportSlice = createSlice({
    name: 'viewport',
    initialState,
    reducers: {
        cameraMoved: (
            state,
            { payload: { center, zoom } }: PayloadAction<MapCamera>,
        ) => {
            state.camera = { center, zoom }
        },
    },
})

export const { cameraMoved } = viewportSlice.actions

export const viewportPersistence: SlicePersistence<ViewportState> = {
    version: 1,
    schema: v.object({
        camera: v.optional(
            v.object({ center: CoordinateSchema, zoom: v.number() }),
        ),
    }),
}
