import { AppState } from 'react-native'
import { useSyncExternalStore } from 'react'

const subscribeToAppState = (listener: () => void): (() => void) => {
    const subscription = AppState.addEventListener('change', listener)
    return () => subscription.remove()
}

export const useIsAppActive = (): boolean =>
    useSyncExternalStore(
        subscribeToAppState,
        () => AppState.currentState !== 'background',
    )
