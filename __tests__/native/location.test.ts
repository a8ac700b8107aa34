import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { check } from 'react-native-permissions'

jest.mock('react-native-permissions', () =>
    require('react-native-permissions/mock'),
)

const nativeModule = {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
}
NativeModules.RNCGeolocation = nativeModule
const { createLocationService } = require('../../src/native/location')

const ERROR_CODES = {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
}
const FIRST_FIX_TIMEOUT_MS = 10_000

const onPosition = jest.fn()
const onUnavailable = jest.fn()
let stopWatch

const startWatch = () => {
    stopWatch = createLocationService().watchPosition(onPosition, onUnavailable)
    return jest.advanceTimersByTimeAsync(0)
}
const emitFix = () =>
    DeviceEventEmitter.emit('geolocationDidChange', {
        coords: { latitude: 1, longitude: 2 },
    })
const emitError = name =>
    DeviceEventEmitter.emit('geolocationError', {
        ...ERROR_CODES,
        code: ERROR_CODES[name],
    })

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllMocks()
    Platform.OS = 'android'
})
afterEach(() => stopWatch())

it.each([
    ['granted', true],
    ['denied', false],
])(
    'with precise location %s, sets enableHighAccuracy to %s',
    async (status, enableHighAccuracy) => {
        check.mockResolvedValueOnce(status)

        await startWatch()

        expect(nativeModule.startObserving).toHaveBeenCalledWith(
            expect.objectContaining({ enableHighAccuracy }),
        )
    },
)

it('asks the fused provider for a recent cached fix, without a permission prompt', async () => {
    await startWatch()

    expect(nativeModule.setConfiguration.mock.lastCall[0]).toMatchObject({
        locationProvider: 'playServices',
        skipPermissionRequests: true,
    })
    expect(nativeModule.startObserving.mock.lastCall[0].maximumAge).toBe(60_000)
})

it.each(['TIMEOUT', 'POSITION_UNAVAILABLE'])(
    'keeps the only fix of a stationary phone after %s',
    async name => {
        await startWatch()
        emitFix()

        emitError(name)
        await jest.advanceTimersByTimeAsync(10 * FIRST_FIX_TIMEOUT_MS)

        expect(onPosition.mock.calls).toEqual([[{ lat: 1, lon: 2 }]])
        expect(onUnavailable).not.toHaveBeenCalled()
    },
)

it('reports a revoked permission at once', async () => {
    await startWatch()
    emitFix()

    emitError('PERMISSION_DENIED')

    expect(onUnavailable).toHaveBeenCalledTimes(1)
})

it('reports a missing first fix and still delivers a late one', async () => {
    await startWatch()

    await jest.advanceTimersByTimeAsync(FIRST_FIX_TIMEOUT_MS)
    emitFix()

    expect(onUnavailable).toHaveBeenCalledTimes(1)
    expect(onPosition).toHaveBeenCalledTimes(1)
    expect(nativeModule.startObserving).toHaveBeenCalledTimes(1)
})

it('restarts a watch that failed while location was switched off', async () => {
    await startWatch()
    emitError('POSITION_UNAVAILABLE')

    await jest.advanceTimersByTimeAsync(FIRST_FIX_TIMEOUT_MS)
    emitFix()

    expect(nativeModule.startObserving).toHaveBeenCalledTimes(2)
    expect(onPosition).toHaveBeenCalledTimes(1)
})

it('stops the native watch on unsubscribe', async () => {
    await startWatch()

    stopWatch()

    expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1)
})

it('starts nothing after an unsubscribe during the permission check', async () => {
    startWatch()

    stopWatch()
    await jest.advanceTimersByTimeAsync(FIRST_FIX_TIMEOUT_MS)

    expect(nativeModule.startObserving).not.toHaveBeenCalled()
    expect(onUnavailable).not.toHaveBeenCalled()
})
