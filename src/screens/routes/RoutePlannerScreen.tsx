import MapPanel, {
    MAP_PANEL_OVERLAP,
} from '../../components/molecules/MapPanel'
import React, { useState } from 'react'
import { SCREEN_PADDING, TOUCH_TARGET } from '../../theme/metrics'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { MAX_ROUTE_STOPS } from '../../domain/route-stops'
import MapHint from '../../components/molecules/MapHint'
import type { MapRegion } from '../../types/map'
import ObjectMarkers from '../../components/organisms/map/ObjectMarkers'
import PillButton from '../../components/atoms/PillButton'
import PositionMarker from '../../components/organisms/map/PositionMarker'
import type { RootScreenProps } from '../../types/navigation'
import RoundButton from '../../components/atoms/RoundButton'
import RouteDetails from '../../components/organisms/routes/RouteDetails'
import RouteOverlay from '../../components/organisms/routes/RouteOverlay'
import StateMessage from '../../components/molecules/StateMessage'
import ThemedMap from '../../components/organisms/map/ThemedMap'
import { useRouteCamera } from '../../hooks/use-route-camera'
import { useRouteEditor } from '../../hooks/use-route-editor'
import { useRoutePlan } from '../../hooks/use-route-plan'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const PANEL_HEIGHT_FRACTION = 0.52
const CONTROL_MARGIN = 8

const RoutePlannerScreen: React.FC<RootScreenProps<'RoutePlanner'>> = ({
    navigation,
}) => {
    const plan = useRoutePlan()
    const { addPoint, addObject, addNearestObjects, removeStop } =
        useRouteEditor()
    const [region, setRegion] = useState<MapRegion>()
    const [isExpanded, setIsExpanded] = useState(false)

    const { width, height } = useWindowDimensions()
    const controlsTop = useSafeAreaInsets().top + CONTROL_MARGIN
    const controlsBottom = controlsTop + TOUCH_TARGET + CONTROL_MARGIN
    const collapsedHeight = height * PANEL_HEIGHT_FRACTION
    const mapHeight = height - collapsedHeight + MAP_PANEL_OVERLAP
    const { mapRef, initialCamera, fitRoute } = useRouteCamera(
        Math.min(width - 2 * TOUCH_TARGET, mapHeight - 2 * controlsBottom),
    )

    const fillRoute = (): void => {
        addNearestObjects((region ?? initialCamera).center)
        fitRoute()
    }

    const stopCount = plan?.legs.length ?? 0
    const hint = stopCount < MAX_ROUTE_STOPS ? 'Tap to add' : 'Route is full'
    return (
        <View style={styles.fill}>
            <View style={styles.fill}>
                <ThemedMap
                    ref={mapRef}
                    accessibilityLabel="Route map"
                    initialCamera={initialCamera}
                    attributionInset={MAP_PANEL_OVERLAP}
                    onPress={addPoint}
                    onRegionChangeComplete={setRegion}>
                    <PositionMarker />
                    <ObjectMarkers
                        region={region}
                        onSelect={addObject}
                        onZoom={camera => mapRef.current?.moveCamera(camera)}
                    />
                    {plan && <RouteOverlay plan={plan} onRemove={removeStop} />}
                </ThemedMap>
                <View style={[styles.controls, { top: controlsTop }]}>
                    <RoundButton
                        icon="arrow-left"
                        label="Back"
                        isFloating
                        onPress={navigation.goBack}
                    />
                    <MapHint
                        text={`${hint} · ${stopCount} of ${MAX_ROUTE_STOPS}`}
                    />
                    <RoundButton
                        icon="bookmark-multiple-outline"
                        label="Saved routes"
                        isFloating
                        onPress={() => navigation.navigate('SavedRoutes')}
                    />
                </View>
            </View>
            <MapPanel
                height={isExpanded ? height - controlsBottom : collapsedHeight}
                isExpanded={isExpanded}
                onToggle={() => setIsExpanded(!isExpanded)}>
                {plan ? (
                    <RouteDetails
                        plan={plan}
                        onRemove={removeStop}
                        onFill={fillRoute}
                    />
                ) : (
                    <>
                        <ScrollView contentContainerStyle={styles.emptyState}>
                            <StateMessage
                                icon="map-marker-path"
                                title="Plan a walk"
                                message={`Tap up to ${MAX_ROUTE_STOPS} markers or spots on the map, or fill the route with the nearest finds that pass your filters.`}
                            />
                        </ScrollView>
                        <PillButton
                            label="Fill with nearest"
                            icon="auto-fix"
                            onPress={fillRoute}
                        />
                    </>
                )}
            </MapPanel>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: {
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: 6,
        pointerEvents: 'box-none',
    },
    emptyState: { flexGrow: 1, justifyContent: 'center' },
})

export default RoutePlannerScreen
