import {
    calculateDistanceM,
    getOutline,
    isInsideShape,
} from '../../src/domain/geometry'
import fc from 'fast-check'
import { getWatchArea } from '../../src/domain/watches'
import { validatePolygon } from '../../server/src/rules/geometry.ts'

const circles = fc.record({
    shape: fc.constant('circle'),
    center: fc.record({
        lat: fc.double({ min: -85, max: 85, noNaN: true }),
        lon: fc.oneof(
            fc.double({ min: -180, max: 180, noNaN: true }),
            fc.constant(179.9999),
        ),
    }),
    radiusM: fc.integer({ min: 100, max: 2000 }),
})

const assertForCircles = predicate =>
    fc.assert(fc.property(circles, predicate), { seed: 1 })

describe('getWatchArea', () => {
    it('contains every point of a circle', () =>
        assertForCircles(circle => {
            const polygon = { shape: 'polygon', points: getWatchArea(circle) }
            return getOutline(circle, 128).every(point =>
                isInsideShape(point, polygon),
            )
        }))

    it('exceeds the radius by at most 2%', () =>
        assertForCircles(circle =>
            getWatchArea(circle).every(
                point =>
                    calculateDistanceM(circle.center, point) <=
                    circle.radiusM * 1.02,
            ),
        ))

    it('returns a polygon that the server accepts', () =>
        assertForCircles(circle => {
            const points = getWatchArea(circle)
            validatePolygon(points, 'area')
            return points.length <= 32
        }))
})
