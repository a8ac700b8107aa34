import React, { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../../atoms/AppText'
import type { Coordinate } from '../../../types/models'
import FieldError from '../../atoms/FieldError'
import { MARKER_COLORS } from '../../../theme/colors'
import type { MapHandle } from '../../../types/map'
import PinMapModal from './PinMapModal'
import PinMarker from '../map/PinMarker'
import { RADIUS } from '../../../theme/metrics'
import RoundButton from '../../atoms/RoundButton'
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
    /** Replaces onChange for the button that returns the pin to the GPS fix. */
    onReset?: () => void
}

const getHint = (value: Coordinate | null, isAtPosition: boolean): string => {
    if (!value) return 'Tap the map to place the pin'
    return `${isAtPosition ? 'Your location' : 'Pin placed'} · tap, or hold and drag`
}

/** A small map that stays centered on the pin. */
const PinField: React.FC<PinFieldProps> = ({
    value,
    error,
    onChange,
    onReset,
}) => {
    const { defaultCamera } = useDependencies().map
    const origin = useAppSelector(selectOrigin)
    const position = useAppSelector(selectPosition)
    const mapRef = useRef<MapHandle>(null)
    const [isExpanded, setIsExpanded] = useState(false)
    const center = value ?? origin
    const { lat, lon } = center ?? {}
    const isAtPosition =
        value?.lat === position?.lat && value?.lon === position?.lon

    useEffect(() => {
        if (lat !== undefined && lon !== undefined)
            mapRef.current?.moveCamera({
                center: { lat, lon },
                zoom: STREET_ZOOM,
            })
    }, [lat, lon])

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
                    {getHint(value, isAtPosition)}
                </AppText>
                <Stack gap={4} style={styles.buttons}>
                    <RoundButton
                        icon="arrow-expand"
                        label="Open a larger map"
                        isFloating
                        onPress={() => setIsExpanded(true)}
                    />
                    {position && !isAtPosition && (
                        <RoundButton
                            icon="crosshairs-gps"
                            label="Move the pin to my location"
                            isFloating
                            onPress={onReset ?? (() => onChange(position))}
                        />
                    )}
                </Stack>
            </View>
            <FieldError message={error} />
            {isExpanded && (
                <PinMapModal
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsExpanded(false)}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    map: { height: 112, borderRadius: RADIUS.card, overflow: 'hidden' },
    buttons: { position: 'absolute', top: 4, right: 4 },
    hint: {
        position: 'absolute',
        bottom: 24,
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
