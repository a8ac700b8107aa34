import {
    ORIGIN,
    formatMinutesAhead,
    toLiveReport,
    weatherFactory,
} from '../../test-data/factories'
import {
    getWeatherBoost,
    indexWeatherByCell,
} from '../../src/domain/weather-boost'
import { buildLiveSpawn } from '../../test-data/stats'
import { getCellToken } from '../../src/domain/s2-cells'

const buildWeather = (condition, fields) =>
    toLiveReport({
        ...weatherFactory.build({ condition }),
        s2L10: getCellToken(ORIGIN, 10),
        ...fields,
    })

const isBoosted = (spawnFields, ...reports) =>
    getWeatherBoost(buildLiveSpawn(spawnFields), indexWeatherByCell(reports))
        .isBoosted

describe('getWeatherBoost', () => {
    it.each([
        ['Alola', 'snow', true],
        ['Alola', 'clear', false],
        [undefined, 'snow', false],
        [undefined, 'clear', true],
    ])(
        'uses the types of the form: Vulpix %s in %s is %s',
        (form, condition, expected) => {
            expect(
                isBoosted({ speciesId: 37, form }, buildWeather(condition)),
            ).toBe(expected)
        },
    )

    it('counts the second type', () => {
        expect(isBoosted({ speciesId: 184 }, buildWeather('cloudy'))).toBe(true)
    })

    it("prefers the cell's weather to the reporter's value", () => {
        expect(isBoosted({ weatherBoosted: true }, buildWeather('fog'))).toBe(
            false,
        )
    })

    it.each([true, false])(
        "falls back to the reporter's %s in a cell without weather",
        weatherBoosted => {
            const distantRain = buildWeather('rain', { s2L10: '100001' })
            expect(isBoosted({ weatherBoosted }, distantRain)).toBe(
                weatherBoosted,
            )
        },
    )

    it("falls back to the reporter's value for an unknown species", () => {
        expect(
            isBoosted(
                { speciesId: 1234, weatherBoosted: true },
                buildWeather('fog'),
            ),
        ).toBe(true)
    })

    it("uses a cell's latest report", () => {
        const earlierFog = buildWeather('fog', {
            reportedAt: formatMinutesAhead(-5),
        })
        expect(isBoosted({}, buildWeather('rain'), earlierFog)).toBe(true)
    })
})
