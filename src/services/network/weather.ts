import type { AxiosInstance } from 'axios'
import type { Weather } from '../../types/models'

/** Resolves to the current weather of those level-10 cells that have a report. */
export const listWeather = async (
    api: AxiosInstance,
    tokens: string[],
): Promise<Weather[]> =>
    (
        await api.get<{ weather: Weather[] }>('/weather', {
            params: { s2L10: tokens.join(',') },
        })
    ).data.weather
