import type {
    LiveReport,
    Place,
    PlaceKind,
    ReportType,
} from '../../../types/models'
import { PLACE_KIND_LABELS, REPORT_TYPE_LABELS } from '../../../utils/labels'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import ChoiceChip from '../../atoms/ChoiceChip'
import DetailCountdown from './DetailCountdown'
import FactList from '../../molecules/FactList'
import FlagButton from './FlagButton'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import React from 'react'
import ReportFacts from './ReportFacts'
import ReportFeedback from './ReportFeedback'
import type { ReportParams } from '../../../types/navigation'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import TitledGroup from '../../molecules/TitledGroup'
import { formatDayAndTime } from '../../../utils/format'
import { getReportAppearance } from '../../../theme/appearance'
import { getReportTitle } from '../../../utils/describe-report'
import { getTeam } from '../../../domain/map-items'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

const REPORT_TYPES_BY_KIND: Record<PlaceKind, ReportType[]> = {
    stop: ['quest', 'invasion', 'lure'],
    gym: ['raid', 'gym'],
    portal: [],
    powerSpot: ['raid'],
}

interface PlaceSectionProps {
    place: Place
    /** The live reports that the sheet does not already show. */
    reports: LiveReport[]
    /** Without one, the sheet's own "Report wrong" refers to the place. */
    hasLiveReport: boolean
    onAddReport: (params: ReportParams) => void
}

const getAddLabel = (type: ReportType, kind: PlaceKind): string => {
    if (kind === 'powerSpot') return 'Max battle'
    return type === 'gym' ? 'Gym status' : REPORT_TYPE_LABELS[type]
}

const PlaceSection: React.FC<PlaceSectionProps> = ({
    place,
    reports,
    hasLiveReport,
    onAddReport,
}) => {
    const now = useAppSelector(selectEvaluatedAt)
    const isOnline = useAppSelector(selectIsOnline)
    const addableTypes = isOnline ? REPORT_TYPES_BY_KIND[place.kind] : []
    return (
        <>
            {reports
                .filter(report => report.type !== 'spawn')
                .map(report => (
                    <Card key={report.id}>
                        <Stack isRow gap={10}>
                            <ObjectAvatar
                                appearance={getReportAppearance(
                                    report,
                                    now,
                                    getTeam(reports),
                                )}
                                size={36}
                            />
                            <AppText
                                variant="rowTitle"
                                role="heading"
                                style={styles.title}>
                                {getReportTitle(report, now)}
                            </AppText>
                            <DetailCountdown report={report} />
                        </Stack>
                        <ReportFacts report={report} team={getTeam(reports)} />
                        <ReportFeedback report={report} />
                        {!report.isOwn && (
                            <FlagButton
                                target={report}
                                variant="text"
                                style={styles.flagButton}
                            />
                        )}
                    </Card>
                ))}
            <Card>
                <FactList
                    facts={{
                        [PLACE_KIND_LABELS[place.kind]]: place.name,
                        'Event-only':
                            place.eventEnds &&
                            `Until ${formatDayAndTime(place.eventEnds, now)}`,
                        Listing: place.isUnconfirmed
                            ? 'Unconfirmed'
                            : 'Confirmed by moderators',
                    }}
                />
                {hasLiveReport && (
                    <FlagButton
                        target={place}
                        label="Report this place"
                        variant="text"
                        style={styles.flagButton}
                    />
                )}
            </Card>
            {addableTypes.length > 0 && (
                <TitledGroup title="Add a report here">
                    <Stack isRow isWrapping>
                        {addableTypes.map(type => (
                            <ChoiceChip
                                key={type}
                                icon="plus"
                                label={getAddLabel(type, place.kind)}
                                onPress={() => onAddReport({ type, place })}
                            />
                        ))}
                    </Stack>
                </TitledGroup>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    title: { flex: 1 },
    flagButton: { alignSelf: 'flex-start', marginLeft: -8, marginVertical: -6 },
})

export default PlaceSection
