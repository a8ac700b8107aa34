import PillButton from '../../atoms/PillButton'
import React from 'react'
import { filtersReset } from '../../../store/slices/filters-slice'
import { useAppDispatch } from '../../../hooks/use-app-store'

const ResetFiltersButton: React.FC = () => {
    const dispatch = useAppDispatch()
    return (
        <PillButton
            variant="text"
            label="Reset"
            onPress={() => dispatch(filtersReset())}
        />
    )
}

export default ResetFiltersButton
