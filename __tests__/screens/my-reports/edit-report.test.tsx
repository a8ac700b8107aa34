import { PLACES, pickSpecies, sendReport } from '../../support/report-form'
import { advanceClock, press, typeText } from '../../support/render-app'
import {
    formatMinutesAhead,
    raidFactory,
    spawnFactory,
} from '../../../test-data/factories'
import { launchMyReports } from '../../support/my-reports'
import { screen } from '@testing-library/react-native'

const STATS = { ivAtk: 15, ivDef: 15, ivSta: 15, level: 20, cp: 907 }

const launchEditor = async report => {
    const app = await launchMyReports(report)
    await press('button', /^Edit /)
    return app
}

describe('Edit report', () => {
    it('returns to a list that shows the change', async () => {
        await launchEditor(spawnFactory.build())
        await pickSpecies('Gible', /Azumarill/)

        await press('button', 'Save changes')

        expect(
            screen.getByRole('button', { name: 'Edit Gible' }),
        ).toBeOnTheScreen()
    })

    it('keeps the despawn time when another field changes', async () => {
        const spawn = spawnFactory.build({ isDespawnEstimated: true })
        const { client } = await launchEditor(spawn)
        await advanceClock(120_000)

        await typeText('Level', '12')

        expect(await sendReport(client, 'Save changes')).toMatchObject({
            level: 12,
            despawnAt: '2027-03-10T12:10:00Z',
            isDespawnEstimated: true,
        })
    })

    it('derives the CP again after a change of level', async () => {
        const { client } = await launchEditor(spawnFactory.build(STATS))

        await typeText('Level', '40')

        expect((await sendReport(client, 'Save changes')).cp).toBe(1588)
    })

    it('removes the stats that the player cleared', async () => {
        const { client } = await launchEditor(spawnFactory.build(STATS))

        for (const label of ['Attack IV', 'Defense IV', 'Stamina IV', 'Level'])
            await typeText(label, '')
        const report = await sendReport(client, 'Save changes')

        expect(
            Object.keys(STATS).filter(name => report[name] !== undefined),
        ).toEqual([])
    })

    it("removes a raid's boss and keeps its gym", async () => {
        const { client } = await launchEditor(
            raidFactory.build({
                placeId: PLACES.gym.id,
                bossSpeciesId: 6,
                bossForm: 'Mega-X',
            }),
        )

        await press('button', 'Remove Mega Charizard X')
        const report = await sendReport(client, 'Save changes')

        expect(report.bossSpeciesId).toBeUndefined()
        expect(report.placeId).toBe(PLACES.gym.id)
    })

    it('omits a time chip beyond the limit of the first report', async () => {
        await launchEditor(raidFactory.build({ placeId: PLACES.gym.id }))

        expect(screen.getByRole('radio', { name: '45 min' })).toBeOnTheScreen()
        expect(screen.queryByRole('radio', { name: '1 h' })).toBeNull()
    })

    it('asks before discarding a change', async () => {
        await launchEditor(spawnFactory.build())
        await typeText('Level', '12')

        await press('button', 'Back')
        await press('button', 'Keep editing')

        expect(screen.getByLabelText('Level')).toHaveDisplayValue('12')
    })

    it('disables saving after 10 minutes, with the reason', async () => {
        await launchEditor(
            spawnFactory.build({ despawnAt: formatMinutesAhead(30) }),
        )

        await advanceClock(601_000)

        expect(
            screen.getByRole('button', { name: 'Save changes' }),
        ).toBeDisabled()
        expect(
            screen.getByText(/time to edit this report is up/),
        ).toBeOnTheScreen()
    })
})
