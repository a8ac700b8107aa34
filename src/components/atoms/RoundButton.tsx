import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, getFloatingStyle } from '../../theme/themes'
import Icon from './Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import Touchable from './Touchable'

interface RoundButtonProps {
    icon: IconName
    label: string
    onPress: () => void
    /** Adds a surface and a shadow, for use above a map. */
    isFloating?: boolean
    isDisabled?: boolean
    color?: string
}

const RoundButton: React.FC<RoundButtonProps> = ({
    icon,
    label,
    onPress,
    isFloating,
    isDisabled,
    color,
}) => {
    const styles = useStyles()
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[
                styles.button,
                isFloating && styles.floating,
                isDisabled && styles.disabled,
            ]}>
            <Icon name={icon} color={color} />
        </Touchable>
    )
}

const useStyles = createThemedStyles(palette => ({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    floating: getFloatingStyle(palette),
    disabled: { opacity: 0.4 },
}))

export default RoundButton
