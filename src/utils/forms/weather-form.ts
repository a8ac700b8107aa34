import type {
    Coordinate,
    ReportDraft,
    WeatherCondition,
} from '../../types/models'
import { PIN_ERROR, type ReportParser } from './report-fields'

export interface WeatherFormValues {
    coordinate: Coordinate | null
    condition: WeatherCondition | null
}

export const parseWeatherForm: ReportParser<
    WeatherFormValues,
    ReportDraft<'weather'>
> = ({ coordinate, condition }) =>
    coordinate && condition
        ? {
              output: {
                  type: 'weather',
                  lat: coordinate.lat,
                  lon: coordinate.lon,
                  condition,
              },
          }
        : {
              errors: {
                  coordinate: coordinate ? undefined : PIN_ERROR,
                  condition: condition
                      ? undefined
                      : 'Choose the weather that the game shows.',
              },
          }
