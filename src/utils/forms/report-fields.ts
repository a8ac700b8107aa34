import {
    type MinuteRange,
    type TimeChoice,
    findTimeError,
    getTimeBounds,
    resolveTimeChoice,
} from './time-choice'
import { isBlankOrInRange, parseInteger } from '../parse-number'
import { MIN_CP } from '../../domain/combat-power'
import type { ParseResult } from './resolver'
import type { Place } from '../../types/models'
import { formatApiTime } from '../../domain/time'

const MAX_CP = 9999

export const PIN_ERROR = 'Tap the map to place the pin.'
export const PLACE_ERROR = 'Choose where you saw it.'

/**
 * Time limits count from reportedAt, which defaults to now. Errors are in the order of their fields on
 * the screen. The output lists every optional field, so that an edit can remove the undefined ones.
 */
export type ReportParser<Values, Output> = (
    values: Values,
    now: number,
    reportedAt?: number,
) => ParseResult<Values, Output>

export interface PlaceValues {
    place: Place | null
}

export const parseCp = (text: string): { cp?: number; error?: string } => {
    const cp = parseInteger(text)
    return isBlankOrInRange(cp, MIN_CP, MAX_CP)
        ? { cp }
        : { error: 'Use a whole CP from 10 to 9,999.' }
}

/** Parses the fields that an invasion and a lure share. */
export const parsePlaceAndEnd = (
    { place, end }: PlaceValues & { end: TimeChoice },
    range: MinuteRange,
    now: number,
    reportedAt: number | undefined,
): ParseResult<
    PlaceValues & { end: TimeChoice },
    { placeId: string; endAt: string }
> => {
    const endAt = resolveTimeChoice(end, now)
    const endError = findTimeError(
        endAt,
        getTimeBounds(range, now, reportedAt),
        now,
    )
    return place && !endError
        ? { output: { placeId: place.id, endAt: formatApiTime(endAt) } }
        : { errors: { place: place ? undefined : PLACE_ERROR, end: endError } }
}
