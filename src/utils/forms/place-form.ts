import type { Coordinate, PlaceInput, PlaceKind } from '../../types/models'
import { type FormParser, hasErrors } from './resolver'
import { PIN_ERROR } from './report-fields'
import { formatApiTime } from '../../domain/time'
import { toSingleLine } from './single-line'

const MAX_NAME_LENGTH = 120

export interface PlaceFormValues {
    coordinate: Coordinate | null
    kind: PlaceKind
    name: string
    /** Epoch milliseconds, or null for a permanent place. Ignored unless kind is "stop". */
    eventEnds: number | null
}

export type PlaceDraft = Omit<PlaceInput, 'id' | 'eventOnly'>

export const getPlaceFormDefaults = (
    coordinate: Coordinate | undefined,
    { kind = 'stop', name = '', eventEnds }: Partial<PlaceDraft> = {},
): PlaceFormValues => ({
    coordinate: coordinate
        ? { lat: coordinate.lat, lon: coordinate.lon }
        : null,
    kind,
    name,
    eventEnds: eventEnds ? Date.parse(eventEnds) : null,
})

const findNameError = (name: string): string | undefined => {
    if (name === '') return 'Enter the name that the game shows.'
    return [...name].length > MAX_NAME_LENGTH
        ? `Use at most ${MAX_NAME_LENGTH} characters.`
        : undefined
}

/** Accepts a past eventEnds, so that a moderator can edit an event stop that has ended. */
export const parsePlaceForm: FormParser<PlaceFormValues, PlaceDraft> = ({
    coordinate,
    kind,
    name: typedName,
    eventEnds,
}) => {
    const name = toSingleLine(typedName).trimEnd()
    const errors = {
        coordinate: coordinate ? undefined : PIN_ERROR,
        name: findNameError(name),
    }
    if (!coordinate || hasErrors(errors)) return { errors }
    return {
        output: {
            kind,
            name,
            lat: coordinate.lat,
            lon: coordinate.lon,
            ...(kind === 'stop' &&
                eventEnds !== null && { eventEnds: formatApiTime(eventEnds) }),
        },
    }
}
