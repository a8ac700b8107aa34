import { useIsMutating, useMutation } from '@tanstack/react-query'
import { SECOND_MS } from '../domain/time'
import type { Shape } from '../types/geometry'
import { cooldownStarted } from '../store/slices/clock-slice'
import { getErrorResponse } from '../utils/api-errors'
import { scanReceived } from '../store/slices/feed-slice'
import { scanShape } from '../services/network/scans'
import { selectScanShape } from '../store/selectors/scan-selectors'
import { useErrorToast } from './use-error-toast'
import { useRuntime } from '../context/runtime-context'

const mutationKey = ['scan']

export const useIsScanning = (): boolean => useIsMutating({ mutationKey }) > 0

/** Returns the one scan action, which the Map and the Radar share. */
export const useScan = (): (() => void) => {
    const { api, store, getServerTime, dependencies } = useRuntime()
    const showError = useErrorToast()

    const { mutate } = useMutation({
        mutationKey,
        mutationFn: (shape: Shape) => scanShape(api, shape),
        onSuccess: (result, shape) => {
            store.dispatch(
                scanReceived({ shape, result, now: getServerTime() }),
            )
            store.dispatch(cooldownStarted(Date.parse(result.nextScanAt)))
            dependencies.haptics.trigger('success')
        },
        onError: error => {
            const { code, retryAfter = 0 } = getErrorResponse(error) ?? {}
            if (code === 'scan_cooldown')
                store.dispatch(
                    cooldownStarted(getServerTime() + retryAfter * SECOND_MS),
                )
            dependencies.haptics.trigger('warning')
            showError(error, startScan)
        },
    })

    const startScan = (): void => {
        const shape = selectScanShape(store.getState())
        if (shape) mutate(shape)
    }
    return startScan
}
