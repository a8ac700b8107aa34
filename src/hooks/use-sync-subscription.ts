import { useMutation, useMutationState } from '@tanstack/react-query'
import { syncSubscription } from '../services/data/sync-subscription'
import { useRuntime } from '../context/runtime-context'

const mutationKey = ['sync-subscription']

/** Returns the error of the latest attempt. */
export const useSubscriptionError = (): Error | undefined =>
    useMutationState({
        filters: { mutationKey },
        select: mutation => mutation.state.error,
    }).at(-1) ?? undefined

/** Returns a function that sends the watches and the push token. The scope runs its calls in order. */
export const useSyncSubscription = (): (() => void) => {
    const { api, store } = useRuntime()
    return useMutation({
        mutationKey,
        scope: { id: 'subscription' },
        mutationFn: () => syncSubscription(api, store),
    }).mutate
}
