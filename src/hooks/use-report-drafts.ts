import { type ReportForm, useReportForm } from './use-report-form'
import {
    type ReportFormValues,
    getReportFormDefaults,
} from '../utils/forms/report-form'
import type { ReportType, SavedReport } from '../types/models'
import { useCreateReport } from './use-create-report'
import { useState } from 'react'

interface ReportDrafts {
    reportForm: ReportForm
    hasDraft: (type: ReportType) => boolean
    /** Opens the draft of type, or else an empty form that takes over a prefilled location. */
    openType: (type: ReportType) => void
    /** Opens values in place of the draft of their type. */
    openValues: (values: ReportFormValues) => void
}

/** One form for new reports, which keeps an unsent draft per type. onSaved also receives the submitted values. */
export const useReportDrafts = (
    onSaved: (report: SavedReport, values: ReportFormValues) => void,
): ReportDrafts => {
    const [inactiveDrafts] = useState(
        () => new Map<ReportType, ReportFormValues>(),
    )
    const mutation = useCreateReport()
    const reportForm: ReportForm = useReportForm({
        defaultValues: getReportFormDefaults('spawn'),
        mutation,
        onSaved: report => {
            const submittedValues = form.getValues()
            resetForm(getReportFormDefaults(report.type))
            onSaved(report, submittedValues)
        },
    })
    const { form, errorScroll } = reportForm

    const resetForm = (values: ReportFormValues): void => {
        form.reset(values)
        errorScroll.scrollRef.current?.scrollTo({ y: 0, animated: false })
    }

    const openValues = (values: ReportFormValues): void => {
        const current = form.getValues()
        if (current.isEdited) inactiveDrafts.set(current.type, current)
        inactiveDrafts.delete(values.type)
        resetForm(values)
        mutation.reset()
    }

    const openType = (type: ReportType): void => {
        const current = form.getValues()
        if (type === current.type) return
        const { coordinate, place } = current
        openValues(
            inactiveDrafts.get(type) ?? {
                ...getReportFormDefaults(type),
                ...(!current.isEdited && { coordinate, place }),
            },
        )
    }

    const hasDraft = (type: ReportType): boolean =>
        type === form.getValues('type')
            ? form.getValues('isEdited')
            : inactiveDrafts.has(type)

    return { reportForm, hasDraft, openType, openValues }
}
