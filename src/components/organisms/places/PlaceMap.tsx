import type { Coordinate, Place } from '../../../types/models'
import type { MapCamera, MapRegion } from '../../../types/map'
import { RADIUS, SCREEN_PADDING, TOUCH_TARGET } from '../../../theme/metrics'
import React, { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { calculateDistanceM, isInsideBounds } from '../../../domain/geometry'
import {
    createThemedStyles,
    getFloatingStyle,
    useAppTheme,
} from '../../../theme/themes'
import AppText from '../../atoms/AppText'
import type { CircleShape } from '../../../types/geometry'
import ItemMarker from '../map/ItemMarker'
import PlaceRow from './PlaceRow'
import PositionMarker from '../map/PositionMarker'
import ShapeOverlay from '../map/ShapeOverlay'
import ThemedMap from '../map/ThemedMap'
import { calculateMetersPerPoint } from '../../../domain/map-camera'
import { formatNumber } from '../../../utils/format'
import { getPlaceAppearance } from '../../../theme/appearance'

const MAX_MARKER_COUNT = 150
const MAX_OVERLAPPING_COUNT = 10

interface PlaceMapProps {
    /** Nearest to the camera's center first. */
    places: Place[]
    /** The area that places covers. */
    loadedArea: CircleShape
    camera: MapCamera
    /** False while places belongs to the previous area. */
    isLoaded: boolean
    /** Replaces the hint, while places cannot be shown. */
    placeholder?: React.ReactNode
    onCameraChange: (camera: MapCamera) => void
    onEdit: (place: Place) => void
    onAdd: (coordinate: Coordinate) => void
}

const getHint = (placeCount: number): string => {
    if (placeCount === 0) return 'No places here yet. Hold the map to add one.'
    return placeCount > MAX_MARKER_COUNT
        ? `Showing ${MAX_MARKER_COUNT} of ${formatNumber(placeCount)} places. Zoom in for the rest.`
        : 'Tap a place, or hold the map to add one.'
}

/** Lists the selected place and those whose markers it covers, such as a portal at a stop. */
const listOverlappingPlaces = (
    places: Place[],
    selectedId: string | undefined,
    zoom: number,
): Place[] => {
    const selectedPlace = places.find(place => place.id === selectedId)
    if (!selectedPlace) return []
    const radiusM =
        (calculateMetersPerPoint(selectedPlace.lat, zoom) * TOUCH_TARGET) / 2
    const neighbors = places.filter(
        place =>
            place !== selectedPlace &&
            calculateDistanceM(selectedPlace, place) <= radiusM,
    )
    return [selectedPlace, ...neighbors].slice(0, MAX_OVERLAPPING_COUNT)
}

const PlaceMap: React.FC<PlaceMapProps> = ({
    places,
    loadedArea,
    camera,
    isLoaded,
    placeholder,
    onCameraChange,
    onEdit,
    onAdd,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const [bounds, setBounds] = useState<MapRegion['bounds']>()
    const [selectedId, setSelectedId] = useState<string>()
    const visiblePlaces = bounds
        ? places.filter(place => isInsideBounds(place, bounds))
        : []
    const selectedPlaces = listOverlappingPlaces(
        visiblePlaces,
        selectedId,
        camera.zoom,
    )

    return (
        <View style={styles.container}>
            <ThemedMap
                accessibilityLabel="Place map"
                initialCamera={camera}
                onPress={() => setSelectedId(undefined)}
                onLongPress={onAdd}
                onRegionChangeComplete={({
                    center,
                    zoom,
                    bounds: newBounds,
                }) => {
                    setBounds(newBounds)
                    onCameraChange({ center, zoom })
                }}>
                <ShapeOverlay
                    shape={loadedArea}
                    color={palette.info}
                    isDashed
                />
                <PositionMarker />
                {visiblePlaces.slice(0, MAX_MARKER_COUNT).map(place => (
                    <ItemMarker
                        key={place.id}
                        {...getPlaceAppearance(place)}
                        id={place.id}
                        lat={place.lat}
                        lon={place.lon}
                        accessibilityLabel={place.name}
                        isSmall={place.id !== selectedId}
                        onSelect={setSelectedId}
                    />
                ))}
            </ThemedMap>
            <ScrollView style={styles.panel}>
                {placeholder ||
                    selectedPlaces.map(place => (
                        <PlaceRow
                            key={place.id}
                            place={place}
                            origin={undefined}
                            onPress={onEdit}
                        />
                    ))}
                {!placeholder && selectedPlaces.length === 0 && (
                    <AppText variant="secondary" isCentered style={styles.hint}>
                        {isLoaded
                            ? getHint(visiblePlaces.length)
                            : 'Places here aren’t loaded yet.'}
                    </AppText>
                )}
            </ScrollView>
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    container: {
        flex: 1,
        marginHorizontal: SCREEN_PADDING,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
    },
    panel: {
        ...getFloatingStyle(palette),
        position: 'absolute',
        top: 8,
        left: 8,
        right: 8,
        maxHeight: 230,
        borderRadius: RADIUS.chip,
    },
    hint: { padding: 8 },
}))

export default PlaceMap
