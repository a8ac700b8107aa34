import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { PlaceDetails } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { getPlaceDetails } from '../services/network/places'
import { useRuntime } from '../context/runtime-context'

/** Never cached, because a moderator decides from it which reports to delete. */
export const usePlaceDetails = (id: string): UseQueryResult<PlaceDetails> => {
    const { api } = useRuntime()
    return useQuery({
        queryKey: [...QUERY_KEYS.placeDetails, id],
        queryFn: () => getPlaceDetails(api, id),
        gcTime: 0,
    })
}
