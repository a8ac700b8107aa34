import { connectivityChanged } from '../store/slices/session-slice'
import { useEffect } from 'react'
import { useRuntime } from '../context/runtime-context'

/** Mirrors connectivity into the store, and reloads server data when the connection returns. */
export const useConnectivityTracking = (): void => {
    const { store, queryClient, dependencies } = useRuntime()
    useEffect(
        () =>
            dependencies.connectivity.subscribe(isOnline => {
                const wasOnline = store.getState().session.isOnline
                store.dispatch(connectivityChanged(isOnline))
                if (isOnline && !wasOnline) queryClient.invalidateQueries()
            }),
        [store, queryClient, dependencies],
    )
}
