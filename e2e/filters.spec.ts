import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'
import { applyOffset } from '../src/domain/geometry'
import { buildSpawnInput } from '../test-data/stats'

const reportAzumarill = async (phone, ivs) => {
    await phone.openTab('Report')
    await phone.press('Choose species')
    await phone.pickSpecies('Azumarill')
    for (const [index, label] of [
        'Attack IV',
        'Defense IV',
        'Stamina IV',
    ].entries())
        await phone.fill(label, String(ivs[index]))
    await phone.press('Send report')
    await expect(phone.page.getByRole('tab', { name: 'Map' })).toHaveAttribute(
        'aria-selected',
        'true',
    )
}

test('Great League up to rank 100 shows 0/15/15 and hides 15/0/0', async ({
    launchPhone,
}) => {
    const phone = await launchPhone()
    await reportAzumarill(phone, [0, 15, 15])
    await reportAzumarill(phone, [15, 0, 0])
    await phone.openTab('Filters')
    await expect(phone.getButton('Show 2 results')).toBeVisible()

    await phone.choose('Great')
    await expect(phone.getText('#100')).toBeVisible()
    await phone.press('Show 1 result')

    await expect(phone.getMarker('Azumarill')).toHaveAccessibleName(
        'Azumarill, rank 1',
    )
    await phone.openTab('Radar')
    await expect(phone.getText('0/15/15')).toBeVisible()
    await expect(phone.getText('15/0/0')).toHaveCount(0)
})

test('a dragged rank slider applies after a relaunch, until Reset', async ({
    launchPhone,
    origin,
}) => {
    await new ApiDevice().addReport(
        buildSpawnInput({
            ...applyOffset(origin, { eastM: 100, northM: 0 }),
            speciesId: 258,
            ivs: '0/14/14',
            level: 20,
            despawnAt: await formatServerTime(60),
        }),
    )
    const phone = await launchPhone()
    await phone.press('Scan now')
    await phone.openTab('Filters')
    await phone.choose('Great')
    await expect(phone.getButton('Show 1 result')).toBeVisible()

    const slider = phone.page.getByRole('slider', { name: 'Rank up to' })
    await slider.dragTo(slider, { targetPosition: { x: 2, y: 22 } })
    await phone.press('Show 0 results')
    await phone.relaunch()

    await expect(phone.getText('1 hidden by filters')).toBeVisible()
    await phone.press('Reset')
    await expect(phone.getMarker('Mudkip')).toBeVisible()
})
