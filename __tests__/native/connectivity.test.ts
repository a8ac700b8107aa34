import { DeviceEventEmitter, NativeModules } from 'react-native'

NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}
const { createConnectivity } = require('../../src/native/connectivity')

const subscribeListener = async () => {
    const listener = jest.fn()
    createConnectivity().subscribe(listener)
    await jest.advanceTimersByTimeAsync(120_000)
    return listener
}

beforeEach(() => {
    jest.useFakeTimers()
    global.fetch = jest.fn(async () => ({ status: 204 }))
})

it('reports a connection without sending a request', async () => {
    const listener = await subscribeListener()

    expect(listener).toHaveBeenLastCalledWith(true)
    expect(global.fetch).not.toHaveBeenCalled()
})

it.each([
    [false, false],
    [null, true],
])('reports isConnected %s as %s', async (isConnected, expected) => {
    const listener = await subscribeListener()
    listener.mockClear()

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        type: 'unknown',
        isConnected,
    })

    expect(listener).toHaveBeenLastCalledWith(expected)
})
