import AppText from '../atoms/AppText'
import type { ColorName } from '../../theme/colors'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import Stack from '../atoms/Stack'
import { StyleSheet } from 'react-native'
import { useAppTheme } from '../../theme/themes'

interface IconLineProps {
    icon: IconName
    text: string
    color?: ColorName
}

const IconLine: React.FC<IconLineProps> = ({
    icon,
    text,
    color = 'textMuted',
}) => {
    const { palette } = useAppTheme()
    return (
        <Stack isRow style={styles.line}>
            <Icon name={icon} size={18} color={palette[color]} />
            <AppText variant="secondary" color={color} style={styles.text}>
                {text}
            </AppText>
        </Stack>
    )
}

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
    text: { flex: 1 },
})

export default IconLine
