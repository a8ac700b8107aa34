import React, { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ClockText from '../../components/organisms/ClockText'
import DiscardPrompt from '../../components/organisms/DiscardPrompt'
import ReportFields from '../../components/organisms/report/ReportFields'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import SubmitFooter from '../../components/organisms/report/SubmitFooter'
import { formatDuration } from '../../utils/format'
import { getEditTimeLeftMs } from '../../domain/own-reports'
import { getReportFormValues } from '../../utils/forms/report-form'
import { useClockValue } from '../../hooks/use-clock-value'
import { useReportForm } from '../../hooks/use-report-form'
import { useRuntime } from '../../context/runtime-context'
import { useToast } from '../../context/toast-context'
import { useUpdateReport } from '../../hooks/use-update-report'

const EditReportScreen: React.FC<RootScreenProps<'EditReport'>> = ({
    navigation,
    route,
}) => {
    const { report } = route.params
    const { getServerTime } = useRuntime()
    const showToast = useToast()
    const [isSaved, setIsSaved] = useState(false)
    const isEditable = useClockValue(now => getEditTimeLeftMs(report, now) > 0)
    const reportForm = useReportForm({
        defaultValues: getReportFormValues(report, getServerTime()),
        mutation: useUpdateReport(report.id),
        reportedAt: Date.parse(report.reportedAt),
        onSaved: () => {
            showToast({ message: 'Report updated.' })
            setIsSaved(true)
        },
    })
    useEffect(() => {
        if (isSaved) navigation.goBack()
    }, [isSaved, navigation])

    return (
        <ScreenFrame
            title="Edit report"
            onBack={navigation.goBack}
            scrollRef={reportForm.errorScroll.scrollRef}
            headerAction={
                isEditable && (
                    <ClockText
                        variant="label"
                        color="textMuted"
                        format={now =>
                            `${formatDuration(getEditTimeLeftMs(report, now))} left`
                        }
                    />
                )
            }
            footer={
                <SubmitFooter
                    label="Save changes"
                    icon="check"
                    isSubmitting={reportForm.isSubmitting}
                    submitError={reportForm.submitError}
                    disabledReason={
                        isEditable
                            ? undefined
                            : 'The time to edit this report is up. You can still delete it and send a new one.'
                    }
                    onSubmit={reportForm.submitForm}
                />
            }>
            <View
                ref={reportForm.errorScroll.contentRef}
                style={styles.content}>
                <ReportFields reportForm={reportForm} />
            </View>
            <DiscardPrompt
                hasUnsavedChanges={
                    reportForm.values.isEdited && isEditable && !isSaved
                }
            />
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({ content: { gap: 12 } })

export default EditReportScreen
