import React, { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../../atoms/AppText'
import type { Coordinate } from '../../../types/models'
import FieldError from '../../atoms/FieldError'
import { MARKER_COLORS } from '../../../theme/colors'
import type { MapHandle } from '../../../types/map'
import PinMarker from '../map/PinMarker'
import { RADIUS } from '../../../theme/metrics'
import { STREET_ZOOM } from '../../../domain/map-camera'
import Stack from '../../atoms/Stack'
import ThemedMap from '../map/ThemedMap'
import { selectOrigin } from '../../../store/selectors/scan-selectors'
import { selectPosition } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useDependencies } from '../../../context/runtime-context'

interface PinFieldProps {
    value: Coordinate | null
    error?: string
    onChange: (coordinate: Coordinate) => void
}

const getHint = (
    value: Coordinate | null,
    position: Coordinate | undefined,
): string => {
    if (!value) return 'Tap the map to place the pin'
    const isAtPosition =
        value.lat === position?.lat && value.lon === position.lon
    return `${isAtPosition ? 'Your location' : 'Pin placed'} · tap the map or drag the pin`
}

/** A small map that stays centered on the pin. */
const PinField: React.FC<PinFieldProps> = ({ value, error, onChange }) => {
    const { defaultCamera } = useDependencies().map
    const origin = useAppSelector(selectOrigin)
    const position = useAppSelector(selectPosition)
    const mapRef = useRef<MapHandle>(null)
    const center = value ?? origin

    useEffect(() => {
        if (center) mapRef.current?.moveCamera({ center, zoom: STREET_ZOOM })
    }, [center])

    return (
        <Stack gap={4}>
            <View style={styles.map}>
                <ThemedMap
                    ref={mapRef}
                    accessibilityLabel="Pin map"
                    initialCamera={
                        center ? { center, zoom: STREET_ZOOM } : defaultCamera
                    }
                    isScrollEnabled={!value}
                    onPress={onChange}>
                    {value && (
                        <PinMarker coordinate={value} onDragEnd={onChange} />
                    )}
                </ThemedMap>
                <AppText variant="caption" style={styles.hint}>
                    {getHint(value, position)}
                </AppText>
            </View>
            <FieldError message={error} />
        </Stack>
    )
}

const styles = StyleSheet.create({
    map: { height: 140, borderRadius: RADIUS.card, overflow: 'hidden' },
    hint: {
        position: 'absolute',
        top: 8,
        left: 8,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 9,
        overflow: 'hidden',
        pointerEvents: 'none',
        color: MARKER_COLORS.border,
        backgroundColor: MARKER_COLORS.label,
    },
})

export default PinField
