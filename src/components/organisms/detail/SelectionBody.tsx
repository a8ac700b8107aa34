import {
    objectSelected,
    selectIsOnline,
} from '../../../store/slices/session-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import NoticeBanner from '../../molecules/NoticeBanner'
import OfflineBanner from '../OfflineBanner'
import PillButton from '../../atoms/PillButton'
import PlaceSection from './PlaceSection'
import React from 'react'
import ReportFacts from './ReportFacts'
import ReportFeedback from './ReportFeedback'
import type { ReportParams } from '../../../types/navigation'
import type { Selection } from '../../../store/selectors/selection-selectors'
import SpawnDetails from './SpawnDetails'
import { getTeam } from '../../../domain/map-items'
import { isEgg } from '../../../domain/feed'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { useIsTooFar } from '../../../hooks/use-is-too-far'
import { useNavigation } from '@react-navigation/native'

const SelectionBody: React.FC<Selection> = ({
    report,
    place,
    otherReports,
}) => {
    const navigation = useNavigation()
    const dispatch = useAppDispatch()
    const now = useAppSelector(selectEvaluatedAt)
    const isOnline = useAppSelector(selectIsOnline)
    const isTooFar = useIsTooFar(
        report?.type === 'weather' || report?.type === 'gym'
            ? undefined
            : report,
    )

    const openReportForm = (params: ReportParams): void => {
        dispatch(objectSelected(undefined))
        navigation.navigate('Tabs', { screen: 'Report', params }, { pop: true })
    }

    return (
        <>
            <OfflineBanner />
            {isTooFar && (
                <NoticeBanner
                    icon="walk"
                    isError
                    message="This will be gone before you can walk there."
                />
            )}
            {!report && (
                <AppText color="textMuted">
                    Nothing is live here right now.
                </AppText>
            )}
            {report?.type === 'spawn' && <SpawnDetails spawn={report} />}
            {report && report.type !== 'spawn' && (
                <Card>
                    <ReportFacts report={report} team={getTeam(otherReports)} />
                </Card>
            )}
            {report?.type === 'raid' &&
                report.bossSpeciesId === undefined &&
                !isEgg(report, now) && (
                    <PillButton
                        label="Add the boss"
                        icon="plus"
                        variant="outlined"
                        isDisabled={!isOnline}
                        onPress={() =>
                            openReportForm({
                                type: 'raid',
                                place,
                                raid: report,
                            })
                        }
                    />
                )}
            {report?.type === 'weather' && (
                <PillButton
                    label="Update the weather"
                    icon="pencil-outline"
                    variant="outlined"
                    isDisabled={!isOnline}
                    onPress={() => openReportForm({ type: 'weather' })}
                />
            )}
            {report && <ReportFeedback report={report} />}
            {place && (
                <PlaceSection
                    place={place}
                    reports={otherReports}
                    hasLiveReport={report !== undefined}
                    onAddReport={openReportForm}
                />
            )}
        </>
    )
}

export default SelectionBody
