import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import ActivityFilters from './ActivityFilters'
import AppText from '../../atoms/AppText'
import BottomSheet from '../BottomSheet'
import KindSwitches from './KindSwitches'
import LeagueFilter from './LeagueFilter'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import ResetFiltersButton from './ResetFiltersButton'
import SpeciesFilter from './SpeciesFilter'
import Stack from '../../atoms/Stack'
import StatFilters from './StatFilters'
import { filtersSheetToggled } from '../../../store/slices/session-slice'
import { formatCount } from '../../../utils/format'
import { selectFilteredFeed } from '../../../store/selectors/filter-selectors'

const FiltersSheet: React.FC = () => {
    const dispatch = useAppDispatch()
    const isOpen = useAppSelector(state => state.session.isFiltersSheetOpen)
    const resultCount = useAppSelector(
        state => selectFilteredFeed(state).resultCount,
    )
    if (!isOpen) return null

    const closeSheet = (): void => {
        dispatch(filtersSheetToggled(false))
    }

    return (
        <BottomSheet
            label="Filters"
            onClose={closeSheet}
            header={
                <Stack isRow>
                    <Stack isFlexible>
                        <AppText variant="sheetTitle" role="heading">
                            Filters
                        </AppText>
                    </Stack>
                    <ResetFiltersButton />
                </Stack>
            }
            footer={
                <PillButton
                    label={`Show ${formatCount(resultCount, 'result')}`}
                    onPress={closeSheet}
                />
            }>
            <SpeciesFilter />
            <StatFilters />
            <LeagueFilter />
            <ActivityFilters />
            <KindSwitches />
        </BottomSheet>
    )
}

export default FiltersSheet
