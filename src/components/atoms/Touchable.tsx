import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'
import React from 'react'

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>
}

const Touchable: React.FC<TouchableProps> = ({
    style,
    role = 'button',
    ...pressableProps
}) => (
    <Pressable
        {...pressableProps}
        role={role}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
)

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })

export default Touchable
