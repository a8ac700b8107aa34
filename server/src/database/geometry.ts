import {
    calculateCircleBounds,
    calculatePolygonBounds,
    getLongitudeOffsets,
    unwrapLongitudes,
} from '../rules/geometry.ts'
import type { Coordinate } from '../rules/types.ts'

/** Formats points as a PostgreSQL polygon of (lon, lat), unwrapped across the antimeridian. */
export const formatPolygon = (points: Coordinate[], lonOffset = 0): string =>
    `(${unwrapLongitudes(points)
        .map(({ lat, lon }) => `(${lon + lonOffset},${lat})`)
        .join(',')})`

/** Returns a polygon[] parameter: the polygon, and a shifted copy if it crosses the antimeridian. */
export const formatPolygons = (points: Coordinate[]): string[] =>
    getLongitudeOffsets(calculatePolygonBounds(points)).map(offset =>
        formatPolygon(points, offset),
    )

/** Returns a box[] parameter that covers a circle around each center. PostgreSQL separates boxes with a semicolon. */
export const formatCoveringBoxes = (
    centers: Coordinate[],
    radiusM: number,
): string => {
    const boxes = centers.flatMap(center => {
        const bounds = calculateCircleBounds(center, radiusM)
        return getLongitudeOffsets(bounds).map(
            offset =>
                `(${bounds.west + offset},${bounds.south}),(${bounds.east + offset},${bounds.north})`,
        )
    })
    return `{${boxes.join(';')}}`
}

export const formatCircleBoxes = (
    center: Coordinate,
    radiusM: number,
): string => formatCoveringBoxes([center], radiusM)
