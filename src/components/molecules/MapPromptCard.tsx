import {
    createThemedStyles,
    getFloatingStyle,
    useAppTheme,
} from '../../theme/themes'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import React from 'react'
import Stack from '../atoms/Stack'
import { useIsNarrow } from '../../theme/use-is-narrow'

interface MapPromptCardProps extends React.PropsWithChildren {
    icon: IconName
    title: string
    message?: string
}

/** children are the card's buttons. */
const MapPromptCard: React.FC<MapPromptCardProps> = ({
    icon,
    title,
    message,
    children,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const isNarrow = useIsNarrow()
    return (
        <Card style={styles.card}>
            {!isNarrow && <Icon name={icon} size={36} color={palette.accent} />}
            <AppText variant="rowTitle" isCentered>
                {title}
            </AppText>
            {message !== undefined && (
                <AppText variant="secondary" color="textMuted" isCentered>
                    {message}
                </AppText>
            )}
            <Stack isRow style={styles.actions}>
                {children}
            </Stack>
        </Card>
    )
}

const useStyles = createThemedStyles(palette => ({
    card: {
        ...getFloatingStyle(palette),
        alignItems: 'center',
        paddingVertical: 16,
    },
    actions: { alignSelf: 'stretch', marginTop: 4 },
}))

export default MapPromptCard
