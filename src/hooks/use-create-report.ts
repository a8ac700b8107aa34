import type { ReportInput, SavedReport } from '../types/models'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { QUERY_KEYS } from './query-keys'
import { createReport } from '../services/network/reports'
import { mapUpdateReceived } from '../store/slices/feed-slice'
import { useRuntime } from '../context/runtime-context'

export const useCreateReport = (): UseMutationResult<
    SavedReport,
    Error,
    ReportInput
> => {
    const { api, store, queryClient } = useRuntime()
    return useMutation({
        mutationFn: input => createReport(api, input),
        onSuccess: report => {
            store.dispatch(mapUpdateReceived(report.mapUpdate))
            queryClient.invalidateQueries({ queryKey: QUERY_KEYS.ownReports })
        },
    })
}
