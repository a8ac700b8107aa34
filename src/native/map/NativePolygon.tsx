import { Polygon } from 'react-native-maps'
import type { PolygonProps } from '../../types/map'
import React from 'react'
import { toLatLng } from './geometry'

/** Google Maps throws an exception for a polygon without points. */
const NativePolygon: React.FC<PolygonProps> = ({
    points,
    fillColor = 'transparent',
    ...stroke
}) =>
    points.length === 0 ? null : (
        <Polygon
            coordinates={points.map(toLatLng)}
            fillColor={fillColor}
            tappable={false}
            {...stroke}
        />
    )

export default NativePolygon
