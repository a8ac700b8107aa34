import { useEffect } from 'react'
import { useRuntime } from '../context/runtime-context'
import { useToast } from '../context/toast-context'

export const useWriteFailureToast = (): void => {
    const { storage } = useRuntime()
    const showToast = useToast()
    useEffect(
        () =>
            storage.onWriteFailure(() =>
                showToast({
                    message:
                        'Couldn’t save your changes on this phone. Free up some space and try again.',
                    action: {
                        label: 'Retry',
                        onPress: storage.retryFailedWrites,
                    },
                }),
            ),
        [storage, showToast],
    )
}
