import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'

const addStop = (moderator, coordinate, name = 'Fern Fountain') =>
    moderator.addPlace({ kind: 'stop', name, ...coordinate })

const addInvasion = async (stop, kind, gruntType) =>
    new ApiDevice().addReport({
        type: 'invasion',
        placeId: stop.id,
        kind,
        gruntType,
        endAt: await formatServerTime(30),
    })

test('a reported grunt shows its type and countdown, and expires', async ({
    launchPhone,
    moderator,
    origin,
}) => {
    await addStop(moderator, origin)
    const phone = await launchPhone()
    await phone.openTab('Report')
    await phone.choose('Invasion')
    await expect(phone.getText('Fern Fountain')).toBeVisible()
    await phone.press('Choose grunt type')
    await phone.choose('Dragon')
    await phone.press('Send report')

    await phone.getMarker('Grunt · Dragon').click()
    const sheet = phone.page.getByRole('region', { name: 'Details' })
    await expect(sheet.getByText('Dragon', { exact: true })).toBeVisible()
    await expect(sheet.getByRole('timer')).toHaveText(/^(30|2\d)m \d\ds$/)
    await phone.closeSheet()

    await phone.advanceClock(30 * 60)
    await expect(phone.getMarker('Grunt')).toHaveCount(0)
    await expect(phone.getMarker('Fern Fountain')).toBeVisible()
})

test('the Radar lists invasions, and the filter narrows them to leaders', async ({
    launchPhone,
    moderator,
    origin,
}) => {
    await addInvasion(await addStop(moderator, origin), 'grunt', 'fire')
    await addInvasion(
        await addStop(
            moderator,
            { ...origin, lat: origin.lat + 0.002 },
            'Corner Mural',
        ),
        'leader',
        'Sierra',
    )
    const phone = await launchPhone()
    await phone.openTab('Radar')
    await phone.press('Scan now')
    await expect(
        phone.page.getByRole('heading', { name: 'Invasions' }),
    ).toBeVisible()
    await expect(
        phone.page.getByRole('button', { name: 'Grunt · Fire' }),
    ).toBeVisible()

    await phone.openTab('Filters')
    await phone.page.getByRole('checkbox', { name: 'Leader' }).click()
    await phone.press('Show 1 result')

    await expect(
        phone.page.getByRole('button', { name: 'Leader · Sierra' }),
    ).toBeVisible()
    await expect(
        phone.page.getByRole('button', { name: 'Grunt · Fire' }),
    ).toHaveCount(0)
    await phone.openTab('Map')
    await expect(phone.getMarker('Leader · Sierra')).toBeVisible()
    await expect(phone.getMarker('Grunt')).toHaveCount(0)
})
