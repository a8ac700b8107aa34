import {
    type DefaultValues,
    type FieldValues,
    type UseFormReturn,
    useForm,
} from 'react-hook-form'
import { type FormParser, createResolver } from '../utils/forms/resolver'
import type { ReportDraft, SavedReport } from '../types/models'
import { v4 as createUuid } from 'uuid'
import { useCreateReport } from './use-create-report'
import { useRef } from 'react'
import { useRuntime } from '../context/runtime-context'

export interface ReportForm<Values extends FieldValues> {
    form: UseFormReturn<Values, unknown, ReportDraft>
    submit: () => void
    isSubmitting: boolean
    submitError: Error | null
}

interface ReportFormOptions<Values> {
    defaultValues: DefaultValues<Values>
    parse: FormParser<Values, ReportDraft>
    onSaved: (report: SavedReport) => void
}

export const useReportForm = <Values extends FieldValues>({
    defaultValues,
    parse,
    onSaved,
}: ReportFormOptions<Values>): ReportForm<Values> => {
    const { getServerTime, dependencies } = useRuntime()
    const form = useForm<Values, unknown, ReportDraft>({
        defaultValues,
        resolver: createResolver(parse, getServerTime),
    })
    const { mutate, isPending, error } = useCreateReport()
    const lastAttempt = useRef<{ id: string; serializedValues: string }>(
        undefined,
    )

    // Unchanged values keep their id, so a retry after a timeout cannot store the report twice.
    const getReportId = (): string => {
        const serializedValues = JSON.stringify(form.getValues())
        if (lastAttempt.current?.serializedValues !== serializedValues) {
            lastAttempt.current = { id: createUuid(), serializedValues }
        }
        return lastAttempt.current.id
    }

    const submit = form.handleSubmit(
        draft =>
            mutate(
                { ...draft, id: getReportId() },
                {
                    onSuccess: report => {
                        dependencies.haptics.trigger('success')
                        onSaved(report)
                    },
                    onError: () => dependencies.haptics.trigger('warning'),
                },
            ),
        () => dependencies.haptics.trigger('warning'),
    )

    return {
        form,
        submit: () => submit(),
        isSubmitting: isPending,
        submitError: error,
    }
}
