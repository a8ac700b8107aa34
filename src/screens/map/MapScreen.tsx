import type { MapHandle, MapRegion } from '../../types/map'
import React, { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import type { Coordinate } from '../../types/models'
import MapPromptCard from '../../components/molecules/MapPromptCard'
import ObjectMarkers from '../../components/organisms/map/ObjectMarkers'
import OfflineBanner from '../../components/organisms/OfflineBanner'
import PillButton from '../../components/atoms/PillButton'
import PositionMarker from '../../components/organisms/map/PositionMarker'
import { SCREEN_PADDING } from '../../theme/metrics'
import { STREET_ZOOM } from '../../domain/map-camera'
import { SafeAreaView } from 'react-native-safe-area-context'
import ScanButton from '../../components/organisms/ScanButton'
import type { TabScreenProps } from '../../types/navigation'
import ThemedMap from '../../components/organisms/map/ThemedMap'
import { cameraMoved } from '../../store/slices/viewport-slice'
import { objectSelected } from '../../store/slices/session-slice'
import { selectScanShape } from '../../store/selectors/scan-selectors'
import { useInitialCamera } from '../../hooks/use-initial-camera'

const MapScreen: React.FC<TabScreenProps<'Map'>> = ({ navigation }) => {
    const dispatch = useAppDispatch()
    const initialCamera = useInitialCamera()
    const mapRef = useRef<MapHandle>(null)
    const centerRef = useRef(initialCamera.center)
    const focus = useAppSelector(
        ({ session }) => session.mapFocus ?? session.position,
    )
    const hasScanShape = useAppSelector(
        state => selectScanShape(state) !== undefined,
    )
    const isEmpty = useAppSelector(
        ({ feed }) => feed.reports.length + feed.places.length === 0,
    )

    useEffect(() => {
        if (focus)
            mapRef.current?.moveCamera({ center: focus, zoom: STREET_ZOOM })
    }, [focus])

    const pickPoint = (center: Coordinate): void => {
        dispatch(cameraMoved({ center, zoom: STREET_ZOOM }))
        mapRef.current?.moveCamera({ center, zoom: STREET_ZOOM })
    }

    const storeRegion = (region: MapRegion): void => {
        centerRef.current = region.center
        if (hasScanShape) dispatch(cameraMoved(region))
    }

    return (
        <View style={styles.fill}>
            <ThemedMap
                ref={mapRef}
                accessibilityLabel="Map"
                initialCamera={initialCamera}
                onPress={hasScanShape ? undefined : pickPoint}
                onLongPress={coordinate =>
                    navigation.navigate('Report', { coordinate })
                }
                onRegionChangeComplete={storeRegion}>
                <PositionMarker />
                <ObjectMarkers
                    onSelect={id => dispatch(objectSelected(id))}
                    onZoom={camera => mapRef.current?.moveCamera(camera)}
                />
            </ThemedMap>
            <SafeAreaView edges={['top']} style={styles.controls}>
                <OfflineBanner />
                <View style={styles.spacer} />
                {!hasScanShape && (
                    <MapPromptCard
                        icon="map-search-outline"
                        title="Pick an area to explore"
                        message="Move the map to where you play, then tap that spot.">
                        <PillButton
                            label="Use this spot"
                            onPress={() => pickPoint(centerRef.current)}
                            style={styles.fill}
                        />
                    </MapPromptCard>
                )}
                {hasScanShape && isEmpty && (
                    <MapPromptCard
                        icon="grass"
                        title="Nothing reported here yet — scan or add a report.">
                        <ScanButton style={styles.fill} />
                        <PillButton
                            label="Add a report"
                            variant="outlined"
                            onPress={() => navigation.navigate('Report')}
                            style={styles.fill}
                        />
                    </MapPromptCard>
                )}
                {hasScanShape && !isEmpty && (
                    <ScanButton style={styles.scanButton} />
                )}
            </SafeAreaView>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    spacer: { flex: 1, pointerEvents: 'none' },
    controls: {
        ...StyleSheet.absoluteFill,
        padding: SCREEN_PADDING,
        paddingBottom: 28,
        pointerEvents: 'box-none',
    },
    scanButton: { alignSelf: 'center', minWidth: 140 },
})

export default MapScreen
