import { expect, test } from './support/fixtures'

test('a refused location opens the map with the pick-area prompt and no markers', async ({
    launchPhone,
}) => {
    const phone = await launchPhone({ phoneState: { allowsLocation: false } })

    await expect(phone.getText('Pick an area to explore')).toBeVisible()
    await expect(phone.page.locator('.maplibregl-marker')).toHaveCount(0)
})

test('picking a spot enables scanning without a location', async ({
    launchPhone,
}) => {
    const phone = await launchPhone({ isOnboarded: false })
    await phone.press('Pick area on map')

    await phone.press('Use this spot')

    await expect(phone.getButton(/^Scan (now|here)/)).toBeEnabled()
})
