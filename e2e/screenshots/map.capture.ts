import { test } from './fixtures'

test('onboarding and a refused location', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone({
        isOnboarded: false,
        phoneState: { allowsLocation: false },
    })
    await phone.getButton('Use location').waitFor()
    await phone.capture('onboarding')
    await phone.press('Use location')
    await phone.capture('map-pick-area')
    await phone.openTab('Radar')
    await phone.capture('radar-no-location')
    await phone.openTab('Report')
    await phone.capture('report-no-location')
})

test('the map and its sheets', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.capture('map-empty')
    await phone.update({ nextRequestFailure: 'serverError' })
    await phone.press('Scan now')
    await phone.capture('map-error')
    await phone.press('Retry')
    await phone.getMarker('Gible').waitFor()
    await phone.capture('map')
    await phone.getMarker('Mudkip').click()
    await phone.capture('detail-spawn')
    await phone.press('Report wrong')
    await phone.capture('detail-flag')
    await phone.press('Cancel')
    await phone.closeSheet()
    await phone.getMarker('Community Day Tent').dispatchEvent('click')
    await phone.capture('detail-idle-place')
    await phone.closeSheet()
    await phone.press(/^Weather: /)
    await phone.capture('detail-weather')
    await phone.closeSheet()
    await phone.press('Menu')
    await phone.capture('menu')
    await phone.press('Legend')
    await phone.capture('legend')
    await phone.closeSheet('Legend')
    await phone.press('Layers')
    for (const name of ['Weather', 'S2 grid'])
        await phone.page.getByRole('switch', { name }).click()
    await phone.capture('layers')
    await phone.closeSheet('Layers')
    await phone.update({ isOnline: false })
    await phone.capture('map-offline')
})

test('the radar and filters', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.openTab('Radar')
    await phone.capture('radar-empty')
    await phone.holdRequestsDuring(async () => {
        await phone.press('Scan now')
        await phone.capture('radar-loading')
    })
    await phone.getText('Spawns').waitFor()
    await phone.capture('radar')
    await phone.openTab('Filters')
    await phone.choose('Great')
    await phone.capture('filters')
    await phone.press(/^Show \d+ result/)
    await phone.capture('radar-filtered')
    await phone.update({ isOnline: false })
    await phone.capture('radar-offline')
    await phone.openTab('Map')
    await phone.capture('map-filtered')
})

test('the detail sheets', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.openTab('Radar')
    await phone.press('Scan now')
    const rows = {
        'spawn-estimated-ivs': 'Dratini',
        'spawn-species-only': 'Alolan Vulpix',
        egg: 'Tier 3 egg',
        raid: 'Rayquaza',
        quest: '3 Rare Candy',
        invasion: 'Grunt',
        'max-battle': 'Tennis Center',
    }
    for (const [name, rowText] of Object.entries(rows)) {
        const row = phone.page
            .getByRole('button', { name: rowText })
            .filter({ hasText: 'walk' })
            .first()
        await phone.scrollToRow(row)
        await row.click()
        await phone.capture(`detail-${name}`)
        await phone.closeSheet()
    }
})
