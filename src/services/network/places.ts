import type {
    Coordinate,
    Place,
    PlaceDetails,
    PlaceInput,
    PlacePatch,
    PlaceSuggestion,
} from '../../types/models'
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

export const getPlaceDetails = async (
    api: AxiosInstance,
    id: string,
): Promise<PlaceDetails> => (await api.get<PlaceDetails>(`/places/${id}`)).data

export const createPlace = async (
    api: AxiosInstance,
    input: PlaceInput,
): Promise<Place> => (await api.post<Place>('/places', input)).data

/** Also confirms a suggested place. */
export const updatePlace = async (
    api: AxiosInstance,
    id: string,
    patch: PlacePatch,
): Promise<Place> => (await api.patch<Place>(`/places/${id}`, patch)).data

export const deletePlace = async (
    api: AxiosInstance,
    id: string,
): Promise<void> => {
    await api.delete(`/places/${id}`)
}
