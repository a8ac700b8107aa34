import * as serverLimits from '../../server/src/rules/limits'
import {
    MAX_POLYGON_POINTS,
    MAX_POLYGON_SPAN_M,
    calculateAreaM2,
    findPolygonError,
} from '../../src/domain/polygon'
import { ORIGIN } from '../../test-data/factories'
import { applyOffset } from '../../src/domain/geometry'
import fc from 'fast-check'
import { validatePolygon } from '../../server/src/rules/geometry'

const ANTIMERIDIAN = { lat: -16.8, lon: 179.999 }
const SQUARE = [
    [0, 0],
    [1000, 0],
    [1000, 1000],
    [0, 1000],
]

const buildPoints = (origin, offsets) =>
    offsets.map(([eastM, northM]) => applyOffset(origin, { eastM, northM }))

const findServerError = points => {
    try {
        validatePolygon(points, 'polygon')
        return undefined
    } catch ({ message }) {
        return {
            spans: 'tooWide',
            cross: 'selfIntersecting',
            enclose: 'zeroArea',
        }[message.match(/spans|cross|enclose/)[0]]
    }
}

describe.each([
    ['in Berlin', ORIGIN],
    ['across the antimeridian', ANTIMERIDIAN],
])('a polygon %s', (_, origin) => {
    it.each([
        ['a square', SQUARE],
        ['the opposite winding order', [...SQUARE].reverse()],
        ['a concave shape', [...SQUARE, [500, 500]]],
    ])('may be %s', (__, offsets) => {
        expect(findPolygonError(buildPoints(origin, offsets))).toBeUndefined()
    })

    it.each([
        ['tooFewPoints', SQUARE.slice(0, 2)],
        [
            'tooWide',
            [
                [0, 0],
                [10_100, 0],
                [0, 100],
            ],
        ],
        [
            'selfIntersecting',
            [
                [0, 0],
                [900, 900],
                [900, 0],
                [0, 500],
            ],
        ],
        [
            'zeroArea',
            [
                [0, 0],
                [500, 0],
                [900, 0],
            ],
        ],
    ])('is rejected as %s', (expectedError, offsets) => {
        expect(findPolygonError(buildPoints(origin, offsets))).toBe(
            expectedError,
        )
    })

    it('has its area measured in square meters', () => {
        expect(calculateAreaM2(buildPoints(origin, SQUARE))).toBeCloseTo(1e6, 0)
    })
})

describe('agreement with the server', () => {
    it('has the same limits', () => {
        expect(serverLimits).toMatchObject({
            MAX_POLYGON_POINTS,
            MAX_POLYGON_SPAN_M,
        })
    })

    it('gives the same result for random polygons', () => {
        // A coarse grid makes collinear and repeated vertices common.
        const gridIndex = fc.integer({ min: -4, max: 4 })
        const results = new Set()
        fc.assert(
            fc.property(
                fc.constantFrom(ORIGIN, ANTIMERIDIAN, { lat: 78, lon: -180 }),
                fc.constantFrom(0.3, 100, 1300),
                fc.array(fc.tuple(gridIndex, gridIndex), {
                    minLength: 3,
                    maxLength: MAX_POLYGON_POINTS,
                }),
                (origin, cellSizeM, cells) => {
                    const points = buildPoints(
                        origin,
                        cells.map(cell => cell.map(index => index * cellSizeM)),
                    )
                    results.add(findServerError(points))
                    expect(findPolygonError(points)).toBe(
                        findServerError(points),
                    )
                },
            ),
            { seed: 20_270_310, numRuns: 3000 },
        )
        expect(results).toEqual(
            new Set([undefined, 'tooWide', 'selfIntersecting', 'zeroArea']),
        )
    })
})
