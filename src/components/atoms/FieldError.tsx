import AppText from './AppText'
import React from 'react'

interface FieldErrorProps {
    message: string | undefined
}

const FieldError: React.FC<FieldErrorProps> = ({ message }) =>
    message ? (
        <AppText
            variant="secondary"
            color="error"
            role="alert"
            aria-live="polite">
            {message}
        </AppText>
    ) : null

export default FieldError
