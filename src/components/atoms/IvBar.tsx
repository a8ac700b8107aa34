import { MAX_IV } from '../../domain/combat-power'
import React from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/themes'

const SEGMENT_SIZE = MAX_IV / 3

interface IvBarProps {
    value: number
}

const IvBar: React.FC<IvBarProps> = ({ value }) => {
    const styles = useStyles()
    return (
        <View style={styles.bar}>
            {[0, 1, 2].map(index => (
                <View key={index} style={styles.segment}>
                    <View
                        style={[
                            styles.fill,
                            {
                                width: `${100 * Math.min(1, Math.max(0, value / SEGMENT_SIZE - index))}%`,
                            },
                        ]}
                    />
                </View>
            ))}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    bar: { flex: 1, flexDirection: 'row', gap: 3, pointerEvents: 'none' },
    segment: {
        flex: 1,
        height: 8,
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor: palette.outline,
    },
    fill: { height: '100%', backgroundColor: palette.accent },
}))

export default IvBar
