import type { Coordinate, Place, PlaceKind } from '../../../types/models'
import React, { useState } from 'react'
import DialogModal from '../../molecules/DialogModal'
import FullScreenModal from '../FullScreenModal'
import SubmitFooter from '../report/SubmitFooter'
import SuggestPlaceFields from './SuggestPlaceFields'
import { useSuggestPlaceForm } from '../../../hooks/use-suggest-place-form'

interface SuggestPlaceModalProps {
    coordinate?: Coordinate
    kind?: PlaceKind
    /** Receives the added or an existing place, whose kind may differ from the kind prop. */
    onPick: (place: Place) => void
    onClose: () => void
}

/** Calls onClose after onPick. */
const SuggestPlaceModal: React.FC<SuggestPlaceModalProps> = ({
    coordinate,
    kind,
    onPick,
    onClose,
}) => {
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
    const pickPlace = (place: Place): void => {
        onPick(place)
        onClose()
    }
    const { form, submitForm, isSubmitting, submitError } = useSuggestPlaceForm(
        {
            coordinate,
            kind,
            onSaved: pickPlace,
        },
    )

    return (
        <FullScreenModal
            title="Add a missing place"
            onClose={() =>
                form.getValues('name')
                    ? setIsConfirmingDiscard(true)
                    : onClose()
            }
            footer={
                <SubmitFooter
                    label="Add place"
                    isSubmitting={isSubmitting}
                    submitError={submitError}
                    onSubmit={submitForm}
                />
            }>
            <SuggestPlaceFields
                control={form.control}
                onPickExisting={pickPlace}
            />
            {isConfirmingDiscard && (
                <DialogModal
                    title="Discard this place?"
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    isDestructive
                    onConfirm={onClose}
                    onCancel={() => setIsConfirmingDiscard(false)}
                />
            )}
        </FullScreenModal>
    )
}

export default SuggestPlaceModal
