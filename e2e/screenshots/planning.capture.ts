import { test } from './fixtures'

const saveArea = async (phone, name) => {
    await phone.press('Save area')
    await phone.fill('Name', name)
    await phone.capture('area-name')
    await phone.press('Save')
}

test('scan areas', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.openTab('Areas')
    await phone.capture('areas-empty')
    await phone.press('New area')
    await phone.capture('area-circle')
    await saveArea(phone, 'Lunch loop')
    await phone.press('New area')
    await phone.choose('Polygon')
    const map = phone.page.getByRole('region', { name: 'Area map' })
    for (const [x, y] of [
        [60, 90],
        [240, 70],
        [80, 220],
        [250, 200],
    ])
        await map.click({ position: { x, y } })
    await phone.capture('area-polygon-invalid')
    await phone.press('Undo')
    await saveArea(
        phone,
        'The long way round the park, past the lake and the windmills',
    )
    await phone.capture('areas')
    await phone.press('Options for Lunch loop')
    await phone.capture('area-options')
})

test('the route planner', async ({ launchCapturingPhone }) => {
    const phone = await launchCapturingPhone()
    await phone.press('Scan now')
    await phone.getMarker('Gible').waitFor()
    await phone.press('Route planner')
    await phone.capture('route-empty')
    await phone.press('Saved routes')
    await phone.capture('saved-routes-empty')
    await phone.press('Plan a route')
    await phone.press('Fill with nearest')
    await phone.choose('Beat the timers')
    await phone.capture('route')
    await phone.press('Save route')
    await phone.fill('Name', 'Evening walk')
    await phone.press('Save')
    await phone.press('Saved routes')
    await phone.capture('saved-routes')
})
