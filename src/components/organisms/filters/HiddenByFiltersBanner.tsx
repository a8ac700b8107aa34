import { createThemedStyles, getFloatingStyle } from '../../../theme/themes'
import AppText from '../../atoms/AppText'
import Icon from '../../atoms/Icon'
import { RADIUS } from '../../../theme/metrics'
import React from 'react'
import ResetFiltersButton from './ResetFiltersButton'
import Stack from '../../atoms/Stack'
import { formatNumber } from '../../../utils/format'
import { selectHiddenCount } from '../../../store/selectors/filter-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

const HiddenByFiltersBanner: React.FC = () => {
    const styles = useStyles()
    const hiddenCount = useAppSelector(selectHiddenCount)
    if (hiddenCount === 0) return null
    return (
        <Stack isRow gap={6} style={styles.banner}>
            <Icon name="eye-off-outline" size={18} />
            <AppText variant="label" aria-live="polite" style={styles.message}>
                {formatNumber(hiddenCount)} hidden by filters
            </AppText>
            <ResetFiltersButton />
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
