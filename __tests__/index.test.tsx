import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native'
import { ORIGIN, spawnFactory } from '../test-data/factories'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import axios, { AxiosError } from 'axios'
import { createTestServer, flushUpdates, press } from './support/render-app'
import { emitMapEvent, layOutMap } from './support/native-map'
import AsyncStorage from '@react-native-async-storage/async-storage'
import React from 'react'

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
)
jest.mock('react-native-device-info', () =>
    require('react-native-device-info/jest/react-native-device-info-mock'),
)
jest.mock('react-native-notify-kit', () =>
    require('react-native-notify-kit/jest-mock'),
)

const createNativeModule = methods => ({
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...methods,
})

let locationStatus

Object.assign(NativeModules, {
    RNBackgroundFetch: createNativeModule({
        configure: jest.fn(),
        stop: jest.fn(),
    }),
    RNCGeolocation: createNativeModule({
        setConfiguration: jest.fn(),
        startObserving: jest.fn(),
        stopObserving: jest.fn(),
    }),
    RNCNetInfo: createNativeModule({
        configure: jest.fn(),
        getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    }),
    RNDatePicker: createNativeModule(),
    RNHapticFeedback: { trigger: jest.fn() },
    RNPermissions: {
        check: async () => locationStatus,
        request: async () => (locationStatus = 'granted'),
    },
})

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
require('../index')
const [[appName, getRootComponent]] = registerComponent.mock.calls

/** adapter stands in for React Native's network stack. */
const openMapFromOnboarding = async adapter => {
    axios.defaults.adapter = adapter
    locationStatus = 'denied'
    await AsyncStorage.clear()
    const Root = getRootComponent()
    render(<Root />)
    await flushUpdates()
    await flushUpdates()

    await press('button', 'Use location')
    act(() =>
        DeviceEventEmitter.emit('geolocationDidChange', {
            coords: { latitude: ORIGIN.lat, longitude: ORIGIN.lon },
        }),
    )
    await flushUpdates()
    layOutMap()
    emitMapEvent('mapReady')
    await flushUpdates()
}

it('registers the name that MainActivity and AppDelegate start', () => {
    expect(appName).toBe('Tallgrass')
})

it('gets from onboarding to the details of a react-native-maps marker', async () => {
    const server = createTestServer()
    const spawn = await server.addReport(
        spawnFactory.build({ level: 20, ivAtk: 15, ivDef: 15, ivSta: 15 }),
    )
    await openMapFromOnboarding(server.adapter)

    await press('button', 'Scan now')
    const marker = screen
        .UNSAFE_getAllByType('RNMapsMarker')
        .find(({ props }) => props.stopPropagation)
    fireEvent.press(marker, { stopPropagation: jest.fn() })
    await flushUpdates()

    expect(marker.props.coordinate).toEqual({
        latitude: spawn.lat,
        longitude: spawn.lon,
    })
    expect(screen.getByLabelText('CP 907')).toBeOnTheScreen()
    expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalled()
})

it('offers Retry and stays online after a timeout that Android reports as a network error', async () => {
    await openMapFromOnboarding(async config => {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    })

    await press('button', 'Scan now')

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled()
    expect(screen.queryByText(/^Offline/)).toBeNull()
})
