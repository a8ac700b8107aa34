import { type QueueView, getQueuePage } from '../services/network/moderation'
import {
    type UseInfiniteQueryResult,
    useInfiniteQuery,
} from '@tanstack/react-query'
import { QUERY_KEYS } from './query-keys'
import type { QueueEntry } from '../types/models'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useRuntime } from '../context/runtime-context'

export type ModerationQueue = UseInfiniteQueryResult<QueueEntry[]>

export const useModerationQueue = (view: QueueView): ModerationQueue => {
    const { api } = useRuntime()
    const isOnline = useAppSelector(selectIsOnline)
    return useInfiniteQuery({
        queryKey: [...QUERY_KEYS.moderationQueue, view],
        queryFn: ({ pageParam: cursor }) => getQueuePage(api, { view, cursor }),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: page => page.nextCursor,
        select: ({ pages }) => pages.flatMap(page => page.entries),
        enabled: isOnline,
    })
}
