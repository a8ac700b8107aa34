import type { Team, WeatherCondition } from '../types/models'
import type { CreatureType } from '../types/species'

export const DARK_COLORS = {
    background: '#1A1A1A',
    surface: '#26272A',
    surfaceRaised: '#303136',
    outline: '#44464D',
    text: '#FFFFFF',
    textMuted: '#B0B3BA',
    accent: '#FFD600',
    onAccent: '#1A1A1A',
    accentContainer: '#4A420F',
    info: '#7AC6FF',
    success: '#5EDB7A',
    error: '#FFB4AB',
    shadow: '#00000066',
}

export type ThemeColors = typeof DARK_COLORS
export type ColorName = keyof ThemeColors

export const LIGHT_COLORS: ThemeColors = {
    background: '#F4F5F7',
    surface: '#FFFFFF',
    surfaceRaised: '#E6E8EC',
    outline: '#CDD0D6',
    text: '#1A1A1A',
    textMuted: '#5A5E66',
    accent: '#005D8F',
    onAccent: '#FFFFFF',
    accentContainer: '#D3E9F7',
    info: '#0A6CB5',
    success: '#22753A',
    error: '#B3261E',
    shadow: '#00000038',
}

/** Markers and avatars look the same in both themes. */
export const MARKER_COLORS = {
    glyph: '#1A1A1A',
    border: '#FFFFFF',
    label: '#1A1A1AE6',
    shadow: '#00000059',
    brand: '#FFD600',
    position: '#2F8CFF',
    lowTrust: '#9A9DA3',
    stop: '#7AC6FF',
    eventStop: '#FFB84D',
    lure: '#FF9ECF',
    invasion: '#C9CBD1',
    portal: '#5FE0C4',
    powerSpot: '#F068D0',
}

export const TEAM_COLORS: Record<Team, string> = {
    none: '#DADCE0',
    blue: '#4D9DF0',
    red: '#FF6B6B',
    yellow: '#FFD84D',
}

export const WEATHER_COLORS: Record<WeatherCondition, string> = {
    clear: '#FFC94D',
    rain: '#5AA7F5',
    partlyCloudy: '#E8D9A0',
    cloudy: '#AEB6C2',
    windy: '#6FD6B8',
    snow: '#BFE9FF',
    fog: '#B7A6D6',
}

export const TYPE_COLORS: Record<CreatureType, string> = {
    normal: '#C8C4B7',
    fire: '#FF8A4C',
    water: '#4D9DF0',
    electric: '#FFD84D',
    grass: '#6BCB5F',
    ice: '#8FE0E6',
    fighting: '#F0705F',
    poison: '#C583E0',
    ground: '#D9A566',
    flying: '#A9BDF5',
    psychic: '#FF7FA6',
    bug: '#B2CC3D',
    rock: '#C2B280',
    ghost: '#9A8FD1',
    dragon: '#9187FF',
    dark: '#A3928A',
    steel: '#7FB0C2',
    fairy: '#F5A9E6',
}

/** color is "#RRGGBB" and opacity is 0 to 1. */
export const applyOpacity = (color: string, opacity: number): string =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0')
