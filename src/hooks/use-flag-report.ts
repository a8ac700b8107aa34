import type { FlagInput, FlagResult } from '../types/models'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { QUERY_KEYS } from './query-keys'
import { createFlag } from '../services/network/feedback'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { useRuntime } from '../context/runtime-context'
import { useToast } from '../context/toast-context'

export const useFlagReport = (): UseMutationResult<
    FlagResult,
    Error,
    FlagInput
> => {
    const { api, store, queryClient } = useRuntime()
    const showToast = useToast()
    return useMutation({
        mutationFn: input => createFlag(api, input),
        onSuccess: ({ isHidden, mapUpdate }) => {
            store.dispatch(mapUpdateReceived(mapUpdate))
            queryClient.invalidateQueries({
                queryKey: QUERY_KEYS.moderationQueue,
            })
            showToast({
                message: isHidden
                    ? 'Thanks. That report is now hidden for everyone.'
                    : 'Thanks. A moderator will take a look.',
            })
        },
    })
}
