import {
    PLACES,
    launchForm,
    pickSpecies,
    sendReport,
} from '../../support/report-form'
import { press, typeText } from '../../support/render-app'
import { screen } from '@testing-library/react-native'

describe('the Report tab', () => {
    it('shows the CP that follows from the level and IVs', async () => {
        await launchForm('Spawn')
        await pickSpecies('Gible')

        for (const name of ['Attack IV', 'Defense IV', 'Stamina IV'])
            await typeText(name, '15')
        await typeText('Level', '20')

        expect(screen.getByText('CP, worked out for you')).toBeOnTheScreen()
        expect(screen.getByPlaceholderText('635')).toBeOnTheScreen()
    })

    it('clears a CP error when the level is corrected', async () => {
        await launchForm('Spawn')
        await pickSpecies('Gible')
        await typeText('Level', '2')
        await typeText('CP', '635')
        await press('button', 'Send report')
        expect(screen.getByRole('alert')).toHaveTextContent(
            /Gible at level 2 has CP/,
        )

        await typeText('Level', '20')

        expect(screen.queryByRole('alert')).toBeNull()
    })

    it('reports a Mega raid at the nearest gym', async () => {
        const { client } = await launchForm('Raid')
        await press('radio', 'Mega')
        await press('radio', 'Hatched')
        await press('radio', '30 min')
        await pickSpecies('Mega Gengar', 'Choose boss')

        expect(await sendReport(client)).toMatchObject({
            placeId: PLACES.gym.id,
            tier: 'mega',
            bossSpeciesId: 94,
            bossForm: 'Mega',
        })
    })

    it('moves a max battle to the nearest power spot', async () => {
        const { client } = await launchForm('Raid')
        await press('radio', '5 min')
        await press('radio', 'G-Max')

        expect(await sendReport(client)).toMatchObject({
            placeId: PLACES.powerSpot.id,
            tier: 'gmax',
        })
    })

    it('sends the exact time from the date picker', async () => {
        const { client } = await launchForm('Raid')
        await press('radio', 'Exact time')
        await press('button', '1 minute later')

        expect((await sendReport(client)).startAt).toBe('2027-03-10T12:06:00Z')
    })

    it('reports a quest', async () => {
        const { client } = await launchForm('Quest')
        await typeText('Task', 'Win a raid')
        await press('button', 'Choose item')
        await press('radio', 'Rare Candy')
        await typeText('Amount (optional)', '3')

        expect(await sendReport(client)).toMatchObject({
            placeId: PLACES.nearStop.id,
            task: 'Win a raid',
            rewardRef: 'Rare Candy',
            rewardAmount: 3,
        })
    })

    it('reports a leader', async () => {
        const { client } = await launchForm('Invasion')
        await press('radio', 'Leader')
        await press('radio', 'Sierra')

        expect(await sendReport(client)).toMatchObject({
            kind: 'leader',
            gruntType: 'Sierra',
        })
    })

    it('reports a gym without the defender that was removed', async () => {
        const { client } = await launchForm('Gym')
        await press('radio', 'Red team')
        await press('radio', '2')
        await pickSpecies('Blissey', 'Add a defender')
        await pickSpecies('Snorlax', 'Add a defender')
        await typeText('Snorlax CP', '3225')
        await press('button', 'Remove Blissey')

        expect(await sendReport(client)).toMatchObject({
            team: 'red',
            openSlots: 2,
            defenders: [{ speciesId: 143, cp: 3225 }],
        })
    })

    it('reports a lure', async () => {
        const { client } = await launchForm('Lure')
        await press('radio', 'Glacial')

        expect(await sendReport(client)).toMatchObject({
            type: 'lure',
            kind: 'glacial',
        })
    })

    it('reports the weather', async () => {
        const { client } = await launchForm('Weather')
        await press('radio', 'Snow')

        expect(await sendReport(client)).toMatchObject({
            type: 'weather',
            condition: 'snow',
        })
    })

    it('adds a place and shows its marker', async () => {
        await launchForm('Place')
        await typeText('Name', 'New Mural')

        await press('button', 'Add place')

        expect(
            screen.getByRole('button', { name: /^New Mural/ }),
        ).toBeOnTheScreen()
    })
})
