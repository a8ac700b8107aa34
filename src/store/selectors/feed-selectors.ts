import type { Feed } from '../../types/feed'
import type { RootState } from '../store'
import { createSelector } from '@reduxjs/toolkit'
import { findNextTransition } from '../../domain/feed'

const selectPlaces = (state: RootState): Feed['places'] => state.feed.places
export const selectReports = (state: RootState): Feed['reports'] =>
    state.feed.reports
export const selectEvaluatedAt = (state: RootState): number =>
    state.feed.evaluatedAt

export const selectFeed = createSelector(
    [selectPlaces, selectReports],
    (places, reports): Feed => ({ places, reports }),
)

export const selectPlaceById = createSelector(
    [selectPlaces],
    places =>
        new Map(places.map(place => [place.id as string | undefined, place])),
)

export const selectNextTransition = createSelector(
    [selectFeed, selectEvaluatedAt],
    findNextTransition,
)
