import React, { useState } from 'react'
import ChipGroup from '../../molecules/ChipGroup'
import DialogModal from '../../molecules/DialogModal'
import FieldError from '../../atoms/FieldError'
import type { FlagInput } from '../../../types/models'
import TextField from '../../molecules/TextField'
import { describeError } from '../../../utils/api-errors'
import { toSingleLine } from '../../../utils/forms/single-line'
import { useFlagReport } from '../../../hooks/use-flag-report'
import { useProfile } from '../../../hooks/use-profile'

const REPORT_REASONS = ['Never there', 'Wrong details', 'Wrong spot', 'Spam']
const PLACE_REASONS = ['Not in the game', 'Wrong details', 'Wrong spot', 'Spam']
/** With the longest reason it stays within the API's 200 characters. */
const MAX_NOTE_LENGTH = 180

interface FlagDialogProps extends Omit<FlagInput, 'reason'> {
    onClose: () => void
}

const describeEffect = ({
    isPlace,
    isModerator,
}: {
    isPlace: boolean
    isModerator: boolean
}): string => {
    if (isPlace)
        return 'A moderator will check this place. It stays on the map until then.'
    return isModerator
        ? 'As a moderator, your flag hides this report at once and costs its reporter trust.'
        : 'Flags from three players hide a report and cost its reporter trust. If it simply ended early, use Gone instead.'
}

const FlagDialog: React.FC<FlagDialogProps> = ({
    targetType,
    targetId,
    onClose,
}) => {
    const { mutate, isPending, error } = useFlagReport()
    const isModerator = useProfile().data?.role === 'moderator'
    const [choice, setChoice] = useState<string>()
    const [note, setNote] = useState('')
    const [isSubmitted, setIsSubmitted] = useState(false)
    const isPlace = targetType === 'place'
    const reason = [choice, toSingleLine(note).trimEnd()]
        .filter(Boolean)
        .join(': ')

    const sendFlag = (): void => {
        setIsSubmitted(true)
        if (reason)
            mutate({ targetType, targetId, reason }, { onSuccess: onClose })
    }

    return (
        <DialogModal
            title="What’s wrong with it?"
            message={describeEffect({ isPlace, isModerator })}
            confirmLabel="Send"
            isLoading={isPending}
            onConfirm={sendFlag}
            onCancel={onClose}>
            <ChipGroup
                label="Reason"
                options={(isPlace ? PLACE_REASONS : REPORT_REASONS).map(
                    value => ({ value, label: value }),
                )}
                selected={choice}
                onPress={setChoice}
            />
            <TextField
                label="Note (optional)"
                value={note}
                maxLength={MAX_NOTE_LENGTH}
                error={
                    isSubmitted && !reason
                        ? 'Pick a reason or write a note.'
                        : undefined
                }
                onChangeText={setNote}
            />
            {error && <FieldError message={describeError(error)} />}
        </DialogModal>
    )
}

export default FlagDialog
