import { type ErrorScroll, useErrorScroll } from './use-error-scroll'
import type { ReportDraft, SavedReport } from '../types/models'
import {
    type ReportFormValues,
    parseReportForm,
} from '../utils/forms/report-form'
import { type ReportLocation, useReportLocation } from './use-report-location'
import { type SubmissionForm, useSubmissionForm } from './use-submission-form'
import type { FormParser } from '../utils/forms/resolver'
import { Keyboard } from 'react-native'
import type { ReportMutation } from './use-create-report'
import { useRuntime } from '../context/runtime-context'
import { useWatch } from 'react-hook-form'

export interface ReportForm extends SubmissionForm<
    ReportFormValues,
    ReportDraft
> {
    values: ReportFormValues
    location: ReportLocation
    errorScroll: ErrorScroll
    /** During an edit, the time from which the time limits count. */
    reportedAt?: number
    /** Applies a change by the player. */
    updateValues: (changes: Partial<ReportFormValues>) => void
}

interface ReportFormOptions {
    defaultValues: ReportFormValues
    mutation: ReportMutation
    reportedAt?: number
    onSaved: (report: SavedReport) => void
}

export const useReportForm = ({
    defaultValues,
    mutation,
    reportedAt,
    onSaved,
}: ReportFormOptions): ReportForm => {
    const { getServerTime } = useRuntime()
    const errorScroll = useErrorScroll()
    const parse: FormParser<ReportFormValues, ReportDraft> = (current, now) =>
        parseReportForm(
            {
                ...current,
                coordinate: location.coordinate,
                place: location.place,
            },
            now,
            reportedAt,
        )
    const submission = useSubmissionForm<
        ReportFormValues,
        ReportDraft,
        SavedReport
    >({ defaultValues, parse, mutation, onSaved })
    const { form } = submission
    const { isSubmitted } = form.formState
    const values = useWatch({ control: form.control }) as ReportFormValues
    const location = useReportLocation(values)

    // The first change keeps the preselected place, so that walking on cannot replace it unnoticed.
    const updateValues = (changes: Partial<ReportFormValues>): void => {
        const entries = Object.entries({
            isEdited: true,
            place: values.place ?? location.place,
            ...changes,
        })
        for (const [name, value] of entries)
            form.setValue(name as keyof ReportFormValues, value)
        if (isSubmitted) form.trigger()
    }

    // A valid submit stores the location, so that Retry sends the same report from anywhere.
    const submitForm = (): void => {
        const result = parse(form.getValues(), getServerTime())
        if ('errors' in result) {
            const [name] = Object.entries(result.errors).find(
                ([, message]) => message,
            )!
            errorScroll.scrollToField(name)
        } else {
            Keyboard.dismiss()
            updateValues(
                location.placeKind
                    ? { place: location.place }
                    : { coordinate: location.coordinate },
            )
        }
        submission.submitForm()
    }

    return {
        ...submission,
        values,
        location,
        errorScroll,
        reportedAt,
        updateValues,
        submitForm,
    }
}
