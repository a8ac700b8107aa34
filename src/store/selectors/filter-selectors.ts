import { selectFeed, selectReports } from './feed-selectors'
import type { RootState } from '../store'
import { applyFilters } from '../../domain/filters'
import { createSelector } from '@reduxjs/toolkit'
import { isMaxTier } from '../../domain/raids'
import { listActiveFilters } from '../../utils/describe-filters'
import { selectFilters } from '../slices/filters-slice'

export const selectFilteredFeed = createSelector(
    [selectFeed, selectFilters],
    applyFilters,
)

export const selectHiddenCount = (state: RootState): number =>
    selectFilteredFeed(state).hiddenCount

export const selectActiveFilters = createSelector(
    [selectFilters],
    listActiveFilters,
)

export const selectActiveFilterCount = (state: RootState): number =>
    selectActiveFilters(state).length

export const selectHasMaxBattle = createSelector([selectReports], reports =>
    reports.some(report => report.type === 'raid' && isMaxTier(report.tier)),
)
