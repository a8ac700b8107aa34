import { PARK_AREA, openSettings } from '../../support/settings-flow'
import { flushUpdates, launchApp, press } from '../../support/render-app'
import { screen } from '@testing-library/react-native'
import { useFeedExpiry } from '../../../src/hooks/use-feed-expiry'

jest.mock('../../../src/hooks/use-feed-expiry')

beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(console, 'error').mockImplementation(() => {})
})

const throwError = () => {
    throw new Error('simulated failure')
}

const launchWithArea = () =>
    launchApp({ storedSlices: { areas: { areas: [PARK_AREA] } } })

describe('a failed storage read at launch', () => {
    it('offers a retry that opens the stored data', async () => {
        const { storageEntries, relaunch } = await launchWithArea()
        const read = jest
            .spyOn(storageEntries, 'get')
            .mockImplementation(throwError)
        await relaunch()
        read.mockRestore()

        await press('button', 'Try again')

        expect(screen.getByText(/The park/)).toBeOnTheScreen()
    })

    it('is resolved by clearing the cache if the cached objects are unreadable', async () => {
        const { storageEntries, relaunch } = await launchWithArea()
        storageEntries.set('persist:feed', 'oversized')
        const readEntry = storageEntries.get.bind(storageEntries)
        storageEntries.get = key =>
            readEntry(key) === 'oversized' ? throwError() : readEntry(key)
        storageEntries.set = () => {}
        await relaunch()

        await press('button', 'Clear cache and restart')

        expect(screen.getByText(/The park/)).toBeOnTheScreen()
    })
})

describe('a failed storage write', () => {
    it('is shown, and Retry stores the change', async () => {
        const { storageEntries, relaunch } = await launchApp()
        await openSettings()
        const write = jest
            .spyOn(storageEntries, 'set')
            .mockImplementation(throwError)
        await press('radio', 'Miles')
        await flushUpdates()
        expect(screen.getByText(/Couldn’t save your changes/)).toBeOnTheScreen()
        write.mockRestore()

        await press('button', 'Retry')
        await relaunch()
        await openSettings()

        expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked()
    })
})

describe('an error during rendering', () => {
    it('offers a restart that keeps the stored data', async () => {
        useFeedExpiry.mockImplementation(throwError)
        await launchWithArea()
        expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
        useFeedExpiry.mockReset()

        await press('button', 'Try again')

        expect(screen.getByText(/The park/)).toBeOnTheScreen()
    })
})
