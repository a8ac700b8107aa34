import { MINUTE_MS } from '../domain/time'
import { QUERY_KEYS } from './query-keys'
import { listWeather } from '../services/network/weather'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { selectIsOnline } from '../store/slices/session-slice'
import { selectWeather } from '../store/selectors/map-selectors'
import { useAppSelector } from './use-app-store'
import { useQuery } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'

/** Loads the weather of level-10 cells into the feed. After a failure the cached weather stays. */
export const useCellWeather = (tokens: string[]): void => {
    const { api, store } = useRuntime()
    const isOnline = useAppSelector(selectIsOnline)
    useQuery({
        queryKey: [...QUERY_KEYS.weather, tokens],
        enabled: isOnline && tokens.length > 0,
        staleTime: MINUTE_MS,
        queryFn: async () => {
            const objects = await listWeather(api, tokens)
            const staleIds = selectWeather(store.getState())
                .filter(report => tokens.includes(report.s2L10))
                .map(report => report.id)
            if (objects.length + staleIds.length > 0)
                store.dispatch(
                    mapUpdateReceived({ staleIds, objects, places: [] }),
                )
            return objects
        },
    })
}
