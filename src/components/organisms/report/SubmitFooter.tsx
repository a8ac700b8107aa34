import { describeError, isRetryable } from '../../../utils/api-errors'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface SubmitFooterProps {
    label: string
    isSubmitting: boolean
    submitError: Error | null
    onSubmit: () => void
}

/** A form's submit button, with the reason if sending failed or is impossible. */
const SubmitFooter: React.FC<SubmitFooterProps> = ({
    label,
    isSubmitting,
    submitError,
    onSubmit,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    return (
        <>
            {!isOnline && (
                <NoticeBanner
                    icon="cloud-off-outline"
                    message="You’re offline. Reconnect to send this."
                />
            )}
            {isOnline && submitError && (
                <NoticeBanner
                    icon="alert-circle-outline"
                    isError
                    message={describeError(submitError)}
                />
            )}
            <PillButton
                label={isRetryable(submitError) ? 'Retry' : label}
                icon={isRetryable(submitError) ? 'refresh' : 'send'}
                isLoading={isSubmitting}
                isDisabled={!isOnline}
                onPress={onSubmit}
            />
        </>
    )
}

export default SubmitFooter
