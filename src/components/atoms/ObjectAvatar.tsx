import { StyleSheet, View } from 'react-native'
import type { Appearance } from '../../theme/appearance'
import Icon from './Icon'
import { MARKER_COLORS } from '../../theme/colors'
import React from 'react'

interface ObjectAvatarProps {
    appearance: Appearance
    size?: number
    hasBorder?: boolean
}

const ObjectAvatar: React.FC<ObjectAvatarProps> = ({
    appearance: { icon, color, shape },
    size = 44,
    hasBorder,
}) => (
    <View
        style={[
            styles.avatar,
            hasBorder && styles.border,
            {
                width: size,
                height: size,
                backgroundColor: color,
                borderRadius: size * (shape === 'circle' ? 0.5 : 0.28),
            },
        ]}>
        <Icon
            name={icon}
            size={Math.round(size * (size < 30 ? 0.62 : 0.55))}
            color={MARKER_COLORS.glyph}
        />
    </View>
)

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    border: {
        borderWidth: 2,
        borderColor: MARKER_COLORS.border,
        boxShadow: `0 1px 2px ${MARKER_COLORS.shadow}`,
    },
})

export default ObjectAvatar
