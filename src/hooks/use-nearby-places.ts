import { type PlaceQuery, listPlaces } from '../services/network/places'
import {
    type UseQueryResult,
    keepPreviousData,
    useQuery,
} from '@tanstack/react-query'
import type { Place } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useRuntime } from '../context/runtime-context'

/** Loads nothing while query is undefined. With keepsPreviousData, the last result stays while a changed query loads. */
export const useNearbyPlaces = (
    query: PlaceQuery | undefined,
    { keepsPreviousData = false } = {},
): UseQueryResult<Place[]> => {
    const { api } = useRuntime()
    const isOnline = useAppSelector(selectIsOnline)
    return useQuery({
        queryKey: [...QUERY_KEYS.places, query],
        queryFn: () => listPlaces(api, query!),
        enabled: isOnline && query !== undefined,
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    })
}
