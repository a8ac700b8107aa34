import type { IconName } from '../../theme/icons'
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

interface IconProps {
    name: IconName
    size?: number
    /** Defaults to the text color. */
    color?: string
}

/** Decorative: the control or text beside an icon carries the label. */
const Icon: React.FC<IconProps> = ({ name, size = 22, color }) => {
    const { palette } = useAppTheme()
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color ?? palette.text}
            aria-hidden
        />
    )
}

export default Icon
