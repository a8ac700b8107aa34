import { ActivityIndicator, StyleSheet, View } from 'react-native'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

interface StateMessageProps extends React.PropsWithChildren {
    icon: IconName | 'loading'
    title: string
    message?: string
}

/** A loading, empty, error or offline state. children are its next actions. */
const StateMessage: React.FC<StateMessageProps> = ({
    icon,
    title,
    message,
    children,
}) => {
    const { palette } = useAppTheme()
    return (
        <View style={styles.container}>
            {icon === 'loading' ? (
                <ActivityIndicator
                    size="large"
                    color={palette.accent}
                    aria-label={title}
                />
            ) : (
                <Icon name={icon} size={40} color={palette.accent} />
            )}
            <AppText variant="rowTitle" isCentered>
                {title}
            </AppText>
            {message !== undefined && (
                <AppText variant="secondary" color="textMuted" isCentered>
                    {message}
                </AppText>
            )}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        gap: 8,
        paddingVertical: 32,
        paddingHorizontal: 24,
    },
})

export default StateMessage
