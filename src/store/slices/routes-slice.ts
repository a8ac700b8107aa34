import * as v from 'valibot'
import type { SlicePersistence } from '../persistence'
import { createSlice } from '@reduxjs/toolkit'

export const routesSlice = createSlice({
    name: 'routes',
    initialState: {},
    reducers: {},
})

export const routesPersistence: SlicePersistence<{}> = {
    version: 1,
    schema: v.object({}),
}
