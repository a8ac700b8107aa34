import { ORIGIN, START_TIME } from '../../test-data/factories'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../../App'
import { DEVICE_ID_KEY } from '../../src/services/local/device-id'
import React from 'react'
import { SimulatedPhone } from '../../dev/stand-ins/simulated-phone'
import StepperDatePicker from '../../dev/stand-ins/StepperDatePicker'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'
import { createApiClient } from '../../src/services/network/client'
import { createMemoryApi } from '../../dev/memory-api/memory-api'
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage'
import { v4 as createUuid } from 'uuid'
import { plainMap } from '../../dev/stand-ins/plain-map'
import { serializeSlice } from '../../test-data/stored-slices'

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))

/** Runs pending promises and the timers that are due within durationMs. */
export const flushUpdates = (durationMs = 50) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Moves the clock of the phone and the server, then runs one tick. */
export const advanceClock = async durationMs => {
    jest.setSystemTime(Date.now() + durationMs - 1000)
    await flushUpdates(1000)
}

export const press = async (role, name) => {
    fireEvent.press(screen.getByRole(role, { name }))
    await flushUpdates()
}

export const typeText = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await flushUpdates()
}

/** An in-memory API. createClient returns the HTTP client of another device. */
export const createTestServer = () => {
    const { store, adapter } = createMemoryApi(() => Date.now())
    const createClient = (deviceId = createUuid()) =>
        createApiClient({ baseUrl: '', adapter, deviceId })
    return {
        store,
        adapter,
        createClient,
        addReport: async input =>
            (await createClient().post('/reports', input)).data,
        addPlace: async input =>
            (
                await createClient(TEST_DEVICE_IDS.moderator).post(
                    '/places',
                    input,
                )
            ).data,
    }
}

/**
 * Launches the app on a simulated phone at ORIGIN. storedSlices presets stored state by slice name.
 * Unless isOnboarded is false, the app opens on the Map with the location permission answered.
 */
export const launchApp = async ({
    server = createTestServer(),
    phoneState = {},
    storedSlices = {},
    deviceId = createUuid(),
    isOnboarded = true,
} = {}) => {
    const phone = new SimulatedPhone({
        position: ORIGIN,
        hasAskedForLocation: isOnboarded,
        ...phoneState,
    })
    const storageEntries = new Map([[DEVICE_ID_KEY, deviceId]])
    for (const [name, state] of Object.entries({
        ...storedSlices,
        settings: { isOnboarded, ...storedSlices.settings },
    })) {
        storageEntries.set(`persist:${name}`, serializeSlice(state))
    }
    const dependencies = {
        ...phone.createDependencies(),
        map: plainMap,
        DatePicker: StepperDatePicker,
        storage: createMemoryStorage(storageEntries),
        api: { baseUrl: '', adapter: phone.wrapTransport(server.adapter) },
    }
    const renderApp = async () => {
        render(<App dependencies={dependencies} />)
        await flushUpdates()
        await flushUpdates()
    }
    await renderApp()

    return {
        server,
        phone,
        storageEntries,
        /** The HTTP client of this device, for preparing its server data. */
        client: server.createClient(deviceId),
        updatePhone: async changes => {
            act(() => phone.update(changes))
            await flushUpdates()
        },
        relaunch: async () => {
            await flushUpdates(1000)
            screen.unmount()
            await renderApp()
        },
    }
}
