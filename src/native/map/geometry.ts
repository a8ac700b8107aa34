import type { Camera, LatLng, Region } from 'react-native-maps'
import type { MapCamera, MapRegion } from '../../types/map'
import { RADIANS_PER_DEGREE, wrapLongitude } from '../../domain/geometry'
import type { Coordinate } from '../../types/models'

const WORLD_WIDTH_AT_ZOOM_0 = 256
/** MapKit raises an exception for a region that does not fit the globe. */
const MAX_LONGITUDE_DELTA = 180

/** In points. */
export interface MapSize {
    width: number
    height: number
}

/** MapKit treats a longitude outside ±180° as invalid. */
export const toLatLng = ({ lat, lon }: Coordinate): LatLng => ({
    latitude: lat,
    longitude: wrapLongitude(lon),
})

export const toCoordinate = ({ latitude, longitude }: LatLng): Coordinate => ({
    lat: latitude,
    lon: wrapLongitude(longitude),
})

const calculateDegreesPerPoint = (zoom: number): number =>
    360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom)

export const toGoogleCamera = ({ center, zoom }: MapCamera): Camera => ({
    center: toLatLng(center),
    zoom,
    heading: 0,
    pitch: 0,
})

/** MapKit has no zoom level. It fits the region, so a small latitudeDelta lets the width decide. */
export const toAppleRegion = (
    { center, zoom }: MapCamera,
    width: number,
): Region => {
    const longitudeDelta = Math.min(
        MAX_LONGITUDE_DELTA,
        width * calculateDegreesPerPoint(zoom),
    )
    return {
        ...toLatLng(center),
        longitudeDelta,
        latitudeDelta: longitudeDelta / 100,
    }
}

export const toMapCamera = (region: Region, width: number): MapCamera => {
    // Android reports east minus west, which is negative across the antimeridian.
    const longitudeDelta =
        region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360)
    return {
        center: toCoordinate(region),
        zoom: Math.log2((width * calculateDegreesPerPoint(0)) / longitudeDelta),
    }
}

/** Returns the latitude that is offset points north of the camera's center in Web Mercator. */
const calculateLatitude = (
    { center, zoom }: MapCamera,
    offset: number,
): number => {
    const y =
        Math.asinh(Math.tan(center.lat * RADIANS_PER_DEGREE)) +
        offset * calculateDegreesPerPoint(zoom) * RADIANS_PER_DEGREE
    return Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE
}

/** Both platforms center the camera in the area above bottomPadding. The bounds cover the whole view. */
export const toMapRegion = (
    camera: MapCamera,
    { width, height }: MapSize,
    bottomPadding: number,
): MapRegion => {
    const halfSpan = (width / 2) * calculateDegreesPerPoint(camera.zoom)
    const centerY = (height - bottomPadding) / 2
    return {
        center: camera.center,
        zoom: camera.zoom,
        bounds: {
            west: camera.center.lon - halfSpan,
            east: camera.center.lon + halfSpan,
            north: calculateLatitude(camera, centerY),
            south: calculateLatitude(camera, centerY - height),
        },
    }
}
