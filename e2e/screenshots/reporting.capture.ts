import { test } from './fixtures'

/** Captures the loading, error and offline states of a screen that loads server data when it opens. */
const captureQueryStates = async (phone, menuItem, name) => {
    await phone.press('Menu')
    const menuButton = phone.getButton(menuItem)
    await menuButton.waitFor()
    await phone.page.waitForLoadState('networkidle')
    await phone.update({ isOnline: false })
    await menuButton.click()
    await phone.capture(`${name}-offline`)
    await phone.holdRequestsDuring(async () => {
        await phone.update({ isOnline: true })
        await phone.capture(`${name}-loading`)
    }, 'abort')
    await phone.getButton('Retry').waitFor()
    await phone.capture(`${name}-error`)
    await phone.press('Retry')
}

test('the report forms', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.openTab('Report')
    await phone.press('Send report')
    await phone.capture('report-invalid')
    await phone.press('Choose species')
    await phone.capture('species-picker')
    await phone.pickSpecies('Gible')
    for (const label of ['Attack IV', 'Defense IV', 'Stamina IV'])
        await phone.fill(label, '15')
    await phone.fill('Level', '20')
    await phone.choose('10 min')
    await phone.capture('report-spawn')
    await phone.update({ nextRequestFailure: 'timeout' })
    await phone.press('Send report')
    await phone.capture('report-error')
    await phone.update({ isOnline: false })
    await phone.capture('report-offline')
    await phone.update({ isOnline: true })
    for (const type of [
        'Raid',
        'Quest',
        'Invasion',
        'Gym',
        'Lure',
        'Weather',
        'Place',
    ]) {
        await phone.relaunch()
        await phone.openTab('Report')
        await phone.choose(type)
        await phone.capture(`report-${type.toLowerCase()}`)
    }
    await phone.relaunch()
    await phone.openTab('Report')
    await phone.choose('Quest')
    await phone.page.getByRole('button', { name: 'Community Day Tent' }).click()
    await phone.capture('place-picker')
})

test('my reports', async ({ launchCapturingPhone, origin }) => {
    const phone = await launchCapturingPhone({
        phoneState: { position: { ...origin, lat: origin.lat - 0.009 } },
    })
    await captureQueryStates(phone, 'My reports', 'my-reports')
    await phone.getText('No reports yet').waitFor()
    await phone.capture('my-reports-empty')
    await phone.press('Add a report')
    await phone.press('Choose species')
    await phone.pickSpecies('Azumarill')
    await phone.press('Send report')
    await phone.getMarker('Azumarill').waitFor()
    await phone.capture('map-reported')
    await phone.openFromMenu('My reports')
    await phone.getButton(/^Edit/).waitFor()
    await phone.capture('my-reports')
    await phone.press(/^Edit/)
    await phone.capture('edit-report')
})

test('moderation', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone({ device: 'moderator' })
    await captureQueryStates(phone, 'Moderation queue', 'queue')
    await phone.getButton('Block reporter').first().waitFor()
    await phone.capture('queue')
    await phone.page.getByRole('radio').last().click()
    await phone.capture('queue-empty')
    await phone.press('Back')
    await captureQueryStates(phone, 'Place editor', 'place-editor')
    await phone.capture('place-editor')
    await phone.choose('List')
    await phone.capture('place-editor-list')
    await phone.page.getByRole('button', { name: 'Fern Fountain' }).click()
    await phone.capture('place-form')
    await phone.press('Remove')
    await phone.capture('place-removal')
})

test('settings', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone({
        phoneState: { allowsPush: false },
    })
    await phone.openFromMenu('Settings')
    await phone.capture('settings')
    await phone.press(/What Tallgrass stores/)
    await phone.capture('privacy')
    await phone.press('Back')
    await phone.press('Delete all my data')
    await phone.capture('delete-data')
    await phone.press('Cancel')
    await phone.update({ isOnline: false })
    await phone.capture('settings-offline')
    await phone.update({ isOnline: true })
    await phone.press(/^Alerts/)
    await phone.capture('alerts-no-area')
    await phone.relaunch()
    await phone.openTab('Areas')
    await phone.press('New area')
    await phone.press('Save area')
    await phone.fill('Name', 'Lunch loop')
    await phone.press('Save')
    await phone.openTab('Map')
    await phone.openFromMenu('Settings')
    await phone.press(/^Alerts/)
    await phone.page.getByRole('switch', { name: 'Alert me' }).click()
    await phone.capture('alerts-refused')
    await phone.update({ allowsPush: true })
    await phone.relaunch()
    await phone.openFromMenu('Settings')
    await phone.press(/^Alerts/)
    await phone.press('Watch a species')
    await phone.pickSpecies('Dratini')
    await phone.capture('alerts')
})
