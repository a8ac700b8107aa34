import type {
    MapCamera,
    MapComponents,
    MapRegion,
    MapViewProps,
    MarkerProps,
    PolygonProps,
    PolylineProps,
} from '../types/map'
import MapView, {
    type LatLng,
    Marker,
    Polygon,
    Polyline,
    type Region,
} from 'react-native-maps'
import React, { useImperativeHandle, useRef } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import type { Coordinate } from '../types/models'

const WORLD_WIDTH_AT_ZOOM_0 = 256

const toLatLng = ({ lat, lon }: Coordinate): LatLng => ({
    latitude: lat,
    longitude: lon,
})
const toCoordinate = ({ latitude, longitude }: LatLng): Coordinate => ({
    lat: latitude,
    lon: longitude,
})

/** The map widens latitudeDelta to its own aspect ratio. */
const toRegion = ({ center, zoom }: MapCamera, width: number): Region => {
    const longitudeDelta = (360 * width) / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom)
    return {
        ...toLatLng(center),
        longitudeDelta,
        latitudeDelta: longitudeDelta / 100,
    }
}

const toMapRegion = (
    { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
    width: number,
): MapRegion => ({
    center: { lat: latitude, lon: longitude },
    zoom: Math.log2((360 * width) / (WORLD_WIDTH_AT_ZOOM_0 * longitudeDelta)),
    bounds: {
        west: longitude - longitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
        south: latitude - latitudeDelta / 2,
        north: latitude + latitudeDelta / 2,
    },
})

const NativeMapView: React.FC<MapViewProps> = ({
    ref,
    accessibilityLabel,
    initialCamera,
    mapStyle,
    isDark,
    isScrollEnabled,
    onPress,
    onLongPress,
    onRegionChangeComplete,
    children,
}) => {
    const mapRef = useRef<MapView>(null)
    const { width } = useWindowDimensions()
    useImperativeHandle(
        ref,
        () => ({
            moveCamera: camera =>
                mapRef.current?.animateToRegion(toRegion(camera, width)),
        }),
        [width],
    )
    return (
        <MapView
            ref={mapRef}
            accessibilityLabel={accessibilityLabel}
            style={StyleSheet.absoluteFill}
            initialRegion={toRegion(initialCamera, width)}
            mapType={mapStyle}
            userInterfaceStyle={isDark ? 'dark' : 'light'}
            scrollEnabled={isScrollEnabled}
            moveOnMarkerPress={false}
            toolbarEnabled={false}
            onPress={({ nativeEvent }) =>
                nativeEvent.action !== 'marker-press' &&
                onPress?.(toCoordinate(nativeEvent.coordinate))
            }
            onLongPress={({ nativeEvent }) =>
                onLongPress?.(toCoordinate(nativeEvent.coordinate))
            }
            onRegionChangeComplete={region =>
                onRegionChangeComplete?.(toMapRegion(region, width))
            }>
            {children}
        </MapView>
    )
}

const NativeMarker: React.FC<MarkerProps> = ({
    coordinate,
    accessibilityLabel,
    width,
    height,
    anchor = { x: 0.5, y: 0.5 },
    appearanceKey,
    zIndex,
    onPress,
    onDragEnd,
    children,
}) => (
    <Marker
        key={appearanceKey}
        accessibilityLabel={accessibilityLabel}
        coordinate={toLatLng(coordinate)}
        anchor={anchor}
        centerOffset={{
            x: (0.5 - anchor.x) * width,
            y: (0.5 - anchor.y) * height,
        }}
        zIndex={zIndex}
        draggable={onDragEnd !== undefined}
        onPress={() => onPress?.()}
        onDragEnd={({ nativeEvent }) =>
            onDragEnd?.(toCoordinate(nativeEvent.coordinate))
        }>
        <View collapsable={false} style={{ width, height }}>
            {children}
        </View>
    </Marker>
)

const NativePolygon: React.FC<PolygonProps> = ({
    points,
    fillColor = 'transparent',
    ...stroke
}) => (
    <Polygon
        coordinates={points.map(toLatLng)}
        fillColor={fillColor}
        {...stroke}
    />
)

const NativePolyline: React.FC<PolylineProps> = ({
    points,
    isDashed,
    ...stroke
}) => (
    <Polyline
        coordinates={points.map(toLatLng)}
        lineCap="butt"
        lineDashPattern={isDashed ? [8, 8] : undefined}
        {...stroke}
    />
)

export const nativeMap: MapComponents = {
    MapView: NativeMapView,
    Marker: NativeMarker,
    Polygon: NativePolygon,
    Polyline: NativePolyline,
    defaultCamera: { center: { lat: 30, lon: 0 }, zoom: 3 },
}
