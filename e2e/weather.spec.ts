import {
    ApiDevice,
    formatServerTime,
    getSecondsUntilNextHour,
} from './support/api-device'
import { expect, test } from './support/fixtures'
import { getCellCenter, getCellToken } from '../src/domain/s2-cells'

const MUDKIP_ID = 258
const CHARMANDER_ID = 4

test('reported rain boosts the water spawn of its cell and not the fire spawn', async ({
    launchPhone,
    origin,
}) => {
    const position = getCellCenter(getCellToken(origin, 10))
    const phone = await launchPhone({ phoneState: { position } })
    await phone.advanceClock(await getSecondsUntilNextHour())
    for (const [speciesId, latOffset] of [
        [MUDKIP_ID, 0.001],
        [CHARMANDER_ID, -0.001],
    ])
        await new ApiDevice().addReport({
            type: 'spawn',
            speciesId,
            lat: position.lat + latOffset,
            lon: position.lon,
            despawnAt: await formatServerTime(30),
        })
    await phone.press('Scan now')
    await expect(phone.getMarker('Mudkip')).toBeVisible()
    await expect(phone.getMarker('weather boosted')).toHaveCount(0)

    await phone.openTab('Report')
    await phone.choose('Weather')
    await phone.choose('Rain')
    await phone.press('Send report')

    await expect(phone.getMarker(/^Mudkip.*weather boosted/)).toBeVisible()
    await expect(phone.getMarker('Charmander')).toBeVisible()
    await expect(phone.getMarker('weather boosted')).toHaveCount(1)
})
