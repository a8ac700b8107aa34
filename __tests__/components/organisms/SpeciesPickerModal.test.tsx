import { fireEvent, screen } from '@testing-library/react-native'
import {
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../support/render-app'

const SEARCH_LABEL = 'Name or dex number'

const openPicker = async () => {
    await launchApp()
    await press('tab', /^Filters/)
    await press('button', 'Add species')
}

const submitSearch = async query => {
    await typeText(SEARCH_LABEL, query)
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing')
    await flushUpdates()
}

describe('the species picker', () => {
    it('picks the first match with the search key', async () => {
        await openPicker()

        await submitSearch('mew')

        expect(
            screen.getByRole('button', { name: 'Remove Mew' }),
        ).toBeOnTheScreen()
    })

    it('stays open when an empty search is submitted', async () => {
        await openPicker()

        await submitSearch('')

        expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen()
    })

    it('offers the last pick without a search', async () => {
        await openPicker()
        await submitSearch('gible')

        await press('button', 'Add species')

        expect(screen.getByLabelText('Gible')).toHaveTextContent(/Recent/)
    })

    it('omits Mega forms by default', async () => {
        await openPicker()

        await typeText(SEARCH_LABEL, 'mega charizard')

        expect(screen.getByText('No species matches')).toBeOnTheScreen()
    })
})
