import type { RefreshControlProps } from 'react-native'
import { useAppTheme } from '../theme/themes'
import { useState } from 'react'

/** Returns the props of a RefreshControl whose indicator ignores background refetches. */
export const usePullToRefresh = (
    refresh: () => Promise<unknown>,
): RefreshControlProps => {
    const { palette } = useAppTheme()
    const [isRefreshing, setIsRefreshing] = useState(false)
    return {
        refreshing: isRefreshing,
        tintColor: palette.accent,
        colors: [palette.accent],
        progressBackgroundColor: palette.surface,
        onRefresh: () => {
            setIsRefreshing(true)
            refresh().finally(() => setIsRefreshing(false))
        },
    }
}
