import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'
import { randomUUID } from 'node:crypto'

/** All specs share the queue, so each test finds its entries by a unique name. */
const createPlaceName = () => `Old Mill ${randomUUID().slice(0, 8)}`

const openMenuItem = async (phone, name) => {
    await phone.press('Menu')
    await phone.press(name)
}

const scanMap = async phone => {
    await phone.press('Scan now')
    await expect(phone.getText(/^Scan in /)).toBeVisible()
}

const flagReport = async (phone, markerName) => {
    await phone.getMarker(markerName).click()
    await phone.press('Report wrong')
    await phone.choose('Never there')
    await phone.press('Send')
    await expect(phone.getText(/^Thanks\./)).toBeVisible()
}

const expectTrust = async (phone, expectedTrust) => {
    await openMenuItem(phone, 'My reports')
    await expect(
        phone.page.getByLabel(`Your trust: ${expectedTrust} of 100`),
    ).toBeVisible()
    await phone.press('Back')
}

const getEntry = (phone, name) =>
    phone.page.getByRole('group', { name, exact: true })

const decideEntry = async (entry, buttonName) => {
    await entry.getByRole('button', { name: buttonName, exact: true }).click()
    await expect(entry).toHaveCount(0)
}

test('flags from three devices hide a report for everyone and cost 10 trust', async ({
    launchPhone,
}) => {
    const reporter = await launchPhone()
    await reporter.openTab('Report')
    await reporter.press('Choose species')
    await reporter.pickSpecies('Azumarill')
    await reporter.press('Send report')
    await expect(reporter.getMarker('Azumarill')).toBeVisible()

    for (const expectedTrust of [50, 50, 40]) {
        const flagger = await launchPhone()
        await scanMap(flagger)
        await flagReport(flagger, 'Azumarill')
        await flagger.page.close()
        await expectTrust(reporter, expectedTrust)
    }

    for (const phone of [reporter, await launchPhone()]) {
        await scanMap(phone)
        await expect(phone.getText(/^Nothing reported here yet/)).toBeVisible()
        await expect(phone.getMarker('Azumarill')).toHaveCount(0)
    }
})

test('a moderator confirms a player’s gym, then hides and restores its raid', async ({
    launchPhone,
}) => {
    const gymName = createPlaceName()
    const player = await launchPhone()
    await player.openTab('Report')
    await player.choose('Raid')
    await player.choose('Tier 5')
    await player.choose('30 min')
    await player.press('Choose a gym')
    await player.press('Add a missing place')
    await player.fill('Name', gymName)
    await player.press('Add place')
    await player.press('Send report')
    await expect(player.getMarker('Tier 5 egg')).toBeVisible()
    await expectTrust(player, 50)

    const flagger = await launchPhone()
    await scanMap(flagger)
    await flagReport(flagger, 'Tier 5 egg')
    await flagger.page.close()

    const moderator = await launchPhone({ device: 'moderator' })
    const raidEntry = getEntry(moderator, `Tier 5 egg · ${gymName}`)
    await openMenuItem(moderator, 'Moderation queue')
    await decideEntry(
        getEntry(moderator, `Suggested place ${gymName}`),
        'Confirm',
    )
    await expectTrust(player, 50)

    await expect(raidEntry).toContainText('Never there')
    await decideEntry(raidEntry, 'Hide')
    await expectTrust(player, 40)
    await scanMap(player)
    await expect(player.getMarker(`${gymName}, Gym`)).toBeVisible()
    await expect(player.getMarker('Tier 5 egg')).toHaveCount(0)

    await moderator.choose('Hidden')
    await expect(raidEntry).toContainText('Reporter trust 40')
    await decideEntry(raidEntry, 'Restore')
    await expectTrust(player, 50)

    await player.advanceClock(31)
    await player.press('Scan now')
    await player.getMarker('Tier 5 egg').click()
    await expect(player.getText(/^Reporter trust 50/)).toBeVisible()
    await expect(player.getText('Unconfirmed')).toHaveCount(0)
})

test('a moderator renames a gym, then removes it with its raid', async ({
    launchPhone,
    moderator,
    origin,
}) => {
    const gym = await moderator.addPlace({
        ...origin,
        kind: 'gym',
        name: createPlaceName(),
    })
    await new ApiDevice().addReport({
        type: 'raid',
        placeId: gym.id,
        tier: '5',
        startAt: await formatServerTime(30),
    })
    const phone = await launchPhone({ device: 'moderator' })
    const openForm = name =>
        phone.page.getByRole('button', { name: `${name} · Gym` }).click()
    await openMenuItem(phone, 'Place editor')
    await phone.getMarker(gym.name).click()
    await openForm(gym.name)

    await phone.fill('Name', '  Old Windmill ')
    await phone.press('Save')
    await openForm('Old Windmill')
    await phone.press('Remove')
    await expect(phone.page.getByRole('dialog')).toContainText('Tier 5 egg')
    await phone.press('Remove place')

    await expect(phone.getText(/^No places here yet/)).toBeVisible()
    await expect(
        moderator.client.get(`/places/${gym.id}`),
    ).rejects.toMatchObject({ status: 404 })
})
