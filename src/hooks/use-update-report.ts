import type { ReportMutation } from './use-create-report'
import { updateReport } from '../services/network/reports'
import { useApplyReportChange } from './use-apply-report-change'
import { useMutation } from '@tanstack/react-query'
import { useRuntime } from '../context/runtime-context'

/** reportId replaces the id of the mutation's input. */
export const useUpdateReport = (reportId: string): ReportMutation => {
    const { api } = useRuntime()
    const applyChange = useApplyReportChange()
    return useMutation({
        mutationFn: input => updateReport(api, reportId, input),
        onSuccess: report =>
            applyChange({ reportId, report, mapUpdate: report.mapUpdate }),
    })
}
