import { describeError, isRetryable } from '../utils/api-errors'
import { useToast } from '../context/toast-context'

/** Returns a function that shows a failed request, with Retry if repeating it can succeed. */
export const useErrorToast = (): ((
    error: unknown,
    retry: () => void,
) => void) => {
    const showToast = useToast()
    return (error, retry) =>
        showToast({
            message: describeError(error),
            action: isRetryable(error)
                ? { label: 'Retry', onPress: retry }
                : undefined,
        })
}
