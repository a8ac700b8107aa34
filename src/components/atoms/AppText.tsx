import { StyleSheet, Text, type TextProps } from 'react-native'
import { TEXT_STYLES, type TextVariant } from '../../theme/metrics'
import type { ColorName } from '../../theme/colors'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

interface AppTextProps extends TextProps {
    variant?: TextVariant
    color?: ColorName
    isCentered?: boolean
}

const AppText: React.FC<AppTextProps> = ({
    variant = 'body',
    color = 'text',
    isCentered,
    style,
    ...textProps
}) => {
    const { palette } = useAppTheme()
    return (
        <Text
            {...textProps}
            style={[
                styles.text,
                TEXT_STYLES[variant],
                { color: palette[color] },
                isCentered && styles.centered,
                style,
            ]}
        />
    )
}

const styles = StyleSheet.create({
    text: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
})

export default AppText
