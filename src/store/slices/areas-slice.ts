import * as v from 'valibot'
import {
    CoordinateSchema,
    type SlicePersistence,
    createListSchema,
} from '../persistence'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { ScanArea } from '../../types/geometry'

interface AreasState {
    areas: ScanArea[]
}

const initialState: AreasState = { areas: [] }

export const areasSlice = createSlice({
    name: 'areas',
    initialState,
    reducers: {
        /** Saving an active area deactivates the others. */
        areaSaved: (state, { payload: area }: PayloadAction<ScanArea>) => {
            if (area.active)
                state.areas.forEach(other => (other.active = false))
            const index = state.areas.findIndex(({ id }) => id === area.id)
            state.areas[index === -1 ? state.areas.length : index] = area
        },
        areaDeleted: (state, { payload: areaId }: PayloadAction<string>) => {
            state.areas = state.areas.filter(({ id }) => id !== areaId)
        },
        /** undefined deactivates every area. */
        areaActivated: (
            state,
            { payload: areaId }: PayloadAction<string | undefined>,
        ) => {
            state.areas.forEach(area => (area.active = area.id === areaId))
        },
    },
    selectors: {
        selectAreas: state => state.areas,
        selectActiveArea: state => state.areas.find(area => area.active),
    },
})

export const { areaSaved, areaDeleted, areaActivated } = areasSlice.actions
export const { selectAreas, selectActiveArea } = areasSlice.selectors

export const ShapeSchema = v.variant('shape', [
    v.object({
        shape: v.literal('circle'),
        center: CoordinateSchema,
        radiusM: v.number(),
    }),
    v.object({
        shape: v.literal('polygon'),
        points: v.pipe(v.array(CoordinateSchema), v.minLength(3)),
    }),
])

export const areasPersistence: SlicePersistence<AreasState> = {
    version: 1,
    schema: v.object({
        areas: createListSchema(
            v.intersect([
                ShapeSchema,
                v.object({
                    id: v.string(),
                    name: v.string(),
                    active: v.boolean(),
                }),
            ]),
        ),
    }),
}
