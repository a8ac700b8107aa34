import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { deletePlace } from '../services/network/places'
import { getErrorResponse } from '../utils/api-errors'
import { useApplyPlaceUpdate } from './use-apply-place-update'
import { useRuntime } from '../context/runtime-context'

/** Also succeeds if the place no longer exists, as on a retry after a timeout. */
export const useRemovePlace = (): UseMutationResult<void, Error, string> => {
    const { api } = useRuntime()
    const applyPlaceUpdate = useApplyPlaceUpdate()
    return useMutation({
        mutationFn: id =>
            deletePlace(api, id).catch((error: unknown) => {
                if (getErrorResponse(error)?.code !== 'place_not_found')
                    throw error
            }),
        onSuccess: (_, id) => applyPlaceUpdate({ staleIds: [id] }),
    })
}
