import { feedEvaluated } from '../store/slices/feed-slice'
import { selectNextTransition } from '../store/selectors/feed-selectors'
import { useEffect } from 'react'
import { useRuntime } from '../context/runtime-context'

/** Drops ended objects and hatches eggs on time. A tick without a transition dispatches nothing. */
export const useFeedExpiry = (): void => {
    const { store, ticker, getServerTime } = useRuntime()
    useEffect(
        () =>
            ticker.subscribe(() => {
                const now = getServerTime()
                if (now >= selectNextTransition(store.getState()))
                    store.dispatch(feedEvaluated(now))
            }),
        [store, ticker, getServerTime],
    )
}
