import type { ErrorCode, QueueEntry } from '../../../types/models'
import React, { useState } from 'react'
import { describeError, getErrorResponse } from '../../../utils/api-errors'
import type { Decision } from '../../../services/network/moderation'
import DialogModal from '../../molecules/DialogModal'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import RemovePlaceDialog from '../places/RemovePlaceDialog'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useModerationDecision } from '../../../hooks/use-moderation-decision'

const DELETED_MESSAGE = 'This has already been handled or deleted.'
const STALE_ENTRY_MESSAGES: Partial<Record<ErrorCode, string>> = {
    already_handled: 'Another moderator has already handled this.',
    report_not_found: DELETED_MESSAGE,
    place_not_found: DELETED_MESSAGE,
}

const BLOCK_MESSAGE =
    'All their live reports are hidden, the places they added go unless others have reported there, and they can no longer report, flag or add places. This can’t be undone.'

interface EntryActionsProps {
    entry: QueueEntry
    keepLabel: string
    /** Absent if the entry cannot be hidden. */
    hideLabel?: string
    isBlockable: boolean
    /** Opens the entry's place for correction. */
    onCorrect?: () => void
    onRefresh: () => void
}

const EntryActions: React.FC<EntryActionsProps> = ({
    entry,
    keepLabel,
    hideLabel,
    isBlockable,
    onCorrect,
    onRefresh,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    const { mutate, isPending, variables, error } = useModerationDecision(entry)
    const [unconfirmedDecision, setUnconfirmedDecision] = useState<Decision>()
    const errorCode = getErrorResponse(error)?.code
    const staleMessage = errorCode && STALE_ENTRY_MESSAGES[errorCode]
    const isDisabled = !isOnline || isPending

    if (staleMessage) {
        return (
            <NoticeBanner
                icon="account-check-outline"
                message={staleMessage}
                action={{ label: 'Refresh', onPress: onRefresh }}
            />
        )
    }

    const closeDialog = (): void => setUnconfirmedDecision(undefined)
    const confirmDecision = (decision: Decision): void => {
        closeDialog()
        mutate(decision)
    }
    const getButtonProps = (
        decision: Decision,
        isConfirmationRequired = false,
    ): Omit<React.ComponentProps<typeof PillButton>, 'label'> => ({
        isDisabled,
        isDestructive: decision !== 'keep',
        isLoading: isPending && variables === decision,
        onPress: () =>
            isConfirmationRequired
                ? setUnconfirmedDecision(decision)
                : mutate(decision),
    })

    return (
        <Stack gap={4}>
            {error && (
                <NoticeBanner
                    icon="alert-circle-outline"
                    isError
                    message={describeError(error)}
                />
            )}
            <Stack isRow isWrapping>
                {hideLabel && (
                    <PillButton
                        {...getButtonProps('hide', entry.kind === 'place')}
                        label={hideLabel}
                        variant="outlined"
                        style={styles.decision}
                    />
                )}
                <PillButton
                    {...getButtonProps('keep')}
                    label={keepLabel}
                    variant="outlined"
                    style={styles.decision}
                />
            </Stack>
            <Stack isRow isWrapping style={styles.secondaryActions}>
                {isBlockable && (
                    <PillButton
                        {...getButtonProps('block-reporter', true)}
                        label="Block reporter"
                        variant="text"
                    />
                )}
                {onCorrect && (
                    <PillButton
                        label="Correct"
                        variant="text"
                        isDisabled={isDisabled}
                        onPress={onCorrect}
                    />
                )}
            </Stack>
            {unconfirmedDecision === 'block-reporter' && (
                <DialogModal
                    title="Block this reporter?"
                    message={
                        entry.kind === 'place'
                            ? `“${entry.place.name}” is removed with every report there. ${BLOCK_MESSAGE}`
                            : BLOCK_MESSAGE
                    }
                    confirmLabel="Block"
                    isDestructive
                    onConfirm={() => confirmDecision('block-reporter')}
                    onCancel={closeDialog}
                />
            )}
            {unconfirmedDecision === 'hide' && entry.kind === 'place' && (
                <RemovePlaceDialog
                    place={entry.place}
                    onConfirm={() => confirmDecision('hide')}
                    onCancel={closeDialog}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    decision: { flexGrow: 1, flexBasis: 124 },
    secondaryActions: { justifyContent: 'space-around' },
})

export default EntryActions
