import {
    selectActiveFilters,
    selectHiddenCount,
} from '../../../store/selectors/filter-selectors'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import React from 'react'
import RemovableChip from '../../molecules/RemovableChip'
import ResetFiltersButton from './ResetFiltersButton'
import Stack from '../../atoms/Stack'
import { filterRemoved } from '../../../store/slices/filters-slice'
import { formatNumber } from '../../../utils/format'

const ActiveFiltersBar: React.FC = () => {
    const dispatch = useAppDispatch()
    const activeFilters = useAppSelector(selectActiveFilters)
    const hiddenCount = useAppSelector(selectHiddenCount)
    if (activeFilters.length === 0) return null
    return (
        <Stack isRow isWrapping role="group" aria-label="Active filters">
            {activeFilters.map(({ field, label }) => (
                <RemovableChip
                    key={field}
                    label={label}
                    onRemove={() => dispatch(filterRemoved(field))}
                />
            ))}
            <Stack isRow gap={0}>
                {hiddenCount > 0 && (
                    <AppText variant="secondary" color="textMuted">
                        {formatNumber(hiddenCount)} hidden by filters
                    </AppText>
                )}
                <ResetFiltersButton />
            </Stack>
        </Stack>
    )
}

export default ActiveFiltersBar
