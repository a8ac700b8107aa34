import type { ComponentType, ReactElement, ReactNode, Ref } from 'react'
import type { Bounds } from './geometry'
import type { Coordinate } from './models'

export type MapStyle = 'standard' | 'satellite' | 'hybrid'

export interface MapCamera {
    center: Coordinate
    /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
    zoom: number
}

export interface MapRegion extends MapCamera {
    bounds: Bounds
}

export interface MapHandle {
    moveCamera: (camera: MapCamera) => void
}

export interface MapViewProps {
    ref?: Ref<MapHandle>
    accessibilityLabel: string
    initialCamera: MapCamera
    mapStyle: MapStyle
    isDark: boolean
    /** False inside a scroll view, where panning the map would block scrolling. */
    isScrollEnabled?: boolean
    /** Keeps the map's attribution above controls that cover its bottom edge. */
    attributionInset?: number
    onPress?: (coordinate: Coordinate) => void
    onLongPress?: (coordinate: Coordinate) => void
    /** Called once the map is laid out, and whenever a movement ends. */
    onRegionChangeComplete?: (region: MapRegion) => void
    /** Markers and overlays only. */
    children?: ReactNode
}

export interface MarkerProps {
    coordinate: Coordinate
    accessibilityLabel: string
    /** Android draws a marker as a bitmap of this fixed size. */
    width: number
    height: number
    /** The point of the marker at coordinate, as fractions of its size. Defaults to the center. */
    anchor?: { x: number; y: number }
    /** Must change whenever children look different, so that the bitmap is redrawn. */
    appearanceKey: string
    zIndex?: number
    onPress?: () => void
    /** Makes the marker draggable. */
    onDragEnd?: (coordinate: Coordinate) => void
    children: ReactElement
}

interface StrokeProps {
    strokeColor: string
    strokeWidth: number
}

export interface PolygonProps extends StrokeProps {
    points: Coordinate[]
    fillColor?: string
}

export interface PolylineProps extends StrokeProps {
    points: Coordinate[]
    isDashed?: boolean
}

export interface MapComponents {
    MapView: ComponentType<MapViewProps>
    Marker: ComponentType<MarkerProps>
    Polygon: ComponentType<PolygonProps>
    Polyline: ComponentType<PolylineProps>
    /** Where a map starts when no position, area or picked point is known. */
    defaultCamera: MapCamera
}
