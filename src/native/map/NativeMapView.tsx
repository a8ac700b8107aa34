import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '../../theme/google-map-style'
import {
    type LayoutChangeEvent,
    Platform,
    StyleSheet,
    View,
} from 'react-native'
import type { MapCamera, MapViewProps } from '../../types/map'
import {
    type MapSize,
    toAppleRegion,
    toCoordinate,
    toGoogleCamera,
    toMapCamera,
    toMapRegion,
} from './geometry'
import MapView, { type Region } from 'react-native-maps'
import React, { useImperativeHandle, useRef, useState } from 'react'
import { useMapPress } from './use-map-press'

/** Google Maps on Android and MapKit on iOS. */
const NativeMapView: React.FC<MapViewProps> = ({
    ref,
    accessibilityLabel,
    initialCamera,
    mapStyle,
    isDark,
    isScrollEnabled = true,
    attributionInset = 0,
    onPress,
    onLongPress,
    onRegionChangeComplete,
    children,
}) => {
    const isAndroid = Platform.OS === 'android'
    const mapRef = useRef<MapView>(null)
    const [size, setSize] = useState<MapSize>()
    const [camera, setCamera] = useState(initialCamera)
    /** The last moveCamera argument, until the player touches the map. */
    const requestedCameraRef = useRef<MapCamera>(undefined)
    const pressHandlers = useMapPress(onPress)

    const reportCamera = (nextCamera: MapCamera, mapSize = size): void => {
        setCamera(nextCamera)
        if (mapSize)
            onRegionChangeComplete?.(
                toMapRegion(nextCamera, mapSize, attributionInset),
            )
    }

    const applyCamera = (target: MapCamera, isAnimated: boolean): void => {
        const map = mapRef.current
        if (!map || !size) return
        if (!isAndroid)
            map.animateToRegion(
                toAppleRegion(target, size.width),
                isAnimated ? undefined : 0,
            )
        else if (isAnimated) map.animateCamera(toGoogleCamera(target))
        else map.setCamera(toGoogleCamera(target))
    }

    useImperativeHandle(ref, () => ({
        moveCamera: target => {
            requestedCameraRef.current = target
            applyCamera(target, true)
            // iOS sends no region event if MapKit skips the animation, as it does off screen.
            reportCamera(target)
        },
    }))

    /** A map drops camera commands until it is ready. Android is ready again whenever its screen reappears. */
    const handleMapReady = (): void => {
        if (requestedCameraRef.current)
            applyCamera(requestedCameraRef.current, false)
    }

    const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        const { width, height } = nativeEvent.layout
        if (width === 0 || height === 0) return
        setSize({ width, height })
        reportCamera(camera, { width, height })
    }

    const handleRegionChange = (region: Region): void => {
        // iOS replaces the NaN span of a map without a frame by 0.
        if (size && region.latitudeDelta > 0)
            reportCamera(toMapCamera(region, size.width))
    }

    return (
        <View
            style={StyleSheet.absoluteFill}
            onLayout={handleLayout}
            onTouchStart={() => (requestedCameraRef.current = undefined)}>
            {size && (
                <MapView
                    // Android reads userInterfaceStyle only when it creates the map.
                    key={isAndroid ? String(isDark) : undefined}
                    ref={mapRef}
                    accessibilityLabel={accessibilityLabel}
                    style={StyleSheet.absoluteFill}
                    {...(isAndroid
                        ? { initialCamera: toGoogleCamera(camera) }
                        : { initialRegion: toAppleRegion(camera, size.width) })}
                    mapType={mapStyle}
                    userInterfaceStyle={isDark ? 'dark' : 'light'}
                    customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
                    mapPadding={{
                        top: 0,
                        right: 0,
                        bottom: attributionInset,
                        left: 0,
                    }}
                    scrollEnabled={isScrollEnabled}
                    rotateEnabled={false}
                    pitchEnabled={false}
                    showsCompass={false}
                    showsIndoors={false}
                    showsPointsOfInterests={false}
                    poiClickEnabled={false}
                    moveOnMarkerPress={false}
                    toolbarEnabled={false}
                    onMapReady={handleMapReady}
                    onRegionChangeComplete={handleRegionChange}
                    onLongPress={({ nativeEvent }) =>
                        onLongPress?.(toCoordinate(nativeEvent.coordinate))
                    }
                    {...pressHandlers}>
                    {children}
                </MapView>
            )}
        </View>
    )
}

export default NativeMapView
