import type { ConfirmationInput, MapUpdateResponse } from '../types/models'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { confirmationSent } from '../store/slices/session-slice'
import { createConfirmation } from '../services/network/feedback'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { useErrorToast } from './use-error-toast'
import { useRuntime } from '../context/runtime-context'

export const useConfirmReport = (): UseMutationResult<
    MapUpdateResponse,
    Error,
    ConfirmationInput
> => {
    const { api, store, dependencies } = useRuntime()
    const showError = useErrorToast()
    const mutation: UseMutationResult<
        MapUpdateResponse,
        Error,
        ConfirmationInput
    > = useMutation({
        mutationFn: input => createConfirmation(api, input),
        onSuccess: ({ mapUpdate }, input) => {
            store.dispatch(mapUpdateReceived(mapUpdate))
            store.dispatch(confirmationSent(input))
            dependencies.haptics.trigger('tap')
        },
        onError: (error, input) =>
            showError(error, () => mutation.mutate(input)),
    })
    return mutation
}
