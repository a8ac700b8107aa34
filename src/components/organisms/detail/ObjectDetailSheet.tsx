import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import BottomSheet from '../BottomSheet'
import CandidateList from './CandidateList'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import SelectionActions from './SelectionActions'
import SelectionBody from './SelectionBody'
import SelectionHeader from './SelectionHeader'
import StateMessage from '../../molecules/StateMessage'
import { objectSelected } from '../../../store/slices/session-slice'
import { selectSelection } from '../../../store/selectors/selection-selectors'

/** Shows the selected object, a list of the objects at one point, or that the object has ended. */
const ObjectDetailSheet: React.FC = () => {
    const dispatch = useAppDispatch()
    const hasSelectedId = useAppSelector(
        state => state.session.selectedObjectId !== undefined,
    )
    const candidateIds = useAppSelector(
        state => state.session.candidateObjectIds,
    )
    const selection = useAppSelector(selectSelection)

    const closeSheet = (): void => {
        dispatch(objectSelected(undefined))
    }

    if (candidateIds) {
        return (
            <BottomSheet
                label="Details"
                title="At this spot"
                onClose={closeSheet}>
                <CandidateList objectIds={candidateIds} />
            </BottomSheet>
        )
    }
    if (selection) {
        return (
            <BottomSheet
                label="Details"
                header={<SelectionHeader {...selection} />}
                footer={
                    <SelectionActions {...selection} onClose={closeSheet} />
                }
                onClose={closeSheet}>
                <SelectionBody {...selection} />
            </BottomSheet>
        )
    }
    return hasSelectedId ? (
        <BottomSheet
            label="Details"
            footer={<PillButton label="Close" onPress={closeSheet} />}
            onClose={closeSheet}>
            <StateMessage
                icon="timer-sand-complete"
                title="This has ended"
                message="Its time ran out, or the report was removed."
            />
        </BottomSheet>
    ) : null
}

export default ObjectDetailSheet
