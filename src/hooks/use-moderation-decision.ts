import { type Decision, sendDecision } from '../services/network/moderation'
import {
    type InfiniteData,
    type UseMutationResult,
    useMutation,
} from '@tanstack/react-query'
import type { MapUpdate, QueueEntry, QueuePage } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { useApplyPlaceUpdate } from './use-apply-place-update'
import { useRuntime } from '../context/runtime-context'
import { useToast } from '../context/toast-context'

const describeOutcome = (entry: QueueEntry, decision: Decision): string => {
    if (decision === 'block-reporter') return 'Reporter blocked.'
    if (entry.kind === 'place') {
        if (decision === 'hide') return 'Place removed.'
        return entry.place.isUnconfirmed ? 'Place confirmed.' : 'Place kept.'
    }
    if (decision === 'hide') return 'Report hidden.'
    return entry.isHidden ? 'Report restored.' : 'Report kept.'
}

export const useModerationDecision = (
    entry: QueueEntry,
): UseMutationResult<MapUpdate, Error, Decision> => {
    const { api, queryClient } = useRuntime()
    const applyPlaceUpdate = useApplyPlaceUpdate()
    const showToast = useToast()

    const removeCachedEntry = (): void => {
        queryClient.setQueriesData<InfiniteData<QueuePage>>(
            { queryKey: QUERY_KEYS.moderationQueue },
            data =>
                data && {
                    ...data,
                    pages: data.pages.map(page => ({
                        ...page,
                        entries: page.entries.filter(
                            ({ id }) => id !== entry.id,
                        ),
                    })),
                },
        )
    }

    return useMutation({
        mutationFn: decision => sendDecision(api, entry, decision),
        onSuccess: (mapUpdate, decision) => {
            removeCachedEntry()
            applyPlaceUpdate(mapUpdate)
            showToast({ message: describeOutcome(entry, decision) })
        },
    })
}
