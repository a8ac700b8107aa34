import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'
import { BUTTON_HEIGHT, RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { Button } from 'react-native-paper'
import type { IconName } from '../../theme/icons'
import React from 'react'
import { useAppTheme } from '../../theme/themes'
import { useIsNarrow } from '../../theme/use-is-narrow'

interface PillButtonProps {
    label: string
    onPress: () => void
    /** A screen has one filled button. */
    variant?: 'filled' | 'outlined' | 'text'
    icon?: IconName
    isDestructive?: boolean
    isDisabled?: boolean
    isLoading?: boolean
    style?: StyleProp<ViewStyle>
}

const renderSpinner = ({ color }: { color: string }): React.ReactElement => (
    <ActivityIndicator aria-hidden size="small" color={color} />
)

const PillButton: React.FC<PillButtonProps> = ({
    label,
    onPress,
    variant = 'filled',
    icon,
    isDestructive,
    isDisabled,
    isLoading,
    style,
}) => {
    const { palette } = useAppTheme()
    const isNarrow = useIsNarrow()
    const visibleIcon = isNarrow && variant !== 'text' ? undefined : icon
    const tint = isDestructive ? palette.error : palette.accent
    const isText = variant === 'text'
    return (
        <Button
            mode={variant === 'filled' ? 'contained' : variant}
            compact
            accessibilityLabel={label}
            buttonColor={variant === 'filled' ? tint : undefined}
            textColor={variant === 'filled' ? palette.onAccent : tint}
            icon={isLoading ? renderSpinner : visibleIcon}
            disabled={isDisabled || isLoading}
            maxFontSizeMultiplier={1.3}
            onPress={() => onPress()}
            style={[styles.button, style]}
            contentStyle={
                isText
                    ? styles.textContent
                    : [styles.content, isNarrow && styles.narrowContent]
            }
            labelStyle={isText ? styles.textLabel : styles.label}>
            {label}
        </Button>
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: RADIUS.pill },
    content: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 8 },
    narrowContent: { paddingHorizontal: 3 },
    textContent: { minHeight: TOUCH_TARGET },
    label: {
        fontSize: 16,
        fontWeight: '700',
        letterSpacing: 0,
        fontVariant: ['tabular-nums'],
    },
    textLabel: { fontSize: 15, fontWeight: '500', letterSpacing: 0 },
})

export default PillButton
