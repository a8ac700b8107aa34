import type { MapComponents } from '../../types/map'
import NativeMapView from './NativeMapView'
import NativeMarker from './NativeMarker'
import NativePolygon from './NativePolygon'
import NativePolyline from './NativePolyline'

export const nativeMap: MapComponents = {
    MapView: NativeMapView,
    Marker: NativeMarker,
    Polygon: NativePolygon,
    Polyline: NativePolyline,
    defaultCamera: { center: { lat: 30, lon: 0 }, zoom: 3 },
}
