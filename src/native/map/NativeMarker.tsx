import { Platform, View } from 'react-native'
import { toCoordinate, toLatLng } from './geometry'
import { Marker } from 'react-native-maps'
import type { MarkerProps } from '../../types/map'
import React from 'react'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

const NativeMarker: React.FC<MarkerProps> = ({
    coordinate,
    accessibilityLabel,
    width,
    height,
    anchor = CENTER_ANCHOR,
    appearanceKey,
    zIndex,
    onPress,
    onDragEnd,
    children,
}) => (
    <Marker
        // Android draws a bitmap, which a remount refreshes. iOS shows the live view, but never shrinks its frame.
        key={Platform.OS === 'android' ? appearanceKey : `${width}x${height}`}
        coordinate={toLatLng(coordinate)}
        // Google Maps reads anchor and MapKit reads centerOffset.
        anchor={anchor}
        centerOffset={{
            x: (0.5 - anchor.x) * width,
            y: (0.5 - anchor.y) * height,
        }}
        zIndex={zIndex}
        draggable={onDragEnd !== undefined}
        stopPropagation={onPress !== undefined}
        onPress={() => onPress?.()}
        onDragEnd={({ nativeEvent }) =>
            onDragEnd?.(toCoordinate(nativeEvent.coordinate))
        }>
        <View
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={accessibilityLabel}
            collapsable={false}
            style={{ width, height }}>
            {children}
        </View>
    </Marker>
)

export default NativeMarker
