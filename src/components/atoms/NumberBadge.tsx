import { StyleSheet, View } from 'react-native'
import AppText from './AppText'
import type { ColorName } from '../../theme/colors'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

interface NumberBadgeProps {
    value: number
    color: ColorName
    size?: number
}

const NumberBadge: React.FC<NumberBadgeProps> = ({
    value,
    color,
    size = 28,
}) => {
    const { palette } = useAppTheme()
    return (
        <View
            style={[
                styles.badge,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    backgroundColor: palette[color],
                },
            ]}>
            <AppText variant="strong" color="onAccent" allowFontScaling={false}>
                {value}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
})

export default NumberBadge
