import type { Feed } from '../../types/feed'
import type { RootState } from '../store'
import { createSelector } from '@reduxjs/toolkit'
import { selectFeed } from './feed-selectors'

export const selectFilteredFeed = createSelector(
    [selectFeed],
    (feed): Feed & { hiddenCount: number } => ({ ...feed, hiddenCount: 0 }),
)

export const selectActiveFilterCount = (_state: RootState): number => 0
