import {
    getSpawnFormDefaults,
    parseSpawnForm,
} from '../../utils/forms/spawn-form'
import React from 'react'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import SpawnFields from '../../components/organisms/report/SpawnFields'
import SubmitFooter from '../../components/organisms/report/SubmitFooter'
import type { TabScreenProps } from '../../types/navigation'
import { selectPosition } from '../../store/slices/session-slice'
import { useAppSelector } from '../../hooks/use-app-store'
import { useReportForm } from '../../hooks/use-report-form'
import { useShowOnMap } from '../../hooks/use-show-on-map'
import { useToast } from '../../context/toast-context'

const ReportScreen: React.FC<TabScreenProps<'Report'>> = ({ route }) => {
    const position = useAppSelector(selectPosition)
    const showOnMap = useShowOnMap()
    const showToast = useToast()
    const { form, submit, isSubmitting, submitError } = useReportForm({
        defaultValues: getSpawnFormDefaults(
            route.params?.coordinate ?? position,
        ),
        parse: parseSpawnForm,
        onSaved: report => {
            form.reset(getSpawnFormDefaults(position))
            showToast({
                message: report.isMerged
                    ? 'Merged with another report of the same spawn.'
                    : 'Thanks! Your report is on the map.',
            })
            showOnMap(report)
        },
    })
    return (
        <ScreenFrame
            title="Report"
            footer={
                <SubmitFooter
                    label="Send report"
                    isSubmitting={isSubmitting}
                    submitError={submitError}
                    onSubmit={submit}
                />
            }>
            <SpawnFields control={form.control} />
        </ScreenFrame>
    )
}

export default ReportScreen
