import { calculateDistanceM, calculateOffset, wrapLongitude } from './geometry'
import type { Coordinate } from '../types/models'

export const MIN_POLYGON_POINTS = 3
export const MAX_POLYGON_POINTS = 20
export const MAX_POLYGON_SPAN_M = 10_000
/** The server's threshold; about 1 m² at the equator. */
const MIN_AREA_SQUARE_DEGREES = 1e-10

type PolygonError = 'tooFewPoints' | 'tooWide' | 'selfIntersecting' | 'zeroArea'

type Vector = { x: number; y: number }
type Edge = [Vector, Vector]

const listEdges = (vertices: Vector[]): Edge[] =>
    vertices.map((vertex, index) => [
        vertex,
        vertices[(index + 1) % vertices.length],
    ])

const calculateCrossProduct = (origin: Vector, a: Vector, b: Vector): number =>
    (a.x - origin.x) * (b.y - origin.y) - (a.y - origin.y) * (b.x - origin.x)

/** True if c and d are on opposite sides of the line through a and b. */
const isStraddling = ([a, b]: Edge, [c, d]: Edge): boolean =>
    calculateCrossProduct(a, b, c) * calculateCrossProduct(a, b, d) < 0

const isSelfIntersecting = (vertices: Vector[]): boolean =>
    listEdges(vertices).some((first, _, edges) =>
        edges.some(
            second =>
                isStraddling(first, second) && isStraddling(second, first),
        ),
    )

const calculateShoelaceArea = (vertices: Vector[]): number =>
    Math.abs(
        listEdges(vertices).reduce(
            (sum, [a, b]) => sum + calculateCrossProduct(vertices[0], a, b),
            0,
        ),
    ) / 2

/** Returns the largest distance between two of points. */
export const calculateSpanM = (points: Coordinate[]): number =>
    Math.max(
        0,
        ...points.flatMap(from =>
            points.map(to => calculateDistanceM(from, to)),
        ),
    )

export const calculateAreaM2 = (points: Coordinate[]): number =>
    calculateShoelaceArea(
        points.map(point => {
            const { eastM, northM } = calculateOffset(points[0], point)
            return { x: eastM, y: northM }
        }),
    )

/** Applies the server's polygon rules in the same plane, degrees, so that both accept the same shapes. */
export const findPolygonError = (
    points: Coordinate[],
): PolygonError | undefined => {
    if (calculateSpanM(points) > MAX_POLYGON_SPAN_M) return 'tooWide'
    if (points.length < MIN_POLYGON_POINTS) return 'tooFewPoints'
    const vertices = points.map(({ lat, lon }) => ({
        x: wrapLongitude(lon, points[0].lon),
        y: lat,
    }))
    if (isSelfIntersecting(vertices)) return 'selfIntersecting'
    return calculateShoelaceArea(vertices) < MIN_AREA_SQUARE_DEGREES
        ? 'zeroArea'
        : undefined
}
