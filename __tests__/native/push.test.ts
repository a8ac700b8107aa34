import { setImmediate as flushPromises } from 'node:timers/promises'

jest.mock('react-native-notify-kit', () =>
    require('react-native-notify-kit/jest-mock'),
)
jest.mock('react-native-background-fetch', () => ({
    configure: jest.fn(async () => 2),
    stop: jest.fn(async () => true),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
}))
jest.mock('../../src/services/data/collect-alerts', () => ({
    collectAlertsInBackground: jest.fn(async () => {}),
}))

const ALERT = { id: 'alert-1', object: { id: 'spawn-1' } }
const NOTIFICATION = { id: ALERT.id, data: { alert: JSON.stringify(ALERT) } }

let notifications,
    AuthorizationStatus,
    EventType,
    BackgroundFetch,
    collectAlertsInBackground,
    push

/** Each test starts a new JavaScript runtime, as index.js does. */
beforeEach(() => {
    jest.resetModules()
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    ;({
        default: notifications,
        AuthorizationStatus,
        EventType,
    } = require('react-native-notify-kit'))
    ;({
        collectAlertsInBackground,
    } = require('../../src/services/data/collect-alerts'))
    BackgroundFetch = require('react-native-background-fetch')
    notifications.getInitialNotification.mockResolvedValue(null)
    notifications.isChannelBlocked.mockResolvedValue(false)

    const options = { storage: {}, api: { baseUrl: '' } }
    push = require('../../src/native/push').createPushService(options)
    require('../../src/native/notification-presses').registerPressHandlers()
    require('../../src/native/background-collection').registerCollectionTask({
        ...options,
        push,
    })
})

const setStatus = name =>
    notifications.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[name],
    })

const emitEvent = (method, type = EventType.PRESS) =>
    notifications[method].mock.calls[0][0]({
        type,
        detail: { notification: NOTIFICATION },
    })

const subscribeToAlerts = async () => {
    const listener = jest.fn()
    push.onAlert(listener)
    await flushPromises()
    return listener
}

describe('the permission', () => {
    it('gives a token when granted', async () => {
        setStatus('AUTHORIZED')

        expect(await push.register()).toEqual(expect.any(String))
        expect(notifications.requestPermission).toHaveBeenCalled()
    })

    it.each(['DENIED', 'NOT_DETERMINED'])(
        'gives null when %s',
        async status => {
            setStatus(status)

            expect(await push.register()).toBeNull()
        },
    )

    it('counts as refused while the Android channel is blocked, without a prompt', async () => {
        setStatus('AUTHORIZED')
        notifications.isChannelBlocked.mockResolvedValue(true)

        expect(await push.hasPermission()).toBe(false)
        expect(notifications.requestPermission).not.toHaveBeenCalled()
    })
})

describe('a notification', () => {
    it('uses the created channel and the small icon, and expires with its object', async () => {
        await push.showNotification({
            alert: ALERT,
            title: 'Dratini',
            body: 'Until 12:10',
            lifetimeMs: 600_000,
        })

        expect(
            notifications.displayNotification.mock.calls[0][0],
        ).toMatchObject({
            ...NOTIFICATION,
            title: 'Dratini',
            android: {
                channelId: notifications.createChannel.mock.calls[0][0].id,
                smallIcon: 'ic_notification',
                timeoutAfter: 600_000,
            },
        })
    })
})

describe('onAlert', () => {
    it.each(['onForegroundEvent', 'onBackgroundEvent'])(
        'receives a press from %s',
        async method => {
            const listener = await subscribeToAlerts()

            await emitEvent(method)

            expect(listener.mock.calls).toEqual([[ALERT]])
        },
    )

    it('ignores a dismissal', async () => {
        const listener = await subscribeToAlerts()

        await emitEvent('onForegroundEvent', EventType.DISMISSED)

        expect(listener).not.toHaveBeenCalled()
    })

    it('receives a press that arrived before the app mounted', async () => {
        await emitEvent('onBackgroundEvent')

        expect((await subscribeToAlerts()).mock.calls).toEqual([[ALERT]])
    })

    it('receives the press of a cold start once, although the event repeats it', async () => {
        notifications.getInitialNotification.mockResolvedValue({
            notification: NOTIFICATION,
        })
        const listener = await subscribeToAlerts()
        expect(listener.mock.calls).toEqual([[ALERT]])

        await emitEvent('onBackgroundEvent')

        expect(listener).toHaveBeenCalledTimes(1)
    })

    it('does not repeat the initial notification for a later subscriber', async () => {
        notifications.getInitialNotification.mockResolvedValue({
            notification: NOTIFICATION,
        })
        await subscribeToAlerts()

        expect(await subscribeToAlerts()).not.toHaveBeenCalled()
    })
})

describe('background collection', () => {
    const runHeadlessTask = (timeout = false) =>
        BackgroundFetch.registerHeadlessTask.mock.calls[0][0]({
            taskId: 'task',
            timeout,
        })

    it('is scheduled to outlive the app', async () => {
        await push.startBackgroundCollection()

        expect(BackgroundFetch.configure.mock.calls[0][0]).toMatchObject({
            minimumFetchInterval: 15,
            enableHeadless: true,
            stopOnTerminate: false,
        })
    })

    it('collects on a fetch event, then finishes the task', async () => {
        await push.startBackgroundCollection()

        await BackgroundFetch.configure.mock.calls[0][1]('task')

        expect(collectAlertsInBackground).toHaveBeenCalledTimes(1)
        expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
    })

    it('finishes a task on its timeout event', async () => {
        await push.startBackgroundCollection()

        BackgroundFetch.configure.mock.calls[0][2]('task')

        expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
    })

    it('finishes a headless task whose collection fails', async () => {
        collectAlertsInBackground.mockRejectedValue(new Error('Network Error'))

        await runHeadlessTask()

        expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
    })

    it('finishes a timed-out headless task without collecting', async () => {
        await runHeadlessTask(true)

        expect(collectAlertsInBackground).not.toHaveBeenCalled()
        expect(BackgroundFetch.finish).toHaveBeenCalledWith('task')
    })

    it('tolerates Background App Refresh being off', async () => {
        BackgroundFetch.configure.mockRejectedValue(new Error('1'))

        await expect(push.startBackgroundCollection()).resolves.toBeUndefined()
    })

    it('stops only after a running collection has ended', async () => {
        let endCollection
        collectAlertsInBackground.mockReturnValue(
            new Promise(resolve => (endCollection = resolve)),
        )
        runHeadlessTask()
        const onStopped = jest.fn()

        push.stopBackgroundCollection().then(onStopped)
        await flushPromises()
        expect(BackgroundFetch.stop).toHaveBeenCalled()
        expect(onStopped).not.toHaveBeenCalled()

        endCollection()
        await flushPromises()
        expect(onStopped).toHaveBeenCalled()
    })
})
