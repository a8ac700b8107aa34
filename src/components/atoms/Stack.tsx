import { StyleSheet, View, type ViewProps } from 'react-native'
import React from 'react'

interface StackProps extends ViewProps {
    gap?: number
    /** Lays the children out horizontally, centered on the cross axis. */
    isRow?: boolean
    isWrapping?: boolean
    /** Takes the remaining space of its parent. */
    isFlexible?: boolean
}

const Stack: React.FC<StackProps> = ({
    gap = 8,
    isRow,
    isWrapping,
    isFlexible,
    style,
    ...viewProps
}) => (
    <View
        {...viewProps}
        style={[
            { gap },
            isRow && styles.row,
            isWrapping && styles.wrapping,
            isFlexible && styles.flexible,
            style,
        ]}
    />
)

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
    flexible: { flex: 1 },
})

export default Stack
