import type { LiveReport, Spawn, Team } from '../../../types/models'
import AppText from '../../atoms/AppText'
import FactList from '../../molecules/FactList'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import React from 'react'
import Stack from '../../atoms/Stack'
import { getSpeciesAppearance } from '../../../theme/appearance'
import { getSpeciesName } from '../../../domain/species'
import { listReportFacts } from '../../../utils/list-report-facts'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

interface ReportFactsProps {
    report: Exclude<LiveReport, Spawn>
    team?: Team
}

const ReportFacts: React.FC<ReportFactsProps> = ({ report, team }) => {
    const now = useAppSelector(selectEvaluatedAt)
    const defenders = report.type === 'gym' ? report.defenders : []
    return (
        <>
            <FactList facts={listReportFacts(report, team, now)} />
            {defenders.length > 0 && (
                <AppText color="textMuted">Defenders</AppText>
            )}
            {defenders.map(({ speciesId, form, cp }, index) => (
                <Stack key={index} isRow gap={10} accessible>
                    <ObjectAvatar
                        appearance={getSpeciesAppearance(speciesId, form)}
                        size={32}
                    />
                    <Stack isFlexible>
                        <AppText variant="rowTitle">
                            {getSpeciesName(speciesId, form)}
                        </AppText>
                    </Stack>
                    {cp !== undefined && (
                        <AppText color="textMuted">CP {cp}</AppText>
                    )}
                </Stack>
            ))}
        </>
    )
}

export default ReportFacts
