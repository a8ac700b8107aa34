import type {
    ControllerFieldState,
    FieldErrors,
    FieldValues,
    Resolver,
} from 'react-hook-form'

/** The message that a player sees beside each invalid field. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>

export type ParseResult<Values, Output> =
    { output: Output } | { errors: FormErrors<Values> }

/** Holds all of a form's rules. now is the server time. */
export type FormParser<Values, Output> = (
    values: Values,
    now: number,
) => ParseResult<Values, Output>

export const hasErrors = (
    errors: Record<string, string | undefined>,
): boolean => Object.values(errors).some(Boolean)

export const createResolver =
    <Values extends FieldValues, Output>(
        parse: FormParser<Values, Output>,
        getTime: () => number,
    ): Resolver<Values, unknown, Output> =>
    values => {
        const result = parse(values, getTime())
        if ('output' in result) return { values: result.output, errors: {} }
        const entries = Object.entries(result.errors).filter(
            ([, message]) => message,
        )
        return {
            values: {},
            errors: Object.fromEntries(
                entries.map(([name, message]) => [
                    name,
                    { type: 'validate', message },
                ]),
            ) as FieldErrors<Values>,
        }
    }

/** Converts a Controller's render argument to the props of a field component. */
export const getFieldProps = <Value>({
    field,
    fieldState,
}: {
    field: { value: Value; onChange: (value: Value) => void }
    fieldState: ControllerFieldState
}): { value: Value; error?: string; onChange: (value: Value) => void } => ({
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
})
