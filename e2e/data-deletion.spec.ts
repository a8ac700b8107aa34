import { expect, test } from './support/fixtures'
import { openSettings, readStorage } from './support/settings'
import { ApiDevice } from './support/api-device'

const reportAzumarill = async phone => {
    await phone.openTab('Report')
    await phone.press('Choose species')
    await phone.pickSpecies('Azumarill')
    await phone.press('Send report')
    await expect(phone.getMarker('Azumarill')).toBeVisible()
}

const confirmDeletion = async phone => {
    await phone.press('Delete all my data')
    await phone.press('Delete')
}

test('deleting all data removes the reports from a second device and returns to onboarding', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await reportAzumarill(phone)
    const secondPhone = await launchPhone()
    await secondPhone.press('Scan now')
    await expect(secondPhone.getMarker('Azumarill')).toBeVisible()

    await openSettings(phone)
    await confirmDeletion(phone)

    await expect(phone.getButton('Use location')).toBeVisible()
    await secondPhone.advanceClock(31)
    await secondPhone.press('Scan now')
    await expect(secondPhone.getMarker('Azumarill')).toHaveCount(0)
})

test('only a new device id survives the deletion, and the app works with it', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await reportAzumarill(phone)
    const { deviceId } = await readStorage(phone)
    await openSettings(phone)

    await confirmDeletion(phone)

    await expect(phone.getButton('Use location')).toBeVisible()
    const entries = await readStorage(phone)
    expect(Object.keys(entries)).toEqual(['deviceId'])
    expect(entries.deviceId).not.toBe(deviceId)
    await phone.press('Use location')
    await reportAzumarill(phone)
    const { data } = await new ApiDevice(entries.deviceId).client.get(
        '/me/reports',
    )
    expect(data.reports).toHaveLength(1)
})

test('a server error deletes nothing and says so', async ({ launchPhone }) => {
    const phone = await launchPhone()
    await reportAzumarill(phone)
    const { deviceId } = await readStorage(phone)
    await openSettings(phone)
    await expect(phone.getButton('Share device code')).toBeVisible()
    await phone.update({ nextRequestFailure: 'serverError' })

    await confirmDeletion(phone)

    await expect(phone.getText('Nothing was deleted.')).toBeVisible()
    const { data } = await new ApiDevice(deviceId).client.get('/me/reports')
    expect(data.reports).toHaveLength(1)
    await phone.relaunch()
    await expect(phone.getMarker('Azumarill')).toBeVisible()
})
