import { TextInput, type TextInputProps } from 'react-native-paper'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import FieldError from '../atoms/FieldError'
import type { TextInput as NativeTextInput } from 'react-native'
import { RADIUS } from '../../theme/metrics'
import React from 'react'
import Stack from '../atoms/Stack'

interface TextFieldProps extends Omit<
    TextInputProps,
    'error' | 'label' | 'ref'
> {
    label: string
    error?: string
    ref?: React.Ref<NativeTextInput>
}

const TextField: React.FC<TextFieldProps> = ({
    label,
    error,
    ...inputProps
}) => {
    const styles = useStyles()
    const { dark } = useAppTheme()
    return (
        <Stack gap={4}>
            <TextInput
                mode="outlined"
                dense
                keyboardAppearance={dark ? 'dark' : 'light'}
                label={label}
                accessibilityLabel={label}
                error={Boolean(error)}
                style={styles.input}
                outlineStyle={styles.outline}
                {...inputProps}
            />
            <FieldError message={error} />
        </Stack>
    )
}

const useStyles = createThemedStyles(palette => ({
    input: { height: 48, backgroundColor: palette.surface },
    outline: { borderRadius: RADIUS.chip },
}))

export default TextField
