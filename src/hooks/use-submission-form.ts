import {
    type DefaultValues,
    type FieldValues,
    type UseFormReturn,
    useForm,
} from 'react-hook-form'
import { type FormParser, createResolver } from '../utils/forms/resolver'
import type { UseMutationResult } from '@tanstack/react-query'
import { v4 as createUuid } from 'uuid'
import { useRef } from 'react'
import { useRuntime } from '../context/runtime-context'

export interface SubmissionForm<Values extends FieldValues, Draft> {
    form: UseFormReturn<Values, unknown, Draft>
    submitForm: () => void
    isSubmitting: boolean
    submitError: Error | null
}

interface SubmissionFormOptions<Values, Draft, Saved> {
    defaultValues: DefaultValues<Values>
    parse: FormParser<Values, Draft>
    mutation: UseMutationResult<Saved, Error, NoInfer<Draft> & { id: string }>
    onSaved: (saved: Saved) => void
}

/** A form whose parsed values go to mutation with a client-generated id. */
export const useSubmissionForm = <Values extends FieldValues, Draft, Saved>({
    defaultValues,
    parse,
    mutation,
    onSaved,
}: SubmissionFormOptions<Values, Draft, Saved>): SubmissionForm<
    Values,
    Draft
> => {
    const { getServerTime, dependencies } = useRuntime()
    const form = useForm<Values, unknown, Draft>({
        defaultValues,
        resolver: createResolver(parse, getServerTime),
    })
    const lastAttempt = useRef<{ id: string; serializedValues: string }>(
        undefined,
    )

    // Unchanged values keep their id, so a retry after a timeout cannot store them twice.
    const getSubmissionId = (): string => {
        const serializedValues = JSON.stringify(form.getValues())
        if (lastAttempt.current?.serializedValues !== serializedValues) {
            lastAttempt.current = { id: createUuid(), serializedValues }
        }
        return lastAttempt.current.id
    }

    const submitForm = form.handleSubmit(
        draft =>
            mutation.mutate(
                { ...draft, id: getSubmissionId() },
                {
                    onSuccess: saved => {
                        lastAttempt.current = undefined
                        dependencies.haptics.trigger('success')
                        onSaved(saved)
                    },
                    onError: () => dependencies.haptics.trigger('warning'),
                },
            ),
        () => dependencies.haptics.trigger('warning'),
    )

    return {
        form,
        submitForm: () => submitForm(),
        isSubmitting: mutation.isPending,
        submitError: mutation.error,
    }
}
