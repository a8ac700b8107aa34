import Card from '../../atoms/Card'
import RadarRow from '../radar/RadarRow'
import React from 'react'
import { calculateDistanceM } from '../../../domain/geometry'
import { getTeam } from '../../../domain/map-items'
import { selectMapItems } from '../../../store/selectors/map-selectors'
import { selectOrigin } from '../../../store/selectors/scan-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

interface CandidateListProps {
    objectIds: string[]
}

/** The objects at one point of the map. */
const CandidateList: React.FC<CandidateListProps> = ({ objectIds }) => {
    const origin = useAppSelector(selectOrigin)
    const items = useAppSelector(selectMapItems).filter(item =>
        objectIds.includes(item.id),
    )
    return (
        <Card isFlush>
            {items.map(item => (
                <RadarRow
                    key={item.id}
                    entry={{
                        ...item,
                        report: item.reports[0],
                        team: getTeam(item.reports),
                        distanceM: calculateDistanceM(origin ?? item, item),
                    }}
                />
            ))}
        </Card>
    )
}

export default CandidateList
