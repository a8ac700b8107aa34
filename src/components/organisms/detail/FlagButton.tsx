import React, { useState } from 'react'
import ChipGroup from '../../molecules/ChipGroup'
import DialogModal from '../../molecules/DialogModal'
import FieldError from '../../atoms/FieldError'
import type { LiveReport } from '../../../types/models'
import PillButton from '../../atoms/PillButton'
import TextField from '../../molecules/TextField'
import { describeError } from '../../../utils/api-errors'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { toSingleLine } from '../../../utils/forms/single-line'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useFlagReport } from '../../../hooks/use-flag-report'

const REASON_OPTIONS = [
    'Never there',
    'Wrong details',
    'Wrong spot',
    'Spam',
].map(reason => ({ value: reason, label: reason }))
/** With the longest reason it stays within the API's 200 characters. */
const MAX_NOTE_LENGTH = 180

interface FlagButtonProps extends Pick<
    React.ComponentProps<typeof PillButton>,
    'variant' | 'style'
> {
    report: LiveReport
}

const FlagButton: React.FC<FlagButtonProps> = ({ report, ...buttonProps }) => {
    const isOnline = useAppSelector(selectIsOnline)
    const { mutate, reset, isPending, error } = useFlagReport()
    const [draft, setDraft] = useState<{
        choice?: string
        note: string
        isIncomplete?: boolean
    }>()

    const closeDialog = (): void => {
        setDraft(undefined)
        reset()
    }

    const sendFlag = ({ choice, note }: NonNullable<typeof draft>): void => {
        const reason = [choice, toSingleLine(note).trimEnd()]
            .filter(Boolean)
            .join(': ')
        if (reason)
            mutate(
                { targetType: report.type, targetId: report.id, reason },
                { onSuccess: closeDialog },
            )
        else setDraft({ note, isIncomplete: true })
    }

    return (
        <>
            <PillButton
                label="Report wrong"
                icon="flag-outline"
                isDisabled={!isOnline}
                onPress={() => setDraft({ note: '' })}
                {...buttonProps}
            />
            {draft && (
                <DialogModal
                    title="What’s wrong with it?"
                    message="Flags from three players hide a report and cost its reporter trust. If it simply ended early, use Gone instead."
                    confirmLabel="Send"
                    isLoading={isPending}
                    onConfirm={() => sendFlag(draft)}
                    onCancel={closeDialog}>
                    <ChipGroup
                        label="Reason"
                        options={REASON_OPTIONS}
                        selected={draft.choice}
                        onPress={choice =>
                            setDraft({ note: draft.note, choice })
                        }
                    />
                    <TextField
                        label="Note (optional)"
                        value={draft.note}
                        maxLength={MAX_NOTE_LENGTH}
                        onChangeText={note =>
                            setDraft({ choice: draft.choice, note })
                        }
                    />
                    <FieldError
                        message={
                            draft.isIncomplete
                                ? 'Pick a reason or write a note.'
                                : (error ?? undefined) && describeError(error)
                        }
                    />
                </DialogModal>
            )}
        </>
    )
}

export default FlagButton
