import { feedEvaluated } from '../store/slices/feed-slice'
import { selectNextTransition } from '../store/selectors/feed-selectors'
import { useEffect } from 'react'
import { useRuntime } from '../context/runtime-context'

/**
 * Among thousands of objects one ends every second, and each update reclusters them all. The minimum
 * interval between updates therefore grows with the feed: 3 seconds at 3,000 objects.
 */
const MIN_INTERVAL_MS_PER_OBJECT = 1

/** Drops ended objects and hatches eggs on time. A tick without a transition dispatches nothing. */
export const useFeedExpiry = (): void => {
    const { store, ticker, getServerTime } = useRuntime()
    useEffect(
        () =>
            ticker.subscribe(() => {
                const now = getServerTime()
                const state = store.getState()
                const { places, reports, evaluatedAt } = state.feed
                const isThrottled =
                    Math.abs(now - evaluatedAt) <
                    (places.length + reports.length) *
                        MIN_INTERVAL_MS_PER_OBJECT
                if (!isThrottled && now >= selectNextTransition(state))
                    store.dispatch(feedEvaluated(now))
            }),
        [store, ticker, getServerTime],
    )
}
