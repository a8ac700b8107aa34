import * as v from 'valibot'
import { CoordinateSchema, type SlicePersistence } from '../persistence'
import type {
    LiveReport,
    MapUpdate,
    Place,
    ScanResult,
} from '../../types/models'
import { type PayloadAction, createSlice, original } from '@reduxjs/toolkit'
import { applyMapUpdate, applyScan, dropEndedObjects } from '../../domain/feed'
import type { Feed } from '../../types/feed'
import type { Shape } from '../../types/geometry'
import { ShapeSchema } from './areas-slice'

export interface FeedState extends Feed {
    lastScan?: { at: number; shape: Shape; isTruncated: boolean }
    /** The server time for which ended objects were last dropped and eggs last hatched. */
    evaluatedAt: number
}

const initialState: FeedState = { places: [], reports: [], evaluatedAt: 0 }

/** The reducers read original(state), because drafting thousands of objects is slow. */
export const feedSlice = createSlice({
    name: 'feed',
    initialState,
    reducers: {
        scanReceived: (
            state,
            {
                payload: { shape, result, now },
            }: PayloadAction<{ shape: Shape; result: ScanResult; now: number }>,
        ) => ({
            ...dropEndedObjects(
                applyScan(original(state)!, shape, result),
                now,
            ),
            lastScan: { at: now, shape, isTruncated: result.isTruncated },
            evaluatedAt: now,
        }),
        mapUpdateReceived: (state, { payload }: PayloadAction<MapUpdate>) => ({
            ...original(state)!,
            ...applyMapUpdate(original(state)!, payload),
        }),
        feedEvaluated: (state, { payload: now }: PayloadAction<number>) => ({
            ...original(state)!,
            ...dropEndedObjects(original(state)!, now),
            evaluatedAt: now,
        }),
        feedCleared: () => initialState,
    },
})

export const { scanReceived, mapUpdateReceived, feedEvaluated, feedCleared } =
    feedSlice.actions

const isLocated = (item: unknown): boolean => v.is(CoordinateSchema, item)

export const feedPersistence: SlicePersistence<FeedState> = {
    version: 1,
    schema: v.object({
        places: v.array(v.custom<Place>(isLocated)),
        reports: v.array(v.custom<LiveReport>(isLocated)),
        lastScan: v.optional(
            v.object({
                at: v.number(),
                shape: ShapeSchema,
                isTruncated: v.boolean(),
            }),
        ),
        evaluatedAt: v.number(),
    }),
}
