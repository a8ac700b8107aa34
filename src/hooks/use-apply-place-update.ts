import type { MapUpdate } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { useRuntime } from '../context/runtime-context'

/** Returns a function that applies update to the feed cache and invalidates the queries that contain places. */
export const useApplyPlaceUpdate = (): ((
    update: Partial<MapUpdate>,
) => void) => {
    const { store, queryClient } = useRuntime()
    return ({ staleIds = [], objects = [], places = [] }) => {
        store.dispatch(mapUpdateReceived({ staleIds, objects, places }))
        for (const queryKey of [
            QUERY_KEYS.places,
            QUERY_KEYS.moderationQueue,
            QUERY_KEYS.ownReports,
        ]) {
            queryClient.invalidateQueries({ queryKey })
        }
    }
}
