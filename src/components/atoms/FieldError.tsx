import React, { useEffect } from 'react'
import AppText from './AppText'
import { announceOnIos } from '../../utils/announce'

interface FieldErrorProps {
    message: string | undefined
}

const FieldError: React.FC<FieldErrorProps> = ({ message }) => {
    useEffect(() => {
        if (message) announceOnIos(message)
    }, [message])

    return message ? (
        <AppText
            variant="secondary"
            color="error"
            role="alert"
            aria-live="polite">
            {message}
        </AppText>
    ) : null
}

export default FieldError
