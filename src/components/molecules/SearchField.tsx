import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { TextInput, View } from 'react-native'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import Icon from '../atoms/Icon'
import React from 'react'
import RoundButton from '../atoms/RoundButton'

interface SearchFieldProps {
    label: string
    value: string
    autoFocus?: boolean
    onChange: (value: string) => void
    onSubmit?: () => void
}

const SearchField: React.FC<SearchFieldProps> = ({
    label,
    value,
    autoFocus,
    onChange,
    onSubmit,
}) => {
    const styles = useStyles()
    const { palette, dark } = useAppTheme()
    return (
        <View style={styles.field}>
            <Icon name="magnify" color={palette.textMuted} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={palette.textMuted}
                value={value}
                autoFocus={autoFocus}
                keyboardAppearance={dark ? 'dark' : 'light'}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                maxLength={120}
                onChangeText={onChange}
                onSubmitEditing={onSubmit}
                style={styles.input}
            />
            {value !== '' && (
                <RoundButton
                    icon="close"
                    label="Clear search"
                    onPress={() => onChange('')}
                />
            )}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 14,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.surfaceRaised,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET + 4,
        fontSize: 16,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}))

export default SearchField
