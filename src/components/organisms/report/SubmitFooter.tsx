import type { IconName } from '../../../theme/icons'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import { isRetryable } from '../../../utils/api-errors'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useErrorMessage } from '../../../hooks/use-error-message'

interface SubmitFooterProps {
    label: string
    icon?: IconName
    isSubmitting: boolean
    submitError: Error | null
    /** Disables the button and replaces the other notices. */
    disabledReason?: string
    onSubmit: () => void
}

/** A form's submit button, with the reason if sending failed or is impossible. */
const SubmitFooter: React.FC<SubmitFooterProps> = ({
    label,
    icon = 'send',
    isSubmitting,
    submitError,
    disabledReason,
    onSubmit,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    const errorMessage = useErrorMessage(submitError)
    const reason =
        disabledReason ??
        (isOnline ? undefined : 'You’re offline. Reconnect to send this.')
    return (
        <>
            {reason && (
                <NoticeBanner
                    icon={disabledReason ? 'lock-outline' : 'cloud-off-outline'}
                    message={reason}
                />
            )}
            {!reason && errorMessage && (
                <NoticeBanner
                    icon="alert-circle-outline"
                    isError
                    message={errorMessage}
                />
            )}
            <PillButton
                label={isRetryable(submitError) ? 'Retry' : label}
                icon={isRetryable(submitError) ? 'refresh' : icon}
                isLoading={isSubmitting}
                isDisabled={reason !== undefined}
                onPress={onSubmit}
            />
        </>
    )
}

export default SubmitFooter
