import {
    formatDayAndTime,
    formatDistance,
    joinParts,
} from '../../../utils/format'
import EntryActions from './EntryActions'
import EntryCard from './EntryCard'
import FlagReasons from './FlagReasons'
import IconLine from '../../molecules/IconLine'
import type { QueueView } from '../../../services/network/moderation'
import { REPORT_TYPE_LABELS } from '../../../utils/labels'
import React from 'react'
import type { ReportQueueEntry } from '../../../types/models'
import ReportRow from './ReportRow'
import { calculateDistanceM } from '../../../domain/geometry'
import { getReportTitle } from '../../../utils/describe-report'
import { selectOrigin } from '../../../store/selectors/scan-selectors'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useClockValue } from '../../../hooks/use-clock-value'

interface ReportEntryCardProps {
    entry: ReportQueueEntry
    view: QueueView
    onRefresh: () => void
}

const ReportEntryCard: React.FC<ReportEntryCardProps> = ({
    entry,
    view,
    onRefresh,
}) => {
    const { report, place, isHidden, flags } = entry
    const origin = useAppSelector(selectOrigin)
    const units = useAppSelector(selectUnits)
    const title = useClockValue(now => getReportTitle(report, now))
    const endText = useClockValue(
        now =>
            `${Date.parse(report.endAt) > now ? 'until' : 'ended'} ${formatDayAndTime(report.endAt, now)}`,
    )
    const isAwaitingDecision = view === 'pending'
    const hideLabel = isHidden ? 'Keep hidden' : 'Hide'

    return (
        <EntryCard
            label={joinParts(title, place?.name)}
            header={<ReportRow report={report} place={place} />}
            coordinate={report}
            reporterTrust={report.reporterTrust}
            reportedAt={report.reportedAt}
            actions={
                <EntryActions
                    entry={entry}
                    keepLabel={isHidden ? 'Restore' : 'Keep'}
                    hideLabel={isAwaitingDecision ? hideLabel : undefined}
                    isBlockable={!report.isOwn}
                    onRefresh={onRefresh}
                />
            }>
            {isHidden && isAwaitingDecision && (
                <IconLine
                    icon="eye-off-outline"
                    color="info"
                    text="Hidden automatically by its flags"
                />
            )}
            <FlagReasons flags={flags} />
            <IconLine
                icon="map-marker-outline"
                text={joinParts(
                    REPORT_TYPE_LABELS[report.type],
                    origin &&
                        `${formatDistance(calculateDistanceM(origin, report), units)} away`,
                    endText,
                    report.isOwn && 'your own report',
                )}
            />
        </EntryCard>
    )
}

export default ReportEntryCard
