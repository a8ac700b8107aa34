import { DEMO_CENTER } from '../../../server/dev/test-devices'
import type { MapComponents } from '../../../src/types/map'
import PreviewMapView from './PreviewMapView'
import PreviewMarker from './PreviewMarker'
import PreviewPath from './PreviewPath'
import React from 'react'

export const previewMap: MapComponents = {
    MapView: PreviewMapView,
    Marker: PreviewMarker,
    Polygon: props => <PreviewPath {...props} isClosed />,
    Polyline: PreviewPath,
    defaultCamera: { center: DEMO_CENTER, zoom: 15 },
}
