import type {
    InvasionKind,
    PlaceKind,
    ReportType,
    WeatherCondition,
} from '../types/models'
import type { CreatureType } from '../types/species'
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons'

export type IconName = MaterialDesignIconsIconName

export const TYPE_ICONS: Record<CreatureType, IconName> = {
    normal: 'paw',
    fire: 'fire',
    water: 'water',
    electric: 'lightning-bolt',
    grass: 'leaf',
    ice: 'snowflake',
    fighting: 'boxing-glove',
    poison: 'skull',
    ground: 'terrain',
    flying: 'feather',
    psychic: 'eye',
    bug: 'bug',
    rock: 'diamond-stone',
    ghost: 'ghost',
    dragon: 'snake',
    dark: 'moon-waning-crescent',
    steel: 'cog',
    fairy: 'star-four-points',
}

export const REPORT_ICONS: Record<ReportType, IconName> = {
    spawn: 'paw',
    raid: 'sword-cross',
    quest: 'binoculars',
    invasion: 'domino-mask',
    lure: 'flower-tulip',
    gym: 'shield',
    weather: 'weather-partly-cloudy',
}

export const INVASION_ICONS: Record<InvasionKind, IconName> = {
    grunt: REPORT_ICONS.invasion,
    leader: 'account-tie',
    boss: 'crown',
}

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
    stop: 'cube-outline',
    gym: 'shield',
    portal: 'rhombus',
    powerSpot: 'lightning-bolt-circle',
}

export const WEATHER_ICONS: Record<WeatherCondition, IconName> = {
    clear: 'white-balance-sunny',
    rain: 'weather-pouring',
    partlyCloudy: 'weather-partly-cloudy',
    cloudy: 'weather-cloudy',
    windy: 'weather-windy',
    snow: 'weather-snowy',
    fog: 'weather-fog',
}
