import { fireEvent, screen } from '@testing-library/react-native'
import {
    flushUpdates,
    launchApp,
    press,
    typeText,
} from '../../../support/render-app'
import {
    moveFromOrigin,
    placeFactory,
    raidFactory,
} from '../../../../test-data/factories'
import { buildSpawnInput } from '../../../../test-data/stats'

const scanTwoSpawns = async options => {
    const app = await launchApp(options)
    await app.server.addReport(
        buildSpawnInput({ ivs: '0/15/15', level: 10, ...moveFromOrigin(150) }),
    )
    await app.server.addReport(
        buildSpawnInput({
            speciesId: 443,
            ivs: '15/15/15',
            level: 30,
            ...moveFromOrigin(-150),
        }),
    )
    await press('button', 'Scan now')
    return app
}

const openFilters = () => press('tab', /^Filters/)

const moveSlider = async (label, position) => {
    fireEvent(screen.getByLabelText(label), 'valueChange', position)
    await flushUpdates()
}

const queryButton = name => screen.queryByRole('button', { name })

describe('the Filters sheet', () => {
    it('updates the result count as a slider moves', async () => {
        await scanTwoSpawns()
        await openFilters()
        expect(queryButton('Show 2 results')).toBeOnTheScreen()

        await moveSlider('Minimum level', 20)

        expect(queryButton('Show 1 result')).toBeOnTheScreen()
    })

    it('applies a picked species to the Map', async () => {
        await scanTwoSpawns()
        await openFilters()

        await press('button', 'Add species')
        await typeText('Name or dex number', '443')
        await press('button', 'Gible')
        await press('button', 'Show 1 result')

        expect(queryButton(/^Gible/)).toBeOnTheScreen()
        expect(queryButton(/^Azumarill/)).toBeNull()
    })

    it('keeps a species that is picked twice', async () => {
        await launchApp({ storedSlices: { filters: { speciesKeys: ['443'] } } })
        await openFilters()

        await press('button', 'Add species')
        await typeText('Name or dex number', 'gible')
        fireEvent.press(screen.getByLabelText('Gible'))
        await flushUpdates()

        expect(
            screen.getAllByRole('button', { name: 'Remove Gible' }),
        ).toHaveLength(1)
    })

    it('offers ranks from 1 to 4096', async () => {
        await launchApp()
        await openFilters()
        await press('radio', 'Great')

        await moveSlider('Rank up to', 0)
        expect(screen.getByText('#1')).toBeOnTheScreen()
        await moveSlider(
            'Rank up to',
            screen.getByLabelText('Rank up to').props.maximumValue,
        )
        expect(screen.getByText('#4096')).toBeOnTheScreen()
    })

    it('disables "Max battles only" where there is no max battle', async () => {
        await scanTwoSpawns()

        await openFilters()

        expect(
            screen.getByRole('switch', { name: 'Max battles only' }),
        ).toBeDisabled()
        expect(screen.getByText('Not available here')).toBeOnTheScreen()
    })

    it('enables "Max battles only" near a max battle', async () => {
        const { server } = await launchApp()
        const place = await server.addPlace(
            placeFactory.build({ kind: 'powerSpot' }),
        )
        await server.addReport(
            raidFactory.build({ placeId: place.id, tier: 'max' }),
        )
        await press('button', 'Scan now')

        await openFilters()

        expect(
            screen.getByRole('switch', { name: 'Max battles only' }),
        ).toBeEnabled()
    })

    it('lets the player turn "Max battles only" off where there is none', async () => {
        await launchApp({ storedSlices: { filters: { maxOnly: true } } })
        await openFilters()

        await press('switch', 'Max battles only')

        expect(
            screen.getByRole('switch', { name: 'Max battles only' }),
        ).not.toBeChecked()
    })

    it('resets every filter', async () => {
        await launchApp({
            storedSlices: {
                filters: { hiddenKinds: ['spawn'], raidTiers: ['mega'] },
            },
        })
        await openFilters()

        await press('button', 'Reset')

        expect(screen.getByRole('switch', { name: 'Spawns' })).toBeChecked()
        expect(screen.getByRole('checkbox', { name: 'Mega' })).not.toBeChecked()
    })
})

describe('stored filters', () => {
    it('survive a relaunch and show a badge on the tab', async () => {
        const { relaunch } = await launchApp()
        await openFilters()
        await press('checkbox', 'Leader')
        await press('switch', 'Portals')

        await relaunch()

        expect(screen.getByRole('tab', { name: /^Filters/ })).toHaveTextContent(
            /2/,
        )
    })

    it('drop an unknown value and keep the others', async () => {
        await launchApp({
            storedSlices: { filters: { raidTiers: ['7', 'mega'] } },
        })

        await press('tab', 'Radar')

        expect(queryButton('Remove Raids: Mega')).toBeOnTheScreen()
    })
})

describe('hidden objects', () => {
    it('are counted on the Map, where Reset shows them again', async () => {
        await scanTwoSpawns({
            storedSlices: { filters: { hiddenKinds: ['spawn'] } },
        })
        expect(screen.getByText('2 hidden by filters')).toBeOnTheScreen()
        expect(screen.queryByText(/Nothing reported here yet/)).toBeNull()

        await press('button', 'Reset')

        expect(queryButton(/^Gible/)).toBeOnTheScreen()
        expect(screen.queryByText(/hidden by filters/)).toBeNull()
    })

    it("return on the Radar as each filter's chip is removed", async () => {
        await scanTwoSpawns({
            storedSlices: { filters: { minIv: 100, speciesKeys: ['184'] } },
        })
        await press('tab', 'Radar')

        await press('button', 'Remove IV ≥ 100%')

        expect(screen.getByText('1 hidden by filters')).toBeOnTheScreen()
        expect(queryButton('Remove Azumarill')).toBeOnTheScreen()
    })
})
