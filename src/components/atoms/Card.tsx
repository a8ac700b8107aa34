import { View, type ViewProps } from 'react-native'
import { RADIUS } from '../../theme/metrics'
import React from 'react'
import { createThemedStyles } from '../../theme/themes'

interface CardProps extends ViewProps {
    /** Removes the padding, for rows that bring their own. */
    isFlush?: boolean
}

const Card: React.FC<CardProps> = ({ isFlush, style, ...viewProps }) => {
    const styles = useStyles()
    return (
        <View
            {...viewProps}
            style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
        />
    )
}

const useStyles = createThemedStyles(palette => ({
    card: { backgroundColor: palette.surface, borderRadius: RADIUS.card },
    padded: { paddingHorizontal: 14, paddingVertical: 12, gap: 8 },
    flush: { overflow: 'hidden' },
}))

export default Card
