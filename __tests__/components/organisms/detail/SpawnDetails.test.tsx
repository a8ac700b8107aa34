import { launchApp, press } from '../../../support/render-app'
import { buildSpawnInput } from '../../../../test-data/stats'
import { screen } from '@testing-library/react-native'
import { weatherFactory } from '../../../../test-data/factories'

const MUDKIP_FIELDS = { speciesId: 258, ivs: '0/14/14', level: 18 }

const openSpawn = async (name, fields, otherReports = []) => {
    const { server } = await launchApp()
    for (const report of [buildSpawnInput(fields), ...otherReports])
        await server.addReport(report)
    await press('button', 'Scan now')
    await press('button', new RegExp(`^${name}`))
}

describe('the spawn sheet', () => {
    it('shows the battle stats', async () => {
        await openSpawn('Mudkip', MUDKIP_FIELDS)

        expect(
            screen.getByText('In battle: 71.4 attack · 60.6 defense · 85 HP'),
        ).toBeOnTheScreen()
    })

    it('shows the rank of each evolution with the level and CP to power up to', async () => {
        await openSpawn('Mudkip', MUDKIP_FIELDS)

        expect(
            screen.getByLabelText(/^Mudkip, Great League/),
        ).toHaveTextContent(/#1009/)
        expect(
            screen.getByLabelText(/^Swampert, Great League/),
        ).toHaveTextContent('#1L19 · 1498')
    })

    it('marks an evolution that is over the cap', async () => {
        await openSpawn('Mudkip', { ...MUDKIP_FIELDS, level: 20 })

        expect(
            screen.getByLabelText(/^Swampert, Great League/),
        ).toHaveTextContent(/Over the cap/)
    })

    it('shows the range and combinations for CP and level', async () => {
        await openSpawn('Gible', { speciesId: 443, cp: 620, level: 20 })

        expect(screen.getByText('82–91% · No chance of 100%')).toBeOnTheScreen()
        expect(screen.getByText('13/13/15, 12/15/14')).toBeOnTheScreen()
    })

    it('expands a long list to every combination', async () => {
        await openSpawn('Magikarp', { speciesId: 129, cp: 10, level: 1 })
        expect(screen.queryByText('0/0/0')).toBeNull()

        await press('button', 'Show all 4,096')

        expect(screen.getByText('0/0/0')).toBeOnTheScreen()
        expect(screen.getByText(/1 in 4,096 chance of 100%/)).toBeOnTheScreen()
    })

    it.each([
        [{ cp: 400 }, 'At this CP it is level 16–20.5.'],
        [{ level: 20 }, /^At this level its CP is \d+–\d+/],
        [{ cp: 4000, level: 20 }, /^No IVs match/],
    ])('says what follows from %j', async (fields, expected) => {
        await openSpawn('Alolan Vulpix', {
            speciesId: 37,
            form: 'Alola',
            ...fields,
        })

        expect(screen.getByText(expected)).toBeOnTheScreen()
    })

    it('shows the IVs of rank 1 when only the species is known', async () => {
        await openSpawn('Azumarill', {})

        expect(screen.getByText('Stats not reported')).toBeOnTheScreen()
        expect(
            screen.getByLabelText(/^Azumarill, Great League/),
        ).toHaveTextContent(/^0\/15\/15/)
    })

    it('shows no ranks for an unknown species', async () => {
        await openSpawn('#1234', { speciesId: 1234, ivs: '1/2/3', level: 5 })

        expect(
            screen.getByText(/has no stats for this species/),
        ).toBeOnTheScreen()
        expect(screen.queryByText('PvP rank')).toBeNull()
    })

    it("shows the boost from the cell's weather", async () => {
        await openSpawn('Mudkip', MUDKIP_FIELDS, [weatherFactory.build()])

        expect(screen.getByLabelText('Boosted')).toBeOnTheScreen()
    })
})
