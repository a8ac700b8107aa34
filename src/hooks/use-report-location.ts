import type { Coordinate, Place, PlaceKind } from '../types/models'
import {
    type PlacesByDistance,
    usePlacesByDistance,
} from './use-places-by-distance'
import {
    type ReportFormValues,
    getRequiredPlaceKind,
} from '../utils/forms/report-form'
import { calculateDistanceM } from '../domain/geometry'
import { selectOrigin } from '../store/selectors/scan-selectors'
import { selectPosition } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useIsFocused } from '@react-navigation/native'

/** A player further than this from every listed place is probably at one that is missing. */
const MAX_PRESELECTION_DISTANCE_M = 400

export interface ReportLocation {
    /** The player's pin, or else the GPS fix. */
    coordinate: Coordinate | null
    /** The player's choice if it has placeKind, or else the nearest such place close to coordinate. */
    place: Place | null
    placeKind: PlaceKind | undefined
    /** The point around which places are listed. */
    searchCenter: Coordinate | undefined
    nearby: PlacesByDistance
}

/** Completes the location fields of values from the GPS fix. Without a pin or a fix, no place is preselected. */
export const useReportLocation = (values: ReportFormValues): ReportLocation => {
    const position = useAppSelector(selectPosition)
    const origin = useAppSelector(selectOrigin)
    const isFocused = useIsFocused()
    const placeKind = getRequiredPlaceKind(values)
    const coordinate = values.coordinate ?? position ?? null
    const searchCenter = coordinate ?? values.place ?? origin
    const nearby = usePlacesByDistance(
        isFocused ? searchCenter : undefined,
        placeKind,
    )
    const nearestPlace = nearby.places?.[0]
    const isNearestClose =
        coordinate &&
        nearestPlace &&
        calculateDistanceM(coordinate, nearestPlace) <=
            MAX_PRESELECTION_DISTANCE_M
    const preselectedPlace = isNearestClose ? nearestPlace : null
    return {
        coordinate,
        place:
            values.place && values.place.kind === placeKind
                ? values.place
                : preselectedPlace,
        placeKind,
        searchCenter,
        nearby,
    }
}
