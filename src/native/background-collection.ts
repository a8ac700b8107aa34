import {
    type BackgroundCollectionOptions,
    collectAlertsInBackground,
} from '../services/data/collect-alerts'
import BackgroundFetch from 'react-native-background-fetch'

/** The shortest interval that iOS and Android allow. */
const INTERVAL_MINUTES = 15

let lastCollection: Promise<void> = Promise.resolve()

/** The OS throttles an app that leaves a task unfinished, so a failed collection finishes it too. */
const runTask = async (
    taskId: string,
    options: BackgroundCollectionOptions,
): Promise<void> => {
    lastCollection = lastCollection
        .then(() => collectAlertsInBackground(options))
        .catch(error =>
            console.warn(`background alert collection failed: ${error}`),
        )
    await lastCollection
    BackgroundFetch.finish(taskId)
}

/** Registers the task that Android runs after the app is terminated. Call it once, at startup. */
export const registerCollectionTask = (
    options: BackgroundCollectionOptions,
): void =>
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, options),
    )

export const startBackgroundCollection = async (
    options: BackgroundCollectionOptions,
): Promise<void> => {
    try {
        await BackgroundFetch.configure(
            {
                minimumFetchInterval: INTERVAL_MINUTES,
                requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
                enableHeadless: true,
                stopOnTerminate: false,
                startOnBoot: true,
            },
            taskId => runTask(taskId, options),
            taskId => BackgroundFetch.finish(taskId),
        )
    } catch (error) {
        // iOS rejects while Background App Refresh is off. Collection in the foreground continues.
        console.warn(`BackgroundFetch.configure failed: ${error}`)
    }
}

export const stopBackgroundCollection = async (): Promise<void> => {
    await BackgroundFetch.stop()
    await lastCollection
}
