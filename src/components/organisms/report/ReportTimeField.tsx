import ReportField, { type ReportFieldsProps } from './ReportField'
import React from 'react'
import TimeField from './TimeField'

interface ReportTimeFieldProps
    extends
        ReportFieldsProps,
        Pick<
            React.ComponentProps<typeof TimeField>,
            'title' | 'choices' | 'range'
        > {
    name: 'despawn' | 'raidStart' | 'end'
}

/** A time whose range counts from the first report. */
const ReportTimeField: React.FC<ReportTimeFieldProps> = ({
    reportForm,
    name,
    ...timeProps
}) => (
    <ReportField
        reportForm={reportForm}
        name={name}
        render={field => (
            <TimeField
                {...timeProps}
                {...field}
                reportedAt={reportForm.reportedAt}
            />
        )}
    />
)

export default ReportTimeField
