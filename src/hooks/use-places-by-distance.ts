import type { Coordinate, Place, PlaceKind } from '../types/models'
import type { UseQueryResult } from '@tanstack/react-query'
import { calculateDistanceM } from '../domain/geometry'
import { sortPlacesByDistance } from '../domain/place-search'
import { useMemo } from 'react'
import { useNearbyPlaces } from './use-nearby-places'

export const PLACE_SEARCH_RADIUS_M = 2000

/** Rounds to about 100 m, so that a walk does not send one request per GPS fix. */
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(3))

export interface PlacesByDistance {
    /** undefined until loaded. */
    places: Place[] | undefined
    query: UseQueryResult<Place[]>
}

/** Lists the places of one kind around center, nearest first. Loads nothing without both arguments. */
export const usePlacesByDistance = (
    center: Coordinate | undefined,
    kind: PlaceKind | undefined,
): PlacesByDistance => {
    const query = useNearbyPlaces(
        center &&
            kind && {
                lat: roundDegrees(center.lat),
                lon: roundDegrees(center.lon),
                radius: PLACE_SEARCH_RADIUS_M,
            },
        { keepsPreviousData: true },
    )
    const { data, isPlaceholderData } = query
    const places = useMemo(() => {
        if (!center || !data) return undefined
        const matches = data.filter(
            place =>
                place.kind === kind &&
                calculateDistanceM(center, place) <= PLACE_SEARCH_RADIUS_M,
        )
        return isPlaceholderData && matches.length === 0
            ? undefined
            : sortPlacesByDistance(matches, center)
    }, [data, isPlaceholderData, center, kind])
    return { places, query }
}
