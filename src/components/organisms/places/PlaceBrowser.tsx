import type { Coordinate, Place } from '../../../types/models'
import React, { useMemo, useState } from 'react'
import type { CircleShape } from '../../../types/geometry'
import { MAX_RADIUS_M } from '../../../domain/scan-limits'
import type { MapCamera } from '../../../types/map'
import PillButton from '../../atoms/PillButton'
import PlaceList from './PlaceList'
import PlaceMap from './PlaceMap'
import QueryPlaceholder from '../QueryPlaceholder'
import { SCREEN_PADDING } from '../../../theme/metrics'
import ScreenFrame from '../../molecules/ScreenFrame'
import SegmentedControl from '../../molecules/SegmentedControl'
import Stack from '../../atoms/Stack'
import StaleDataBanner from '../moderation/StaleDataBanner'
import { StyleSheet } from 'react-native'
import { calculateDistanceM } from '../../../domain/geometry'
import { listOptions } from '../../../utils/labels'
import { sortPlacesByDistance } from '../../../domain/place-search'
import { useInitialCamera } from '../../../hooks/use-initial-camera'
import { useNavigation } from '@react-navigation/native'
import { useNearbyPlaces } from '../../../hooks/use-nearby-places'

/** How far the camera may move from the center of the loaded area before the places are reloaded. */
const RELOAD_DISTANCE_M = 400

const MODE_OPTIONS = listOptions({ map: 'Map', list: 'List' })

const createArea = (center: Coordinate): CircleShape => ({
    shape: 'circle',
    center,
    radiusM: MAX_RADIUS_M,
})

const PlaceBrowser: React.FC = () => {
    const navigation = useNavigation()
    const [mode, setMode] = useState<'map' | 'list'>('map')
    const [camera, setCamera] = useState(useInitialCamera())
    const [area, setArea] = useState(createArea(camera.center))
    const query = useNearbyPlaces(
        {
            lat: area.center.lat,
            lon: area.center.lon,
            radius: area.radiusM,
            includeEnded: true,
        },
        { keepsPreviousData: true },
    )
    const places = useMemo(
        () => sortPlacesByDistance(query.data ?? [], camera.center),
        [query.data, camera.center],
    )
    const placeholder = <QueryPlaceholder subject="places" query={query} />
    // The previous area's places do not show that the new area is empty.
    const isLoaded = query.data !== undefined && !query.isPlaceholderData

    const updateCamera = (newCamera: MapCamera): void => {
        setCamera(newCamera)
        if (
            calculateDistanceM(area.center, newCamera.center) >
            RELOAD_DISTANCE_M
        )
            setArea(createArea(newCamera.center))
    }
    const editPlace = (place: Place): void =>
        navigation.navigate('PlaceForm', { place })
    const addPlace = (coordinate: Coordinate): void =>
        navigation.navigate('PlaceForm', { coordinate })

    return (
        <ScreenFrame
            title="Place editor"
            isScrollable={false}
            onBack={navigation.goBack}
            footer={
                <PillButton
                    label="New place"
                    icon="plus"
                    onPress={() => addPlace(camera.center)}
                />
            }>
            <Stack style={styles.controls}>
                <SegmentedControl
                    label="View"
                    options={MODE_OPTIONS}
                    value={mode}
                    onChange={setMode}
                />
                <StaleDataBanner query={query} />
            </Stack>
            {mode === 'map' && (
                <PlaceMap
                    places={places}
                    loadedArea={area}
                    camera={camera}
                    isLoaded={isLoaded}
                    placeholder={query.data ? undefined : placeholder}
                    onCameraChange={updateCamera}
                    onEdit={editPlace}
                    onAdd={addPlace}
                />
            )}
            {mode === 'list' &&
                (isLoaded ? (
                    <PlaceList
                        places={places}
                        center={camera.center}
                        radiusM={area.radiusM}
                        onEdit={editPlace}
                    />
                ) : (
                    placeholder
                ))}
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    controls: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
})

export default PlaceBrowser
