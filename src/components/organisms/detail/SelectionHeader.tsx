import { formatTypes, getReportTitle } from '../../../utils/describe-report'
import DetailCountdown from './DetailCountdown'
import DetailHeader from './DetailHeader'
import React from 'react'
import type { Selection } from '../../../store/selectors/selection-selectors'
import { findSpecies } from '../../../domain/species'
import { getEntryAppearance } from '../../../theme/appearance'
import { getPlaceKindLabel } from '../../../utils/labels'
import { getTeam } from '../../../domain/map-items'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

const describeSelection = (
    { report, place }: Selection,
    now: number,
): { title: string; description?: string } => {
    if (place && (!report || report.type === 'gym')) {
        return {
            title: place.name,
            description: getPlaceKindLabel(place),
        }
    }
    const title = getReportTitle(report!, now)
    if (report?.type !== 'spawn')
        return {
            title,
            description:
                place?.name ??
                (report?.type === 'weather' ? 'Weather this hour' : undefined),
        }
    const species = findSpecies(report.speciesId, report.form)
    return { title, description: species && formatTypes(species) }
}

const SelectionHeader: React.FC<Selection> = selection => {
    const { report, place, otherReports } = selection
    const now = useAppSelector(selectEvaluatedAt)
    return (
        <DetailHeader
            {...describeSelection(selection, now)}
            appearance={getEntryAppearance(
                { report, place, team: getTeam(otherReports) },
                now,
            )}
            coordinate={
                report?.type === 'weather' ? undefined : (report ?? place)
            }
            trailing={report && <DetailCountdown report={report} />}
        />
    )
}

export default SelectionHeader
