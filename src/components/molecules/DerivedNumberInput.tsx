import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import React, { useRef, useState } from 'react'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import { TextInput } from 'react-native'
import Touchable from '../atoms/Touchable'

interface DerivedNumberInputProps {
    label: string
    inputMode: 'numeric' | 'decimal'
    value: string
    /** Shown while value is blank. */
    derivedValue?: number
    hasError: boolean
    onChange: (value: string) => void
}

const DerivedNumberInput: React.FC<DerivedNumberInputProps> = ({
    label,
    inputMode,
    value,
    derivedValue,
    hasError,
    onChange,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const inputRef = useRef<TextInput>(null)
    const [isFocused, setIsFocused] = useState(false)
    const isDerived = value.trim() === '' && derivedValue !== undefined
    return (
        <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
            style={[
                styles.box,
                isFocused && styles.focused,
                hasError && styles.invalid,
            ]}>
            <AppText
                variant="caption"
                color="textMuted"
                aria-live="polite"
                style={styles.label}>
                {isDerived ? `${label}, worked out for you` : label}
            </AppText>
            <TextInput
                ref={inputRef}
                aria-label={label}
                value={value}
                placeholder={isDerived ? String(derivedValue) : '–'}
                placeholderTextColor={
                    isDerived ? palette.info : palette.textMuted
                }
                inputMode={inputMode}
                maxLength={8}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    box: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADIUS.chip,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.error },
    label: { fontWeight: '400' },
    input: {
        minHeight: 24,
        padding: 0,
        fontSize: 16,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}))

export default DerivedNumberInput
