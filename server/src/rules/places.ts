import type { Place, PlaceInput, PlaceKind, PlaceReportInput } from './types.ts'
import { ApiError } from './errors.ts'
import { formatTime } from './time.ts'
import { isMaxTier } from './raids.ts'
import { roundCoordinate } from './geometry.ts'

export const getRequiredPlaceKind = (input: PlaceReportInput): PlaceKind => {
    if (input.type === 'raid') {
        return isMaxTier(input.tier) ? 'powerSpot' : 'gym'
    }
    return input.type === 'gym' ? 'gym' : 'stop'
}

/** Returns the time at which a place and its reports are hidden; Infinity for a permanent place. */
export const getPlaceEnd = (place: Place | undefined): number =>
    place?.eventEnds === undefined ? Infinity : Date.parse(place.eventEnds)

/** Validates the event fields and returns the place as clients see it. */
export const resolvePlace = (
    id: string,
    input: PlaceInput,
    getCellToken: (
        coordinate: { lat: number; lon: number },
        level: number,
    ) => string,
): Place => {
    const { kind, name, eventEnds, eventOnly = eventEnds !== undefined } = input
    if (eventOnly && kind !== 'stop') {
        throw new ApiError(
            'invalid_request',
            `eventOnly requires kind "stop", received "${kind}"`,
        )
    }
    if (eventOnly && eventEnds === undefined) {
        throw new ApiError(
            'invalid_request',
            'eventEnds is required when eventOnly is true',
        )
    }
    const coordinate = roundCoordinate(input)
    return {
        id,
        ...coordinate,
        kind,
        eventOnly,
        s2L15: getCellToken(coordinate, 15),
        name: name.trim(),
        ...(eventOnly &&
            eventEnds && { eventEnds: formatTime(Date.parse(eventEnds)) }),
    }
}

/** Applies a partial edit. A kind other than "stop" drops the stored event fields. */
export const applyPlacePatch = (
    place: Place,
    patch: Partial<PlaceInput>,
): PlaceInput => {
    const { eventOnly, eventEnds, ...permanentFields } = place
    const isStop = (patch.kind ?? place.kind) === 'stop'
    return { ...permanentFields, ...(isStop && { eventEnds }), ...patch }
}
