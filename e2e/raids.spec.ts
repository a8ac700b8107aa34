import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'

const addGym = (moderator, origin) =>
    moderator.addPlace({ kind: 'gym', name: 'Old Tower', ...origin })

test('a tier-5 egg hatches at its start and ends 45 minutes later', async ({
    launchPhone,
    moderator,
    origin,
}) => {
    await addGym(moderator, origin)
    const phone = await launchPhone()
    await phone.openTab('Report')
    await phone.choose('Raid')
    await expect(phone.getText('Old Tower')).toBeVisible()
    await phone.choose('Tier 5')
    await phone.choose('5 min')
    await phone.press('Send report')
    await expect(phone.getMarker('Tier 5 egg')).toBeVisible()

    await phone.advanceClock(5 * 60)
    await expect(phone.getMarker('Tier 5 raid')).toBeVisible()

    await phone.advanceClock(43 * 60)
    await expect(phone.getMarker('Tier 5 raid')).toBeVisible()

    await phone.advanceClock(2 * 60)
    await expect(phone.getMarker('Tier 5')).toHaveCount(0)
})

test("a player adds the boss to another player's hatched egg", async ({
    launchPhone,
    moderator,
    origin,
}) => {
    const gym = await addGym(moderator, origin)
    await new ApiDevice().addReport({
        type: 'raid',
        placeId: gym.id,
        tier: '5',
        startAt: await formatServerTime(-2),
    })
    const phone = await launchPhone()
    await phone.press('Scan now')
    await phone.getMarker('Tier 5 raid').click()

    await phone.press('Add the boss')
    await phone.press('Choose boss')
    await phone.pickSpecies('Kyogre')
    await phone.press('Send report')

    await expect(phone.getMarker('Kyogre')).toHaveCount(1)
    await expect(phone.getMarker('Tier 5 raid')).toHaveCount(0)
})
