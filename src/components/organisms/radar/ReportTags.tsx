import type { LiveReport } from '../../../types/models'
import { RAID_TIER_BADGES } from '../../../utils/labels'
import React from 'react'
import Tag from '../../atoms/Tag'
import { getDoubtLabel } from '../../../utils/describe-marker'
import { selectSpawnHighlighter } from '../../../store/selectors/spawn-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

interface ReportTagsProps {
    report: LiveReport
}

const ReportTags: React.FC<ReportTagsProps> = ({ report }) => {
    const getHighlights = useAppSelector(selectSpawnHighlighter)
    const { isPerfect, isBoosted, bestRank } =
        report.type === 'spawn'
            ? getHighlights(report)
            : ({} as Partial<ReturnType<typeof getHighlights>>)
    const hasLeagueFilter = useAppSelector(
        state => state.filters.league !== null,
    )
    const doubtLabel = getDoubtLabel(report)
    return (
        <>
            {report.type === 'raid' && report.bossSpeciesId !== undefined && (
                <Tag label={RAID_TIER_BADGES[report.tier]} />
            )}
            {isPerfect && <Tag label="100%" />}
            {bestRank && (!isPerfect || hasLeagueFilter) && (
                <Tag
                    label={`${bestRank.evolutionName ?? ''} #${bestRank.rank}`.trim()}
                    color="info"
                />
            )}
            {isBoosted && <Tag label="Boosted" color="success" />}
            {doubtLabel && <Tag label={doubtLabel} color="textMuted" />}
        </>
    )
}

export default ReportTags
