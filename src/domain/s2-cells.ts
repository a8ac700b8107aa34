import { METERS_PER_DEGREE, wrapLongitude } from './geometry'
import { r1, s1, s2 } from 's2js'
import type { Bounds } from '../types/geometry'
import type { Coordinate } from '../types/models'

export const WEATHER_CELL_LEVEL = 10
const FINE_GRID_LEVEL = 15
const MAX_CELL_COUNT = 400
const EARTH_AREA_M2 = 5.1e14
const DEGREES_PER_RADIAN = 180 / Math.PI

const toCoordinate = ({ lat, lng }: s2.LatLng): Coordinate => ({
    lat: lat * DEGREES_PER_RADIAN,
    lon: lng * DEGREES_PER_RADIAN,
})

export const getCellToken = ({ lat, lon }: Coordinate, level: number): string =>
    s2.cellid.toToken(
        s2.cellid.parent(
            s2.cellid.fromLatLng(s2.LatLng.fromDegrees(lat, lon)),
            level,
        ),
    )

export const getCellCenter = (token: string): Coordinate =>
    toCoordinate(s2.cellid.latLng(s2.cellid.fromToken(token)))

export const getCellVertices = (token: string): Coordinate[] => {
    const cell = s2.Cell.fromCellID(s2.cellid.fromToken(token))
    return [0, 1, 2, 3].map(index =>
        toCoordinate(s2.LatLng.fromPoint(cell.vertex(index))),
    )
}

export const getGridLevel = (zoom: number): number =>
    zoom > FINE_GRID_LEVEL ? FINE_GRID_LEVEL : WEATHER_CELL_LEVEL

const estimateCellCount = (
    { west, south, east, north }: Bounds,
    level: number,
): number => {
    const areaM2 =
        (north - south) *
        (east - west) *
        Math.cos((north + south) / 2 / DEGREES_PER_RADIAN) *
        METERS_PER_DEGREE ** 2
    return areaM2 / (EARTH_AREA_M2 / (6 * 4 ** level))
}

/** Returns the tokens of the cells that intersect bounds, or undefined if there are over 400. */
export const listCellsInBounds = (
    bounds: Bounds,
    level: number,
): string[] | undefined => {
    // The estimate avoids covering a continent only to discard the result.
    if (estimateCellCount(bounds, level) > MAX_CELL_COUNT) return undefined
    const [west, east] = [bounds.west, bounds.east].map(
        lon => wrapLongitude(lon) / DEGREES_PER_RADIAN,
    )
    const rectangle = new s2.Rect(
        new r1.Interval(
            bounds.south / DEGREES_PER_RADIAN,
            bounds.north / DEGREES_PER_RADIAN,
        ),
        s1.Interval.fromEndpoints(west, east),
    )
    const cellIds = new s2.RegionCoverer({
        minLevel: level,
        maxLevel: level,
        maxCells: MAX_CELL_COUNT,
    }).covering(rectangle)
    return cellIds.length > MAX_CELL_COUNT
        ? undefined
        : Array.from(cellIds, s2.cellid.toToken)
}
