import { ORIGIN, moveFromOrigin } from '../../test-data/factories'
import {
    applyOffset,
    calculateBoundingCircle,
    calculateDistanceM,
    calculateOffset,
    isInsideBounds,
    isInsideShape,
} from '../../src/domain/geometry'

const ANTIMERIDIAN_SQUARE = {
    shape: 'polygon',
    points: [
        { lat: -16.81, lon: 179.99 },
        { lat: -16.81, lon: -179.99 },
        { lat: -16.79, lon: -179.99 },
        { lat: -16.79, lon: 179.99 },
    ],
}

describe('calculateDistanceM', () => {
    it('measures one degree of latitude', () => {
        expect(
            calculateDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }),
        ).toBeCloseTo(111_195, 0)
    })

    it('takes the short way across the antimeridian', () => {
        expect(
            calculateDistanceM(
                { lat: -16.8, lon: 179.999 },
                { lat: -16.8, lon: -179.999 },
            ),
        ).toBeCloseTo(213, 0)
    })
})

describe('calculateOffset', () => {
    it('inverts applyOffset', () => {
        const offset = calculateOffset(
            ORIGIN,
            applyOffset(ORIGIN, { eastM: -300, northM: 400 }),
        )

        expect(offset).toEqual({
            eastM: expect.closeTo(-300),
            northM: expect.closeTo(400),
        })
    })
})

describe('isInsideShape', () => {
    it.each([
        [299, true],
        [301, false],
    ])(
        'for a point %i m from the center of a 300 m circle is %s',
        (distanceM, expected) => {
            expect(
                isInsideShape(moveFromOrigin(distanceM), {
                    shape: 'circle',
                    center: ORIGIN,
                    radiusM: 300,
                }),
            ).toBe(expected)
        },
    )

    it('excludes the notch of a concave polygon', () => {
        const points = [
            moveFromOrigin(0, -100),
            moveFromOrigin(200, 0),
            moveFromOrigin(0, 100),
            moveFromOrigin(100, 0),
        ]

        expect(
            [50, 150].map(northM =>
                isInsideShape(moveFromOrigin(northM), {
                    shape: 'polygon',
                    points,
                }),
            ),
        ).toEqual([false, true])
    })

    it.each([
        [179.995, true],
        [-179.995, true],
        [179.98, false],
        [0, false],
    ])(
        'for longitude %d in a polygon across the antimeridian is %s',
        (lon, expected) => {
            expect(
                isInsideShape({ lat: -16.8, lon }, ANTIMERIDIAN_SQUARE),
            ).toBe(expected)
        },
    )
})

describe('calculateBoundingCircle', () => {
    it('stays small for a polygon across the antimeridian', () => {
        expect(
            calculateBoundingCircle(ANTIMERIDIAN_SQUARE).radiusM,
        ).toBeLessThan(1600)
    })
})

describe('isInsideBounds', () => {
    it('wraps bounds that extend beyond 180°', () => {
        expect(
            isInsideBounds(
                { lat: 0, lon: -179.5 },
                { west: 179, east: 181, south: -1, north: 1 },
            ),
        ).toBe(true)
    })
})
