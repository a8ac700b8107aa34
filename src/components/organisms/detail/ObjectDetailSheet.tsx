import { formatTypes, getReportTitle } from '../../../utils/describe-report'
import {
    selectEvaluatedAt,
    selectReports,
} from '../../../store/selectors/feed-selectors'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import BottomSheet from '../BottomSheet'
import DetailCountdown from './DetailCountdown'
import DetailHeader from './DetailHeader'
import React from 'react'
import SpawnDetails from './SpawnDetails'
import { findSpecies } from '../../../domain/species'
import { getReportAppearance } from '../../../theme/appearance'
import { objectSelected } from '../../../store/slices/session-slice'

/** Shows the object that session.selectedObjectId names. */
const ObjectDetailSheet: React.FC = () => {
    const dispatch = useAppDispatch()
    const now = useAppSelector(selectEvaluatedAt)
    const spawn = useAppSelector(state =>
        selectReports(state).find(
            ({ id }) => id === state.session.selectedObjectId,
        ),
    )
    if (spawn?.type !== 'spawn') return null
    const species = findSpecies(spawn.speciesId, spawn.form)
    return (
        <BottomSheet
            label="Details"
            onClose={() => dispatch(objectSelected(undefined))}
            header={
                <DetailHeader
                    appearance={getReportAppearance(spawn, now)}
                    title={getReportTitle(spawn, now)}
                    description={species && formatTypes(species)}
                    coordinate={spawn}
                    trailing={
                        <DetailCountdown
                            targetTime={spawn.despawnAt}
                            caption="until"
                            isEstimate={spawn.isDespawnEstimated}
                        />
                    }
                />
            }>
            <SpawnDetails spawn={spawn} />
        </BottomSheet>
    )
}

export default ObjectDetailSheet
