import type { Bounds, CircleShape, Shape } from '../types/geometry'
import type { Coordinate } from '../types/models'

const EARTH_RADIUS_M = 6_371_008.8
export const RADIANS_PER_DEGREE = Math.PI / 180
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

interface Offset {
    eastM: number
    northM: number
}

/** Shifts lon by a multiple of 360° to within 180° of referenceLon. */
export const wrapLongitude = (lon: number, referenceLon = 0): number =>
    lon - 360 * Math.round((lon - referenceLon) / 360)

export const calculateDistanceM = (
    from: Coordinate,
    to: Coordinate,
): number => {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
    const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2)
    const latScale =
        Math.cos(from.lat * RADIANS_PER_DEGREE) *
        Math.cos(to.lat * RADIANS_PER_DEGREE)
    return (
        2 *
        EARTH_RADIUS_M *
        Math.asin(
            Math.sqrt(
                Math.min(1, latSine * latSine + latScale * lonSine * lonSine),
            ),
        )
    )
}

/** Projects point onto the plane at origin; accurate over the few kilometers of a scan. */
export const calculateOffset = (
    origin: Coordinate,
    point: Coordinate,
): Offset => ({
    eastM:
        wrapLongitude(point.lon - origin.lon) *
        METERS_PER_DEGREE *
        Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
})

/** The inverse of calculateOffset. */
export const applyOffset = (
    origin: Coordinate,
    { eastM, northM }: Offset,
): Coordinate => ({
    lat: Math.max(-90, Math.min(90, origin.lat + northM / METERS_PER_DEGREE)),
    lon: wrapLongitude(
        origin.lon +
            eastM /
                (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
    ),
})

const calculateBounds = (points: Coordinate[]): Bounds => {
    const lats = points.map(point => point.lat)
    const lons = points.map(point => wrapLongitude(point.lon, points[0].lon))
    return {
        west: Math.min(...lons),
        south: Math.min(...lats),
        east: Math.max(...lons),
        north: Math.max(...lats),
    }
}

export const calculateBoundingCircle = (shape: Shape): CircleShape => {
    if (shape.shape === 'circle') return shape
    const { west, south, east, north } = calculateBounds(shape.points)
    const center = {
        lat: (south + north) / 2,
        lon: wrapLongitude((west + east) / 2),
    }
    return {
        shape: 'circle',
        center,
        radiusM: Math.max(
            ...shape.points.map(point => calculateDistanceM(center, point)),
        ),
    }
}

/** Returns a polygon's vertices, or circlePointCount points on a circle. */
export const getOutline = (
    shape: Shape,
    circlePointCount = 72,
): Coordinate[] =>
    shape.shape === 'polygon'
        ? shape.points
        : Array.from({ length: circlePointCount }, (_, index) => {
              const angle = (2 * Math.PI * index) / circlePointCount
              return applyOffset(shape.center, {
                  eastM: shape.radiusM * Math.sin(angle),
                  northM: shape.radiusM * Math.cos(angle),
              })
          })

/** Casts a ray eastward from point and counts the edges that it crosses. */
const isInsidePolygon = (
    point: Coordinate,
    vertices: Coordinate[],
): boolean => {
    const referenceLon = vertices[0].lon
    const crossedEdges = vertices.filter((from, index) => {
        const to = vertices[(index + 1) % vertices.length]
        if (from.lat > point.lat === to.lat > point.lat) return false
        const fraction = (point.lat - from.lat) / (to.lat - from.lat)
        const edgeLon =
            wrapLongitude(from.lon, referenceLon) +
            fraction * wrapLongitude(to.lon - from.lon)
        return wrapLongitude(point.lon, referenceLon) < edgeLon
    })
    return crossedEdges.length % 2 === 1
}

export const isInsideShape = (point: Coordinate, shape: Shape): boolean =>
    shape.shape === 'circle'
        ? calculateDistanceM(shape.center, point) <= shape.radiusM
        : isInsidePolygon(point, shape.points)

export const isInsideBounds = (
    { lat, lon }: Coordinate,
    { west, south, east, north }: Bounds,
): boolean =>
    lat >= south &&
    lat <= north &&
    Math.abs(wrapLongitude(lon - (west + east) / 2)) <= (east - west) / 2
