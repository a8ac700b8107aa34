import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import { MARKER_COLORS } from '../../theme/colors'
import MarkerBadge from '../atoms/MarkerBadge'
import React from 'react'
import Touchable from '../atoms/Touchable'
import { View } from 'react-native'

interface TabButtonProps {
    label: string
    icon: IconName
    isSelected: boolean
    badge?: string | number
    onPress: () => void
}

const TabButton: React.FC<TabButtonProps> = ({
    label,
    icon,
    isSelected,
    badge,
    onPress,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const color = isSelected ? 'accent' : 'textMuted'
    return (
        <Touchable
            role="tab"
            aria-label={
                badge === undefined ? label : `${label}, ${badge} active`
            }
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}>
            <View
                collapsable={false}
                style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={icon} size={24} color={palette[color]} />
                {badge !== undefined && (
                    <View style={styles.badge}>
                        <MarkerBadge
                            label={String(badge)}
                            color={MARKER_COLORS.brand}
                        />
                    </View>
                )}
            </View>
            <AppText
                variant="secondary"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    tab: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        paddingTop: 8,
        paddingBottom: 6,
    },
    pill: {
        width: 56,
        height: 30,
        borderRadius: 15,
        alignItems: 'center',
        justifyContent: 'center',
    },
    selectedPill: { backgroundColor: palette.accentContainer },
    badge: { position: 'absolute', top: -2, right: 4 },
    label: { fontSize: 12, fontWeight: '500' },
}))

export default TabButton
