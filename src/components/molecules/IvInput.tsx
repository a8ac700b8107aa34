import { type GestureResponderEvent, Pressable, TextInput } from 'react-native'
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import React, { useRef } from 'react'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import IvBar from '../atoms/IvBar'
import { MAX_IV } from '../../domain/combat-power'
import Stack from '../atoms/Stack'

interface IvInputProps {
    label: string
    value: string
    onChange: (value: string) => void
}

/** Sets an IV by a tap on the bar or by typing. Screen readers get the text field only. */
const IvInput: React.FC<IvInputProps> = ({ label, value, onChange }) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const barRef = useRef<React.ComponentRef<typeof Pressable>>(null)

    const setValueFromPress = ({
        nativeEvent: { pageX },
    }: GestureResponderEvent): void =>
        barRef.current?.measure((_x, _y, width, _height, left) =>
            onChange(
                String(
                    Math.min(
                        MAX_IV,
                        Math.max(
                            0,
                            Math.round((MAX_IV * (pageX - left)) / width),
                        ),
                    ),
                ),
            ),
        )

    return (
        <Stack isRow gap={12}>
            <AppText style={styles.label}>{label}</AppText>
            <Pressable
                ref={barRef}
                accessible={false}
                tabIndex={-1}
                onPress={setValueFromPress}
                style={styles.bar}>
                <IvBar value={Number(value) || 0} />
            </Pressable>
            <TextInput
                aria-label={`${label} IV`}
                value={value}
                placeholder="–"
                placeholderTextColor={palette.textMuted}
                inputMode="numeric"
                maxLength={2}
                selectTextOnFocus
                onChangeText={onChange}
                style={styles.input}
            />
        </Stack>
    )
}

const useStyles = createThemedStyles(palette => ({
    label: { minWidth: 64 },
    bar: {
        flex: 1,
        height: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
    },
    input: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        padding: 0,
        borderRadius: RADIUS.chip,
        borderWidth: 3,
        borderColor: palette.surface,
        backgroundColor: palette.surfaceRaised,
        color: palette.text,
        fontSize: 15,
        fontWeight: '700',
        textAlign: 'center',
    },
}))

export default IvInput
