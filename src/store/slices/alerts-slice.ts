import * as v from 'valibot'
import type { SlicePersistence } from '../persistence'
import { createSlice } from '@reduxjs/toolkit'

export const alertsSlice = createSlice({
    name: 'alerts',
    initialState: {},
    reducers: {},
})

export const alertsPersistence: SlicePersistence<{}> = {
    version: 1,
    schema: v.object({}),
}
