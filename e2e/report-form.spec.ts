import { expect, test } from './support/fixtures'

test('an invalid submit scrolls to the first error', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await phone.page.setViewportSize({ width: 320, height: 568 })
    await phone.openTab('Report')
    await phone.fill('Level', '99')

    await phone.press('Send report')
    await expect(phone.getText('Choose the species you saw.')).toBeInViewport()

    await phone.press('Choose species')
    await phone.pickSpecies('Gible')
    await phone.press('Send report')
    await expect(phone.getText('Use a level from 1 to 50')).toBeInViewport()
})

test('an edit that clears the level and a deletion reach the server', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await phone.openTab('Report')
    await phone.press('Choose species')
    await phone.pickSpecies('Gible')
    await phone.fill('Level', '12')
    await phone.press('Send report')
    await expect(phone.getMarker('Gible')).toBeVisible()
    await phone.openTab('Report')
    await phone.press('My reports')

    await phone.press('Edit Gible')
    await phone.fill('Level', '')
    await phone.press('Save changes')
    await expect(phone.getText('Stats unknown')).toBeVisible()

    await phone.press('Delete Gible')
    await phone.press('Delete')
    await expect(phone.getText('No reports yet')).toBeVisible()
})
