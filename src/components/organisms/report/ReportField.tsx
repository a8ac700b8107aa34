import React from 'react'
import type { ReportForm } from '../../../hooks/use-report-form'
import type { ReportFormValues } from '../../../utils/forms/report-form'
import { View } from 'react-native'
import { useController } from 'react-hook-form'

export interface ReportFieldsProps {
    reportForm: ReportForm
}

interface ReportFieldProps<
    Name extends keyof ReportFormValues,
> extends ReportFieldsProps {
    name: Name
    render: (props: {
        value: ReportFormValues[Name]
        error?: string
        onChange: (value: ReportFormValues[Name]) => void
    }) => React.ReactNode
}

/** Registers one field with the form, and its view as the scroll target of its error. */
const ReportField = <Name extends keyof ReportFormValues>({
    reportForm: { form, values, updateValues, errorScroll },
    name,
    render,
}: ReportFieldProps<Name>): React.ReactElement => {
    const { fieldState } = useController({
        control: form.control,
        name: name as keyof ReportFormValues,
    })
    return (
        <View
            ref={view => {
                errorScroll.fieldViews.set(name, view)
            }}>
            {render({
                value: values[name],
                error: fieldState.error?.message,
                onChange: value => updateValues({ [name]: value }),
            })}
        </View>
    )
}

export default ReportField
