import { expect, test } from './support/fixtures'

const reportPerfectAzumarill = async phone => {
    await phone.openTab('Report')
    await phone.press('Choose species')
    await phone.pickSpecies('Azumarill')
    await phone.choose('10 min')
    for (const label of ['Attack IV', 'Defense IV', 'Stamina IV'])
        await phone.fill(label, '15')
    await phone.fill('Level', '20')
    await phone.press('Send report')
    await expect(phone.getMarker('Azumarill')).toBeVisible()
}

test('a reported spawn shows its IV percentage and CP', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await reportPerfectAzumarill(phone)

    await phone.getMarker('Azumarill').click()

    await expect(
        phone.page.getByLabel('IV 100%', { exact: true }),
    ).toBeVisible()
    await expect(phone.page.getByLabel('CP 907', { exact: true })).toBeVisible()
})

test('a second device finds a reported spawn by scanning', async ({
    launchPhone,
}) => {
    await reportPerfectAzumarill(await launchPhone())
    const secondPhone = await launchPhone()

    await secondPhone.press('Scan now')

    await expect(secondPhone.getMarker('Azumarill')).toBeVisible()
})

test('a spawn leaves the map and the radar at its despawn time, without a scan', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await reportPerfectAzumarill(phone)

    await phone.advanceClock(601)

    await expect(phone.getMarker('Azumarill')).toHaveCount(0)
    await phone.openTab('Radar')
    await expect(
        phone.page.getByRole('heading', { name: 'Radar' }),
    ).toBeVisible()
    await expect(phone.getText('Azumarill')).toHaveCount(0)
})
