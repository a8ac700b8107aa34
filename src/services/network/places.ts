import type { Coordinate, Place, PlaceSuggestion } from '../../types/models'
import type { AxiosInstance } from 'axios'

export interface PlaceQuery extends Coordinate {
    radius: number
    /** Moderators only: also lists event-only stops that have ended. */
    includeEnded?: boolean
}

/** Resolves to the places in a circle, nearest first. */
export const listPlaces = async (
    api: AxiosInstance,
    params: PlaceQuery,
): Promise<Place[]> =>
    (await api.get<{ places: Place[] }>('/places', { params })).data.places

/** Repeating the call with the same input.id stores nothing new. */
export const suggestPlace = async (
    api: AxiosInstance,
    input: PlaceSuggestion,
): Promise<Place> => (await api.post<Place>('/place-suggestions', input)).data
