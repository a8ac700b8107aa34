import { expect, test } from './support/fixtures'

test('the scan button is disabled and counts down until the cooldown ends', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await phone.openTab('Radar')

    await phone.press('Scan now')

    await expect(phone.getButton(/^Scan in \d+s$/)).toBeDisabled()
    await phone.advanceClock(30)
    await expect(phone.getButton('Scan now')).toBeEnabled()
})
