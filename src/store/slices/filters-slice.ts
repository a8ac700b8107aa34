import * as v from 'valibot'
import type { SlicePersistence } from '../persistence'
import { createSlice } from '@reduxjs/toolkit'

export const filtersSlice = createSlice({
    name: 'filters',
    initialState: {},
    reducers: {},
})

export const filtersPersistence: SlicePersistence<{}> = {
    version: 1,
    schema: v.object({}),
}
