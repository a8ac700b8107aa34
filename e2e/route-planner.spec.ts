import { ApiDevice, formatServerTime } from './support/api-device'
import { expect, test } from './support/fixtures'
import { applyOffset } from '../src/domain/geometry'

const getLegRows = phone => phone.page.getByRole('group', { name: /^\d+\. / })

const openPlanner = async phone => {
    await phone.press('Scan now')
    await expect(
        phone.page.getByRole('button', { name: /^Scan in/ }),
    ).toBeVisible()
    await phone.press('Route planner')
}

test('a route of 4 stops is drawn in order, saved, and listed after a relaunch', async ({
    launchPhone,
    origin,
    moderator,
}) => {
    const stops = [
        ['Clock Tower', -150, 200],
        ['Fern Fountain', 0, 100],
        ['Old Mill', -150, -100],
        ['Rose Arch', 0, 200],
    ]
    for (const [name, eastM, northM] of stops)
        await moderator.addPlace({
            kind: 'stop',
            name,
            ...applyOffset(origin, { eastM, northM }),
        })
    const phone = await launchPhone()
    await openPlanner(phone)

    for (const [name] of stops)
        await phone.getMarker(new RegExp(`^${name}`)).click()

    await expect(getLegRows(phone)).toHaveText([
        /Fern Fountain/,
        /Rose Arch/,
        /Clock Tower/,
        /Old Mill/,
    ])
    await expect(phone.getMarker('Stop 4, Old Mill')).toBeVisible()
    await expect(phone.page.locator('.map-path path:visible')).toHaveAttribute(
        'd',
        /^M[^L]+(L[^L]+){4}$/,
    )
    await expect(phone.getText('650 m · 10 min')).toBeVisible()

    await phone.press('Save route')
    await phone.fill('Name', 'Lunch loop')
    await phone.press('Save')
    await expect(phone.getButton('Saved')).toBeVisible()
    await phone.relaunch()
    await phone.press('Route planner')
    await phone.press('Saved routes')

    await expect(
        phone.page.getByRole('button', { name: /^Lunch loop/ }),
    ).toContainText('4 stops · 650 m · 10 min')
})

test('"Beat the timers" reaches a spawn that "Nearest first" misses', async ({
    launchPhone,
    origin,
}) => {
    const phone = await launchPhone()
    for (const [speciesId, northM, minutes] of [
        [184, 300, 50],
        [25, -450, 14],
    ])
        await new ApiDevice().addReport({
            type: 'spawn',
            speciesId,
            despawnAt: await formatServerTime(minutes),
            ...applyOffset(origin, { eastM: 0, northM }),
        })
    await openPlanner(phone)
    await phone.press('Fill with nearest')
    await expect(getLegRows(phone)).toHaveText([
        /Azumarill.*spare/,
        /Pikachu.*late/,
    ])

    await phone.choose('Beat the timers')

    await expect(getLegRows(phone)).toHaveText([
        /Pikachu.*spare/,
        /Azumarill.*spare/,
    ])
    await expect(phone.getText('All 2 in time')).toBeVisible()
})
