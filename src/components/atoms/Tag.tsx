import { StyleSheet, View } from 'react-native'
import AppText from './AppText'
import type { ColorName } from '../../theme/colors'
import { RADIUS } from '../../theme/metrics'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

interface TagProps {
    label: string
    color?: ColorName
}

const Tag: React.FC<TagProps> = ({ label, color = 'accent' }) => {
    const { palette } = useAppTheme()
    return (
        <View style={[styles.tag, { borderColor: palette[color] }]}>
            <AppText variant="caption" color={color} numberOfLines={1}>
                {label}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    tag: {
        borderWidth: 1,
        borderRadius: RADIUS.pill,
        paddingHorizontal: 7,
        paddingVertical: 1,
    },
})

export default Tag
