import {
    getCellToken,
    getCellVertices,
    getGridLevel,
    listCellsInBounds,
} from '../../src/domain/s2-cells'
import { ORIGIN } from '../../test-data/factories'
import { createRegion } from '../../dev/stand-ins/plain-map'
import { isInsideShape } from '../../src/domain/geometry'

const getBounds = (center, zoom) => createRegion({ center, zoom }).bounds

describe('getCellToken', () => {
    it.each([
        [0, 0, 10, '100001'],
        [0, 180, 15, '6fffffffc'],
        [90, 0, 10, '500001'],
    ])('at (%d, %d), level %i, is %s', (lat, lon, level, expected) => {
        expect(getCellToken({ lat, lon }, level)).toBe(expected)
    })
})

describe('getCellVertices', () => {
    it('encloses the point that the cell was found from', () => {
        expect(
            isInsideShape(ORIGIN, {
                shape: 'polygon',
                points: getCellVertices(getCellToken(ORIGIN, 15)),
            }),
        ).toBe(true)
    })
})

describe('getGridLevel', () => {
    it.each([
        [15, 10],
        [15.01, 15],
    ])('at zoom %d is %i', (zoom, expected) => {
        expect(getGridLevel(zoom)).toBe(expected)
    })
})

describe('listCellsInBounds', () => {
    it('covers both sides of the antimeridian', () => {
        const expectedTokens = [179.999, -179.999].map(lon =>
            getCellToken({ lat: -16.8, lon }, 15),
        )

        expect(
            listCellsInBounds(getBounds({ lat: -16.8, lon: 180 }, 16), 15),
        ).toEqual(expect.arrayContaining(expectedTokens))
    })

    it('is undefined for more than 400 cells', () => {
        expect(listCellsInBounds(getBounds(ORIGIN, 7), 10)).toBeUndefined()
    })
})
