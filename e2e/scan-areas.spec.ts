import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'
import { applyOffset } from '../src/domain/geometry'

test('a scan of an active 300 m circle returns only the objects inside it', async ({
    launchPhone,
    origin,
}) => {
    const despawnAt = await formatServerTime(30)
    for (const [speciesId, northM] of [
        [184, 280],
        [25, 320],
    ])
        await new ApiDevice().addReport({
            type: 'spawn',
            speciesId,
            despawnAt,
            ...applyOffset(origin, { eastM: 0, northM }),
        })
    const phone = await launchPhone()
    await phone.openTab('Areas')
    await expect(phone.getText('Follows your location')).toBeVisible()
    await phone.press('New area')
    for (let step = 0; step < 4; step++) await phone.press('Smaller radius')
    await phone.press('Save area')
    await phone.fill('Name', 'Lunch loop')
    await phone.page.getByRole('switch', { name: 'Make it active' }).click()
    await phone.press('Save')

    await phone.press('Lunch loop, Circle · 300 m')
    await expect(
        phone.getButton('Lunch loop, Circle · 300 m, active'),
    ).toBeVisible()
    await phone.openTab('Radar')
    await phone.press('Scan now')

    await expect(
        phone.page.getByRole('button', { name: /^Azumarill/ }),
    ).toBeVisible()
    await expect(
        phone.page.getByRole('button', { name: /^Pikachu/ }),
    ).toHaveCount(0)
})
