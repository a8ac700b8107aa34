import type { ReportDraft, SavedReport } from '../types/models'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { QUERY_KEYS } from './query-keys'
import { createReport } from '../services/network/reports'
import { getErrorResponse } from '../utils/api-errors'
import { useApplyReportChange } from './use-apply-report-change'
import { useRuntime } from '../context/runtime-context'

export type ReportMutation = UseMutationResult<
    SavedReport,
    Error,
    NoInfer<ReportDraft> & { id: string }
>

export const useCreateReport = (): ReportMutation => {
    const { api, queryClient } = useRuntime()
    const applyChange = useApplyReportChange()
    return useMutation({
        mutationFn: input => createReport(api, input.id, input),
        onSuccess: report =>
            applyChange({
                reportId: report.id,
                report,
                mapUpdate: report.mapUpdate,
            }),
        onError: error => {
            const code = getErrorResponse(error)?.code
            if (code === 'place_not_found' || code === 'wrong_place_kind')
                queryClient.invalidateQueries({ queryKey: QUERY_KEYS.places })
        },
    })
}
