import { createThemedStyles, getFloatingStyle } from '../../../theme/themes'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import Icon from '../../atoms/Icon'
import PillButton from '../../atoms/PillButton'
import { RADIUS } from '../../../theme/metrics'
import React from 'react'
import Stack from '../../atoms/Stack'
import { filtersReset } from '../../../store/slices/filters-slice'
import { formatNumber } from '../../../utils/format'
import { selectHiddenCount } from '../../../store/selectors/filter-selectors'

const HiddenByFiltersBanner: React.FC = () => {
    const styles = useStyles()
    const dispatch = useAppDispatch()
    const hiddenCount = useAppSelector(selectHiddenCount)
    if (hiddenCount === 0) return null
    return (
        <Stack isRow gap={6} style={styles.banner}>
            <Icon name="eye-off-outline" size={18} />
            <AppText variant="label" aria-live="polite" style={styles.message}>
                {formatNumber(hiddenCount)} hidden by filters
            </AppText>
            <PillButton
                variant="text"
                label="Reset"
                onPress={() => dispatch(filtersReset())}
            />
        </Stack>
    )
}

const useStyles = createThemedStyles(palette => ({
    banner: {
        ...getFloatingStyle(palette),
        alignSelf: 'center',
        maxWidth: '100%',
        paddingLeft: 14,
        paddingRight: 6,
        borderRadius: RADIUS.pill,
    },
    message: { flexShrink: 1 },
}))

export default HiddenByFiltersBanner
