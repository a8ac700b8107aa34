import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import type { MapUpdate } from '../types/models'
import { deleteReport } from '../services/network/reports'
import { getErrorResponse } from '../utils/api-errors'
import { useApplyReportChange } from './use-apply-report-change'
import { useRuntime } from '../context/runtime-context'

/** A report that no longer exists counts as deleted, so a retry after a timeout succeeds. */
export const useDeleteReport = (): UseMutationResult<
    MapUpdate,
    Error,
    string
> => {
    const { api } = useRuntime()
    const applyChange = useApplyReportChange()
    return useMutation({
        mutationFn: reportId =>
            deleteReport(api, reportId).catch((error: unknown) => {
                if (getErrorResponse(error)?.code !== 'report_not_found')
                    throw error
                return { staleIds: [reportId], objects: [], places: [] }
            }),
        onSuccess: (mapUpdate, reportId) =>
            applyChange({ reportId, mapUpdate }),
    })
}
