import React, { useState } from 'react'
import { describeError, getErrorResponse } from '../../../utils/api-errors'
import DialogModal from '../../molecules/DialogModal'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useDeleteAllData } from '../../../hooks/use-delete-all-data'

/** Without a response from the API, the server may have deleted its part. */
const describeFailure = (error: Error): string =>
    getErrorResponse(error)
        ? `Nothing was deleted. ${describeError(error)}`
        : 'Tallgrass didn’t confirm, so nothing was deleted from this phone. Check your connection and try again.'

const DeleteDataButton: React.FC = () => {
    const [isConfirming, setIsConfirming] = useState(false)
    const isOnline = useAppSelector(selectIsOnline)
    const { mutate, reset, isPending, error } = useDeleteAllData()

    const closeDialog = (): void => {
        setIsConfirming(false)
        reset()
    }

    return (
        <>
            <PillButton
                label="Delete all my data"
                icon="delete-outline"
                variant="outlined"
                isDestructive
                isDisabled={!isOnline}
                onPress={() => setIsConfirming(true)}
            />
            {!isOnline && (
                <NoticeBanner
                    icon="cloud-off-outline"
                    message="You’re offline, so nothing can be deleted. Reconnect to delete your data."
                />
            )}
            {isConfirming && (
                <DialogModal
                    title="Delete all my data?"
                    message="This removes your reports, flags, alerts and trust score from the server, and your areas, routes and settings from this phone. Places you added stay on the map, with no link to you. It can’t be undone."
                    confirmLabel={error ? 'Try again' : 'Delete'}
                    isDestructive
                    isLoading={isPending}
                    onConfirm={mutate}
                    onCancel={closeDialog}>
                    {error && (
                        <NoticeBanner
                            icon="alert-circle-outline"
                            isError
                            message={describeFailure(error)}
                        />
                    )}
                </DialogModal>
            )}
        </>
    )
}

export default DeleteDataButton
