import { MARKER_COLORS, applyOpacity } from '../../../theme/colors'
import { StyleSheet, View } from 'react-native'
import React from 'react'
import { selectPosition } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useDependencies } from '../../../context/runtime-context'

const SIZE = 40

const PositionMarker: React.FC = () => {
    const { Marker } = useDependencies().map
    const position = useAppSelector(selectPosition)
    if (!position) return null
    return (
        <Marker
            coordinate={position}
            accessibilityLabel="Your location"
            width={SIZE}
            height={SIZE}
            appearanceKey="position"
            zIndex={0}>
            <View style={styles.halo}>
                <View style={styles.dot} />
            </View>
        </Marker>
    )
}

const styles = StyleSheet.create({
    halo: {
        flex: 1,
        borderRadius: SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: applyOpacity(MARKER_COLORS.position, 0.25),
    },
    dot: {
        width: 18,
        height: 18,
        borderRadius: 9,
        borderWidth: 3,
        borderColor: MARKER_COLORS.border,
        backgroundColor: MARKER_COLORS.position,
    },
})

export default PositionMarker
