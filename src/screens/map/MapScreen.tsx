import MapSheets, {
    type MapSheet,
} from '../../components/organisms/map/MapSheets'
import React, { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    WEATHER_CELL_LEVEL,
    getGridLevel,
    listCellsInBounds,
} from '../../domain/s2-cells'
import {
    objectSelected,
    severalObjectsSelected,
} from '../../store/slices/session-slice'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import GridLayer from '../../components/organisms/map/GridLayer'
import HiddenByFiltersBanner from '../../components/organisms/filters/HiddenByFiltersBanner'
import Icon from '../../components/atoms/Icon'
import LocateButton from '../../components/organisms/map/LocateButton'
import MapPrompt from '../../components/organisms/map/MapPrompt'
import MapScanPanel from '../../components/organisms/map/MapScanPanel'
import MapTopBar from '../../components/organisms/map/MapTopBar'
import NoticeBanner from '../../components/molecules/NoticeBanner'
import ObjectMarkers from '../../components/organisms/map/ObjectMarkers'
import PositionMarker from '../../components/organisms/map/PositionMarker'
import RoundButton from '../../components/atoms/RoundButton'
import { SCREEN_PADDING } from '../../theme/metrics'
import SavedRoutesLayer from '../../components/organisms/routes/SavedRoutesLayer'
import ScanNotices from '../../components/organisms/ScanNotices'
import ShapeOverlay from '../../components/organisms/map/ShapeOverlay'
import type { TabScreenProps } from '../../types/navigation'
import ThemedMap from '../../components/organisms/map/ThemedMap'
import WeatherLayer from '../../components/organisms/map/WeatherLayer'
import { selectScanShape } from '../../store/selectors/scan-selectors'
import { useAppTheme } from '../../theme/themes'
import { useIsMapEmpty } from '../../hooks/use-is-map-empty'
import { useMapCamera } from '../../hooks/use-map-camera'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MapScreen: React.FC<TabScreenProps<'Map'>> = ({ navigation }) => {
    const dispatch = useAppDispatch()
    const insets = useSafeAreaInsets()
    const { palette } = useAppTheme()
    const {
        mapRef,
        initialCamera,
        region,
        handleRegionChange,
        handleTouch,
        moveCamera,
        centerOn,
    } = useMapCamera()
    const layers = useAppSelector(state => state.layers)
    const scanShape = useAppSelector(selectScanShape)
    const isEmpty = useIsMapEmpty(region)
    const [sheet, setSheet] = useState<MapSheet>()

    const gridTokens = useMemo(
        () =>
            layers.grid && region
                ? listCellsInBounds(region.bounds, getGridLevel(region.zoom))
                : [],
        [layers.grid, region],
    )
    const weatherTokens = useMemo(
        () =>
            layers.weather && region
                ? listCellsInBounds(region.bounds, WEATHER_CELL_LEVEL)
                : [],
        [layers.weather, region],
    )
    const selectObject = useCallback(
        (objectId: string) => dispatch(objectSelected(objectId)),
        [dispatch],
    )
    const hasPrompt = !scanShape || isEmpty

    return (
        <View style={styles.screen}>
            <View style={StyleSheet.absoluteFill} onTouchStart={handleTouch}>
                <ThemedMap
                    ref={mapRef}
                    accessibilityLabel="Map"
                    initialCamera={initialCamera}
                    onPress={scanShape ? undefined : centerOn}
                    onLongPress={coordinate =>
                        navigation.navigate('Report', { coordinate })
                    }
                    onRegionChangeComplete={handleRegionChange}>
                    {layers.weather && (
                        <WeatherLayer
                            tokens={weatherTokens ?? []}
                            onSelect={selectObject}
                        />
                    )}
                    <GridLayer tokens={gridTokens ?? []} />
                    {scanShape && (
                        <ShapeOverlay
                            shape={scanShape}
                            color={palette.info}
                            isDashed
                        />
                    )}
                    {layers.routes && <SavedRoutesLayer />}
                    <PositionMarker />
                    <ObjectMarkers
                        region={region}
                        onSelect={selectObject}
                        onSelectSeveral={ids =>
                            dispatch(severalObjectsSelected(ids))
                        }
                        onZoom={moveCamera}
                    />
                </ThemedMap>
            </View>
            {!scanShape && (
                <View style={styles.crosshair}>
                    <Icon name="crosshairs" size={36} color={palette.accent} />
                </View>
            )}
            <View style={[styles.topControls, { top: insets.top + 12 }]}>
                <MapTopBar onOpenMenu={() => setSheet('Menu')} />
                <ScanNotices />
                <HiddenByFiltersBanner />
                {!(gridTokens && weatherTokens) && (
                    <NoticeBanner
                        icon="magnify-plus-outline"
                        message={`Zoom in to see the ${gridTokens ? 'weather' : 'S2 grid'}`}
                    />
                )}
            </View>
            <View style={styles.bottomControls}>
                <View
                    style={[
                        styles.sideButtons,
                        !hasPrompt && styles.sideButtonsBesidePanel,
                    ]}>
                    <RoundButton
                        icon="layers-outline"
                        label="Layers"
                        isFloating
                        onPress={() => setSheet('Layers')}
                    />
                    <RoundButton
                        icon="map-marker-path"
                        label="Route planner"
                        isFloating
                        onPress={() => navigation.navigate('RoutePlanner')}
                    />
                    <LocateButton onLocate={centerOn} />
                </View>
                {hasPrompt ? (
                    <MapPrompt
                        kind={scanShape ? 'empty' : 'pickArea'}
                        onPickCenter={() =>
                            centerOn((region ?? initialCamera).center)
                        }
                    />
                ) : (
                    <MapScanPanel />
                )}
            </View>
            {sheet && <MapSheets sheet={sheet} onChange={setSheet} />}
        </View>
    )
}

/** Clears the map's attribution. */
const BOTTOM_MARGIN = 28
const SCAN_PANEL_HEIGHT = 84

const styles = StyleSheet.create({
    screen: { flex: 1 },
    crosshair: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    topControls: {
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        gap: 8,
        pointerEvents: 'box-none',
    },
    bottomControls: {
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        bottom: BOTTOM_MARGIN,
        gap: 10,
        pointerEvents: 'box-none',
    },
    sideButtons: { alignSelf: 'flex-end', gap: 10, pointerEvents: 'box-none' },
    sideButtonsBesidePanel: { marginBottom: -SCAN_PANEL_HEIGHT },
})

export default MapScreen
