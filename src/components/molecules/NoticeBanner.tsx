import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import PillButton from '../atoms/PillButton'
import React from 'react'
import { View } from 'react-native'

interface NoticeBannerProps {
    icon: IconName
    message: string
    isError?: boolean
    action?: { label: string; onPress: () => void }
}

const NoticeBanner: React.FC<NoticeBannerProps> = ({
    icon,
    message,
    isError,
    action,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const color = isError ? 'error' : 'text'
    return (
        <View style={styles.banner}>
            <Icon name={icon} size={20} color={palette[color]} />
            <AppText
                variant="label"
                color={color}
                role={isError ? 'alert' : undefined}
                aria-live="polite"
                style={styles.message}>
                {message}
            </AppText>
            {action && <PillButton variant="text" {...action} />}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    banner: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 12,
        paddingRight: 6,
        borderRadius: RADIUS.chip,
        backgroundColor: palette.surfaceRaised,
    },
    message: { flex: 1, paddingVertical: 8 },
}))

export default NoticeBanner
