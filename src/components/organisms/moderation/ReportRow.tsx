import type { LiveReport, Place } from '../../../types/models'
import {
    getReportSubtitle,
    getReportTitle,
} from '../../../utils/describe-report'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import { RAID_TIER_BADGES } from '../../../utils/labels'
import React from 'react'
import Tag from '../../atoms/Tag'
import { getReportAppearance } from '../../../theme/appearance'
import { useClockValue } from '../../../hooks/use-clock-value'
import { useRuntime } from '../../../context/runtime-context'

interface ReportRowProps {
    report: LiveReport
    place: Place | undefined
}

const ReportRow: React.FC<ReportRowProps> = ({ report, place }) => {
    const { getServerTime } = useRuntime()
    const title = useClockValue(now => getReportTitle(report, now))
    const hasBoss = report.type === 'raid' && report.bossSpeciesId !== undefined
    return (
        <ListRow
            title={title}
            subtitle={getReportSubtitle(report, place)}
            leading={
                <ObjectAvatar
                    appearance={getReportAppearance(report, getServerTime())}
                />
            }
            tags={hasBoss && <Tag label={RAID_TIER_BADGES[report.tier]} />}
        />
    )
}

export default ReportRow
