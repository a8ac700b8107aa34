import type {
    MapCamera,
    MapComponents,
    MapRegion,
    MapViewProps,
    MarkerProps,
} from '../../src/types/map'
import { Pressable, View } from 'react-native'
import React, {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useState,
} from 'react'
import { DEMO_CENTER } from '../../server/dev/test-devices'
import { RADIANS_PER_DEGREE } from '../../src/domain/geometry'

const VIEWPORT = { width: 390, height: 780 }

export const createRegion = ({ center, zoom }: MapCamera): MapRegion => {
    const degreesPerPoint = 360 / (256 * 2 ** zoom)
    const lonDelta = (degreesPerPoint * VIEWPORT.width) / 2
    const latDelta =
        (degreesPerPoint *
            VIEWPORT.height *
            Math.cos(center.lat * RADIANS_PER_DEGREE)) /
        2
    return {
        center,
        zoom,
        bounds: {
            west: center.lon - lonDelta,
            east: center.lon + lonDelta,
            south: center.lat - latDelta,
            north: center.lat + latDelta,
        },
    }
}

/** Tests fire "press" and "longPress" with a coordinate, and "pan" with a camera. */
const PlainMapView: React.FC<MapViewProps> = ({
    ref,
    accessibilityLabel,
    initialCamera,
    onPress,
    onLongPress,
    onRegionChangeComplete,
    children,
}) => {
    const [camera, setCamera] = useState(initialCamera)
    const emitRegion = useEffectEvent((current: MapCamera) =>
        onRegionChangeComplete?.(createRegion(current)),
    )
    useEffect(() => emitRegion(camera), [camera])
    useImperativeHandle(ref, () => ({ moveCamera: setCamera }), [])
    const testProps = { camera, onPress, onLongPress, onPan: setCamera }
    return (
        <View testID={accessibilityLabel} {...testProps}>
            {children}
        </View>
    )
}

const PlainMarker: React.FC<MarkerProps> = ({
    accessibilityLabel,
    coordinate,
    onPress,
    onDragEnd,
    children,
}) => (
    <Pressable
        testID="marker"
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        onPress={() => onPress?.()}
        {...{ coordinate, onDragEnd }}>
        {children}
    </Pressable>
)

/** A map without graphics, for Jest. */
export const plainMap: MapComponents = {
    MapView: PlainMapView,
    Marker: PlainMarker,
    Polygon: props => <View testID="polygon" {...props} />,
    Polyline: props => <View testID="polyline" {...props} />,
    defaultCamera: { center: DEMO_CENTER, zoom: 15 },
}
