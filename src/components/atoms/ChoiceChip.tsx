import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from './AppText'
import Icon from './Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import Touchable from './Touchable'

interface ChoiceChipProps {
    label?: string
    /** Defaults to label. */
    accessibilityLabel?: string
    role?: 'radio' | 'checkbox' | 'button'
    icon?: IconName
    trailingIcon?: IconName
    isSelected?: boolean
    onPress: () => void
}

const ChoiceChip: React.FC<ChoiceChipProps> = ({
    label,
    accessibilityLabel = label,
    role = 'button',
    icon,
    trailingIcon,
    isSelected = false,
    onPress,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const color = isSelected ? 'accent' : 'text'
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={() => onPress()}
            style={[styles.chip, isSelected && styles.selected]}>
            {icon && <Icon name={icon} size={18} color={palette[color]} />}
            {label !== undefined && (
                <AppText
                    variant="label"
                    color={color}
                    numberOfLines={1}
                    style={styles.label}>
                    {label}
                </AppText>
            )}
            {trailingIcon && (
                <Icon name={trailingIcon} size={16} color={palette[color]} />
            )}
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    chip: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        paddingHorizontal: 12,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderRadius: RADIUS.chip,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    selected: {
        backgroundColor: palette.accentContainer,
        borderColor: palette.accent,
    },
    label: { flexShrink: 1 },
}))

export default ChoiceChip
