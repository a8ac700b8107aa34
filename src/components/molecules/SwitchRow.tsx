import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import React from 'react'
import Stack from '../atoms/Stack'
import { TOUCH_TARGET } from '../../theme/metrics'
import Touchable from '../atoms/Touchable'
import { View } from 'react-native'

interface SwitchRowProps {
    label: string
    description?: string
    value: boolean
    isDisabled?: boolean
    onChange: (value: boolean) => void
}

/** The whole row is the switch, which makes one large touch target and one screen reader stop. */
const SwitchRow: React.FC<SwitchRowProps> = ({
    label,
    description,
    value,
    isDisabled,
    onChange,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    return (
        <Touchable
            role="switch"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={styles.row}>
            <Stack gap={0} isFlexible>
                <AppText color={isDisabled ? 'textMuted' : 'text'}>
                    {label}
                </AppText>
                {description !== undefined && (
                    <AppText variant="secondary" color="textMuted">
                        {description}
                    </AppText>
                )}
            </Stack>
            <View
                style={[
                    styles.track,
                    value && styles.trackOn,
                    isDisabled && styles.disabled,
                ]}>
                <View style={[styles.thumb, value && styles.thumbOn]}>
                    {value && (
                        <Icon name="check" size={14} color={palette.accent} />
                    )}
                </View>
            </View>
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    row: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    track: {
        width: 46,
        height: 28,
        padding: 4,
        borderRadius: 14,
        backgroundColor: palette.outline,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: {
        width: 20,
        height: 20,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.textMuted,
    },
    thumbOn: { backgroundColor: palette.onAccent },
    disabled: { opacity: 0.4 },
}))

export default SwitchRow
