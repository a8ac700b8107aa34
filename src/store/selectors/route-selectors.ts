import { createSelector } from '@reduxjs/toolkit'
import { resolveStop } from '../../domain/route-stops'
import { selectDraftStops } from '../slices/routes-slice'
import { selectFeed } from './feed-selectors'

export const selectResolvedStops = createSelector(
    [selectDraftStops, selectFeed],
    (stops, feed) => stops.map(stop => resolveStop(stop, feed)),
)
