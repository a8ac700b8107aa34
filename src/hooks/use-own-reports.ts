import {
    type InfiniteData,
    type UseInfiniteQueryResult,
    useInfiniteQuery,
} from '@tanstack/react-query'
import type { OwnReport, OwnReportPage } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { listOwnReports } from '../services/network/reports'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useRuntime } from '../context/runtime-context'

/** A report added between two requests shifts the offsets, so pages can overlap. */
const joinPages = ({ pages }: InfiniteData<OwnReportPage>): OwnReport[] => [
    ...new Map(
        pages.flatMap(page => page.reports).map(report => [report.id, report]),
    ).values(),
]

export const useOwnReports = (): UseInfiniteQueryResult<OwnReport[]> => {
    const { api } = useRuntime()
    const isOnline = useAppSelector(selectIsOnline)
    return useInfiniteQuery({
        queryKey: QUERY_KEYS.ownReports,
        queryFn: ({ pageParam }) => listOwnReports(api, pageParam),
        initialPageParam: 0,
        getNextPageParam: page => page.nextOffset,
        select: joinPages,
        enabled: isOnline,
    })
}
