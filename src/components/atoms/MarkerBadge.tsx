import { StyleSheet, Text, View } from 'react-native'
import { MARKER_COLORS } from '../../theme/colors'
import React from 'react'
import { TEXT_STYLES } from '../../theme/metrics'

interface MarkerBadgeProps {
    label: string
    color: string
}

/** The small label on a marker's corner. */
const MarkerBadge: React.FC<MarkerBadgeProps> = ({ label, color }) => (
    <View style={[styles.badge, { backgroundColor: color }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
        </Text>
    </View>
)

const styles = StyleSheet.create({
    badge: {
        paddingHorizontal: 5,
        borderRadius: 9,
        borderWidth: 1,
        borderColor: MARKER_COLORS.glyph,
    },
    label: { ...TEXT_STYLES.caption, color: MARKER_COLORS.glyph },
})

export default MarkerBadge
