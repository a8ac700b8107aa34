import { fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates, launchApp, press } from './render-app'
import { TEST_DEVICE_IDS } from '../../server/dev/test-devices'

export const launchModeratorApp = (options = {}) =>
    launchApp({ deviceId: TEST_DEVICE_IDS.moderator, ...options })

export const openMenuItem = async name => {
    await press('button', 'Menu')
    await flushUpdates(500)
    await press('button', name)
    await flushUpdates(500)
}

export const fireMapEvent = async (mapLabel, eventName, payload) => {
    fireEvent(screen.getByTestId(mapLabel), eventName, payload)
    await flushUpdates()
    await flushUpdates()
}

export const queryMarker = name =>
    screen
        .queryAllByTestId('marker')
        .find(marker => marker.props.accessibilityLabel.includes(name))
