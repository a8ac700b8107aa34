import type {
    LiveReport,
    Spawn,
    Weather,
    WeatherCondition,
} from '../types/models'
import { WEATHER_CELL_LEVEL, getCellToken } from './s2-cells'
import type { CreatureType } from '../types/species'
import { findSpecies } from './species'
import { memoizeByObject } from './memoize'

export const BOOSTED_TYPES: Record<WeatherCondition, CreatureType[]> = {
    clear: ['grass', 'ground', 'fire'],
    rain: ['water', 'electric', 'bug'],
    partlyCloudy: ['normal', 'rock'],
    cloudy: ['fairy', 'fighting', 'poison'],
    windy: ['dragon', 'flying', 'psychic'],
    snow: ['ice', 'steel'],
    fog: ['dark', 'ghost'],
}

interface WeatherBoost {
    isBoosted: boolean
    /** The weather of the spawn's cell. If absent, isBoosted is the reporter's value. */
    condition?: WeatherCondition
}

/** Maps each level-10 cell token to its latest weather report. */
export const indexWeatherByCell = (
    reports: LiveReport[],
): Map<string, Weather> =>
    new Map(
        reports
            .filter(report => report.type === 'weather')
            .sort(
                (first, second) =>
                    Date.parse(first.reportedAt) -
                    Date.parse(second.reportedAt),
            )
            .map(weather => [weather.s2L10, weather]),
    )

const getWeatherCellToken = memoizeByObject((spawn: Spawn) =>
    getCellToken(spawn, WEATHER_CELL_LEVEL),
)

export const getWeatherBoost = (
    spawn: Spawn,
    weatherByCell: Map<string, Weather>,
): WeatherBoost => {
    const species = findSpecies(spawn.speciesId, spawn.form)
    // The size check avoids computing a cell token, which is slow without a JIT.
    const weather =
        weatherByCell.size > 0 && weatherByCell.get(getWeatherCellToken(spawn))
    if (!species || !weather)
        return { isBoosted: spawn.weatherBoosted ?? false }
    const { condition } = weather
    return {
        isBoosted: species.types.some(type =>
            BOOSTED_TYPES[condition].includes(type),
        ),
        condition,
    }
}
