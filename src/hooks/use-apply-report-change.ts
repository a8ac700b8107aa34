import type { MapUpdate, OwnReport, OwnReportPage } from '../types/models'
import type { InfiniteData } from '@tanstack/react-query'
import { QUERY_KEYS } from './query-keys'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { useRuntime } from '../context/runtime-context'

interface ReportChange {
    reportId: string
    /** undefined after a deletion. */
    report?: OwnReport
    mapUpdate: MapUpdate
}

/** Returns a function that applies a write to the feed and to the cached list of own reports, then reloads the list. */
export const useApplyReportChange = (): ((change: ReportChange) => void) => {
    const { store, queryClient } = useRuntime()
    return ({ reportId, report, mapUpdate }) => {
        store.dispatch(mapUpdateReceived(mapUpdate))
        queryClient.setQueryData<InfiniteData<OwnReportPage>>(
            QUERY_KEYS.ownReports,
            data =>
                data && {
                    ...data,
                    pages: data.pages.map(page => ({
                        ...page,
                        reports: page.reports.flatMap(cached =>
                            cached.id === reportId ? (report ?? []) : cached,
                        ),
                    })),
                },
        )
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.ownReports })
    }
}
