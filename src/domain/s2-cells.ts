import type { Coordinate } from '../types/models'
import { s2 } from 's2js'

export const WEATHER_CELL_LEVEL = 10

export const getCellToken = ({ lat, lon }: Coordinate, level: number): string =>
    s2.cellid.toToken(
        s2.cellid.parent(
            s2.cellid.fromLatLng(s2.LatLng.fromDegrees(lat, lon)),
            level,
        ),
    )

const DEGREES_PER_RADIAN = 180 / Math.PI

const toCoordinate = ({ lat, lng }: s2.LatLng): Coordinate => ({
    lat: lat * DEGREES_PER_RADIAN,
    lon: lng * DEGREES_PER_RADIAN,
})

export const getCellCenter = (token: string): Coordinate =>
    toCoordinate(s2.cellid.latLng(s2.cellid.fromToken(token)))
