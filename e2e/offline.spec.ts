import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'

const BANNER = /^Offline — last update \d\d:\d\d$/

const scanThenGoOffline = async (launchPhone, origin) => {
    await new ApiDevice().addReport({
        type: 'spawn',
        ...origin,
        speciesId: 184,
        despawnAt: await formatServerTime(30),
    })
    const phone = await launchPhone()
    await phone.press('Scan now')
    await expect(phone.getMarker('Azumarill')).toBeVisible()
    await phone.advanceClock(30)
    await phone.update({ isOnline: false })
    return phone
}

test('airplane mode shows the banner and disables Scan and Report', async ({
    launchPhone,
    origin,
}) => {
    const phone = await scanThenGoOffline(launchPhone, origin)

    await expect(phone.getText(BANNER)).toBeVisible()
    await expect(phone.getButton('Scan now')).toBeDisabled()
    await phone.openTab('Report')
    await expect(phone.getButton('Send report')).toBeDisabled()
})

test('cached objects show after an offline relaunch', async ({
    launchPhone,
    origin,
}) => {
    const phone = await scanThenGoOffline(launchPhone, origin)

    await phone.relaunch()

    await expect(phone.getText(BANNER)).toBeVisible()
    await expect(phone.getMarker('Azumarill')).toBeVisible()
})
