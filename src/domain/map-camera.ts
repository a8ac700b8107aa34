import { RADIANS_PER_DEGREE, calculateBoundingCircle } from './geometry'
import type { MapCamera } from '../types/map'
import type { Shape } from '../types/geometry'

export const STREET_ZOOM = 16
const MAX_FIT_ZOOM = 18
const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 156_543.03

export const calculateMetersPerPoint = (lat: number, zoom: number): number =>
    (EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos(lat * RADIANS_PER_DEGREE)) /
    2 ** zoom

/** Returns the camera at which shape fits a square of viewportSize points. */
export const fitCamera = (shape: Shape, viewportSize: number): MapCamera => {
    const { center, radiusM } = calculateBoundingCircle(shape)
    const zoom = Math.log2(
        (calculateMetersPerPoint(center.lat, 0) * viewportSize) / (2 * radiusM),
    )
    return { center, zoom: Math.min(MAX_FIT_ZOOM, zoom) }
}
