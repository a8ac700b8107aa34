import { PixelRatio, Platform } from 'react-native'
import { Polyline } from 'react-native-maps'
import type { PolylineProps } from '../../types/map'
import React from 'react'
import { toLatLng } from './geometry'

const DASH_LENGTH = 6

const NativePolyline: React.FC<PolylineProps> = ({
    points,
    isDashed,
    ...stroke
}) => {
    // Android measures dashes in pixels, and draws dots instead if the cap is round.
    const dashLength =
        DASH_LENGTH * (Platform.OS === 'android' ? PixelRatio.get() : 1)
    return points.length < 2 ? null : (
        <Polyline
            // Android ignores the removal of a dash pattern.
            key={isDashed ? 'dashed' : 'solid'}
            coordinates={points.map(toLatLng)}
            lineCap={isDashed ? 'butt' : 'round'}
            lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
            tappable={false}
            {...stroke}
        />
    )
}

export default NativePolyline
