import type { Coordinate } from './models'

export interface CircleShape {
    shape: 'circle'
    center: Coordinate
    radiusM: number
}

interface PolygonShape {
    shape: 'polygon'
    points: Coordinate[]
}

export type Shape = CircleShape | PolygonShape

export type ScanArea = Shape & { id: string; name: string; active: boolean }

/** In degrees. west is less than east, so either may exceed ±180° across the antimeridian. */
export interface Bounds {
    west: number
    south: number
    east: number
    north: number
}
