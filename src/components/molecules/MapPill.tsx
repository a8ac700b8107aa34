import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import {
    createThemedStyles,
    getFloatingStyle,
    useAppTheme,
} from '../../theme/themes'
import AppText from '../atoms/AppText'
import type { ColorName } from '../../theme/colors'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import Touchable from '../atoms/Touchable'
import { useIsNarrow } from '../../theme/use-is-narrow'

interface MapPillProps {
    icon: IconName
    iconColor: ColorName
    /** Omitted where only the icon fits. */
    label?: string
    accessibilityLabel: string
    hasChevron?: boolean
    onPress: () => void
}

const MapPill: React.FC<MapPillProps> = ({
    icon,
    iconColor,
    label,
    accessibilityLabel,
    hasChevron,
    onPress,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const isNarrow = useIsNarrow()
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={[styles.pill, hasChevron && styles.shrinking]}>
            <Icon name={icon} size={18} color={palette[iconColor]} />
            {label && (
                <AppText
                    variant="label"
                    numberOfLines={1}
                    style={styles.shrinking}>
                    {label}
                </AppText>
            )}
            {hasChevron && !isNarrow && <Icon name="chevron-down" size={18} />}
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    pill: {
        ...getFloatingStyle(palette),
        height: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 12,
        borderRadius: RADIUS.pill,
    },
    shrinking: { flexShrink: 1 },
}))

export default MapPill
