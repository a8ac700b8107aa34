import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import {
    selectPushToken,
    syncedFingerprintChanged,
} from '../store/slices/alerts-slice'
import { createApiClient } from '../services/network/client'
import { deleteDevice } from '../services/network/device'
import { selectIsWatching } from '../store/selectors/alert-selectors'
import { useRestartApp } from '../context/restart-context'
import { useRuntime } from '../context/runtime-context'

/**
 * Deletes the device on the server, then wipes storage and restarts with a new device id.
 *
 * Any request that reaches the server after DELETE /me recreates the device, and aborting a request does
 * not recall it. So running requests are awaited and new ones are held, permanently once the server confirms.
 */
export const useDeleteAllData = (): UseMutationResult<void, Error, void> => {
    const { deviceId, gate, store, dependencies } = useRuntime()
    const { api, push, storage } = dependencies
    const restartApp = useRestartApp()

    return useMutation({
        mutationFn: async () => {
            await Promise.all([
                gate.suspendOperations(),
                push.stopBackgroundCollection(),
            ])
            await deleteDevice(createApiClient({ ...api, deviceId }))
        },
        onSuccess: () =>
            restartApp(async () => {
                await storage.clear()
                await push.cancelNotifications()
            }),
        onError: () => {
            gate.resumeOperations()
            // If only the response was lost, the server no longer has the watches.
            if (selectPushToken(store.getState()) !== null)
                store.dispatch(syncedFingerprintChanged(null))
            if (selectIsWatching(store.getState()))
                push.startBackgroundCollection()
        },
    })
}
