import { ApiError } from './errors.ts'
import type { Coordinate } from './types.ts'
import { MAX_POLYGON_SPAN_M } from './limits.ts'

const EARTH_RADIUS_M = 6_371_008.8
const RADIANS_PER_DEGREE = Math.PI / 180
/** In square degrees; about 1 m² at the equator. */
const MIN_POLYGON_AREA = 1e-10

export interface Bounds {
    west: number
    south: number
    east: number
    north: number
}

export const calculateDistanceM = (
    from: Coordinate,
    to: Coordinate,
): number => {
    const haversine =
        Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
        Math.cos(from.lat * RADIANS_PER_DEGREE) *
            Math.cos(to.lat * RADIANS_PER_DEGREE) *
            Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)))
}

/** Rounds to 6 decimals, about 0.1 m. PostgreSQL's geometry underflows on values such as 1e-200. */
export const roundCoordinate = ({ lat, lon }: Coordinate): Coordinate => ({
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
})

/** Shifts each longitude by a multiple of 360° to within 180° of the first point. */
export const unwrapLongitudes = (points: Coordinate[]): Coordinate[] =>
    points.map(({ lat, lon }) => ({
        lat,
        lon: lon - 360 * Math.round((lon - points[0]!.lon) / 360),
    }))

export const calculatePolygonBounds = (points: Coordinate[]): Bounds => {
    const lats = points.map(point => point.lat)
    const lons = unwrapLongitudes(points).map(point => point.lon)
    return {
        west: Math.min(...lons),
        south: Math.min(...lats),
        east: Math.max(...lons),
        north: Math.max(...lats),
    }
}

/** The longitudes of the result may exceed ±180°; see getLongitudeOffsets. */
export const calculateCircleBounds = (
    { lat, lon }: Coordinate,
    radiusM: number,
): Bounds => {
    const angle = radiusM / EARTH_RADIUS_M
    const south = lat - angle / RADIANS_PER_DEGREE
    const north = lat + angle / RADIANS_PER_DEGREE
    if (south <= -90 || north >= 90) {
        return { west: -180, south, east: 180, north }
    }
    const lonDelta =
        Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) /
        RADIANS_PER_DEGREE
    return { west: lon - lonDelta, south, east: lon + lonDelta, north }
}

/** Returns the longitude offsets at which copies of bounds cover both sides of the antimeridian. */
export const getLongitudeOffsets = ({ west, east }: Bounds): number[] => {
    if (west < -180) return [0, 360]
    if (east > 180) return [0, -360]
    return [0]
}

export const calculateBoundingCircle = (
    points: Coordinate[],
): { center: Coordinate; radiusM: number } => {
    const { west, south, east, north } = calculatePolygonBounds(points)
    const center = { lat: (south + north) / 2, lon: (west + east) / 2 }
    return {
        center,
        radiusM: Math.max(
            ...points.map(point => calculateDistanceM(center, point)),
        ),
    }
}

const calculateCrossProduct = (
    origin: Coordinate,
    a: Coordinate,
    b: Coordinate,
): number =>
    (a.lon - origin.lon) * (b.lat - origin.lat) -
    (a.lat - origin.lat) * (b.lon - origin.lon)

type Edge = [Coordinate, Coordinate]

const isStraddling = ([a, b]: Edge, [c, d]: Edge): boolean =>
    calculateCrossProduct(a, b, c) * calculateCrossProduct(a, b, d) < 0

/** Throws invalid_area if the polygon is too large, crosses itself or encloses no area. */
export const validatePolygon = (
    polygon: Coordinate[],
    fieldName: string,
): void => {
    const spanM = Math.max(
        ...polygon.flatMap((from, index) =>
            polygon.slice(index).map(to => calculateDistanceM(from, to)),
        ),
    )
    if (spanM > MAX_POLYGON_SPAN_M) {
        throw new ApiError(
            'invalid_area',
            `${fieldName} spans ${Math.ceil(spanM)} m; the maximum is ${MAX_POLYGON_SPAN_M} m`,
        )
    }
    const points = unwrapLongitudes(polygon)
    const edges = points.map((point, index): Edge => [
        point,
        points[(index + 1) % points.length]!,
    ])
    if (
        edges.some((first, index) =>
            edges
                .slice(index)
                .some(
                    second =>
                        isStraddling(first, second) &&
                        isStraddling(second, first),
                ),
        )
    ) {
        throw new ApiError('invalid_area', `${fieldName} must not cross itself`)
    }
    const doubledArea = edges.reduce(
        (sum, [a, b]) => sum + calculateCrossProduct(points[0]!, a, b),
        0,
    )
    if (Math.abs(doubledArea) / 2 < MIN_POLYGON_AREA) {
        throw new ApiError('invalid_area', `${fieldName} must enclose an area`)
    }
}
