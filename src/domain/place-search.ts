import type { Coordinate, Place } from '../types/models'
import { calculateDistanceM } from './geometry'
import { normalizeText } from './normalize-text'

/** Lower case without accents, punctuation or spaces, in any script. */
const normalizeName = (text: string): string =>
    normalizeText(text).replace(/[\p{P}\s]/gu, '')

/** Matches every word of query in any order, and keeps the order of places. */
export const searchPlaces = (places: Place[], query: string): Place[] => {
    const words = query.split(/\s+/).map(normalizeName).filter(Boolean)
    if (words.length === 0) return places
    return places.filter(place => {
        const name = normalizeName(place.name)
        return words.every(word => name.includes(word))
    })
}

export const sortPlacesByDistance = (
    places: Place[],
    origin: Coordinate,
): Place[] =>
    places
        .map(place => ({ place, distanceM: calculateDistanceM(origin, place) }))
        .sort((first, second) => first.distanceM - second.distanceM)
        .map(({ place }) => place)
