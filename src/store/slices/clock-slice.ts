import * as v from 'valibot'
import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import { SECOND_MS } from '../../domain/time'
import type { SlicePersistence } from '../persistence'

const ClockSchema = v.object({
    /** The server's time minus the phone's. */
    offsetMs: v.number(),
    /** The server time at which the scan cooldown ends. */
    nextScanAt: v.number(),
})

type ClockState = v.InferOutput<typeof ClockSchema>

const initialState: ClockState = { offsetMs: 0, nextScanAt: 0 }

export const clockSlice = createSlice({
    name: 'clock',
    initialState,
    reducers: {
        /** Ignores differences the size of network latency, which would make countdowns jitter. */
        clockOffsetMeasured: (
            state,
            { payload: offsetMs }: PayloadAction<number>,
        ) => {
            if (Math.abs(offsetMs - state.offsetMs) > SECOND_MS)
                state.offsetMs = offsetMs
        },
        cooldownStarted: (
            state,
            { payload: nextScanAt }: PayloadAction<number>,
        ) => {
            state.nextScanAt = nextScanAt
        },
    },
})

export const { clockOffsetMeasured, cooldownStarted } = clockSlice.actions

export const clockPersistence: SlicePersistence<ClockState> = {
    version: 1,
    schema: ClockSchema,
}
