import type {
    Coordinate,
    GymInput,
    Place,
    PlaceReportInput,
    ReportInput,
    ResolvedReport,
    SpawnInput,
    WeatherInput,
} from './types.ts'
import {
    DAY_MS,
    GYM_SLOT_COUNT,
    HOUR_MS,
    MINUTE_MS,
    TIME_TOLERANCE_MS,
} from './limits.ts'
import { floorTime, formatTime } from './time.ts'
import { getPlaceEnd, getRequiredPlaceKind } from './places.ts'
import { ApiError } from './errors.ts'
import { getRaidDurationMs } from './raids.ts'
import { roundCoordinate } from './geometry.ts'

/** The S2 and time zone lookups, which need libraries that rules/ does not import. */
export interface Geography {
    getCellToken: (coordinate: Coordinate, level: number) => string
    getCellCenter: (token: string) => Coordinate
    getLocalDay: (
        coordinate: Coordinate,
        time: number,
    ) => { day: string; endAt: number }
}

export interface ResolveContext {
    /** The time from which the limits count: now, or the original report time for an edit. */
    reportedAt: number
    place: Place | undefined
    geography: Geography
}

type PlaceReportFields = Pick<ResolvedReport, 'input' | 'endAt'> &
    Partial<Pick<ResolvedReport, 'derived'>>

export const getPlaceScopeKey = (placeId: string): string => `place:${placeId}`

export const getWeatherScopeKey = (s2L10: string): string => `weather:${s2L10}`

export const getScopeKey = (
    input: ReportInput,
    geography: Geography,
): string => {
    if (input.type === 'spawn') return `spawn:${input.speciesId}`
    if (input.type === 'weather')
        return getWeatherScopeKey(geography.getCellToken(input, 10))
    return getPlaceScopeKey(input.placeId)
}

const parseTimeInRange = (
    fieldName: string,
    value: string,
    reportedAt: number,
    [minOffsetMs, maxOffsetMs]: [number, number],
): number => {
    const time = Date.parse(value)
    const offsetMs = time - reportedAt
    if (
        offsetMs < minOffsetMs - TIME_TOLERANCE_MS ||
        offsetMs > maxOffsetMs + TIME_TOLERANCE_MS
    ) {
        throw new ApiError(
            'invalid_time',
            `${fieldName} must be ${minOffsetMs / MINUTE_MS} to ${maxOffsetMs / MINUTE_MS} minutes after the report time ${formatTime(reportedAt)}, received ${value}`,
        )
    }
    return time
}

const resolveSpawn = (
    input: SpawnInput,
    { reportedAt, geography }: ResolveContext,
): ResolvedReport => {
    const ivCount = [input.ivAtk, input.ivDef, input.ivSta].filter(
        iv => iv !== undefined,
    ).length
    if (ivCount !== 0 && ivCount !== 3) {
        throw new ApiError(
            'invalid_request',
            'ivAtk, ivDef and ivSta must be all present or all absent',
        )
    }
    const endAt = parseTimeInRange('despawnAt', input.despawnAt, reportedAt, [
        MINUTE_MS,
        HOUR_MS,
    ])
    const coordinate = roundCoordinate(input)
    return {
        ...coordinate,
        input: { ...input, ...coordinate, despawnAt: formatTime(endAt) },
        derived: {},
        scopeKey: getScopeKey(input, geography),
        reportedAt,
        endAt,
    }
}

/** Replaces the reporter's position with the cell's center. */
const resolveWeather = (
    input: WeatherInput,
    { reportedAt, geography }: ResolveContext,
): ResolvedReport => {
    const s2L10 = geography.getCellToken(input, 10)
    const center = roundCoordinate(geography.getCellCenter(s2L10))
    const hour = floorTime(reportedAt, HOUR_MS)
    return {
        ...center,
        input: { ...input, ...center },
        derived: { s2L10, hour: formatTime(hour) },
        scopeKey: getWeatherScopeKey(s2L10),
        reportedAt,
        endAt: hour + HOUR_MS,
    }
}

const validateGym = ({ team, openSlots, defenders }: GymInput): void => {
    if (defenders.length + openSlots > GYM_SLOT_COUNT) {
        throw new ApiError(
            'invalid_request',
            `defenders (${defenders.length}) plus openSlots (${openSlots}) must not exceed ${GYM_SLOT_COUNT}`,
        )
    }
    if (team === 'none' && defenders.length > 0) {
        throw new ApiError(
            'invalid_request',
            'defenders must be empty when team is "none"',
        )
    }
}

const resolvePlaceReportFields = (
    input: PlaceReportInput,
    place: Place,
    { reportedAt, geography }: ResolveContext,
): PlaceReportFields => {
    switch (input.type) {
        case 'raid': {
            if (
                input.bossForm !== undefined &&
                input.bossSpeciesId === undefined
            ) {
                throw new ApiError(
                    'invalid_request',
                    'bossForm requires bossSpeciesId',
                )
            }
            const durationMs = getRaidDurationMs(input.tier)
            const startAt = parseTimeInRange(
                'startAt',
                input.startAt,
                reportedAt,
                [-durationMs, HOUR_MS],
            )
            return {
                input: { ...input, startAt: formatTime(startAt) },
                endAt: startAt + durationMs,
            }
        }
        case 'quest': {
            const { day, endAt } = geography.getLocalDay(place, reportedAt)
            return {
                input: { ...input, task: input.task.trim() },
                derived: { day },
                endAt,
            }
        }
        case 'invasion':
        case 'lure': {
            const maxOffsetMs = input.type === 'lure' ? 6 * HOUR_MS : DAY_MS
            return {
                input,
                endAt: parseTimeInRange('endAt', input.endAt, reportedAt, [
                    MINUTE_MS,
                    maxOffsetMs,
                ]),
            }
        }
        case 'gym':
            validateGym(input)
            return { input, endAt: reportedAt + DAY_MS }
    }
}

const resolvePlaceReport = (
    input: PlaceReportInput,
    context: ResolveContext,
): ResolvedReport => {
    const { place, reportedAt } = context
    if (!place || getPlaceEnd(place) <= reportedAt) {
        throw new ApiError(
            'place_not_found',
            `placeId ${input.placeId} does not exist or its event has ended`,
        )
    }
    const requiredKind = getRequiredPlaceKind(input)
    if (place.kind !== requiredKind) {
        throw new ApiError(
            'wrong_place_kind',
            `placeId must refer to a place of kind "${requiredKind}" for this ${input.type} report, received "${place.kind}"`,
        )
    }
    return {
        lat: place.lat,
        lon: place.lon,
        derived: {},
        scopeKey: getPlaceScopeKey(place.id),
        reportedAt,
        ...resolvePlaceReportFields(input, place, context),
    }
}

/** Applies the rules that a JSON schema cannot express and derives the location and end time. */
export const resolveReport = (
    input: ReportInput,
    context: ResolveContext,
): ResolvedReport => {
    if (input.type === 'spawn') return resolveSpawn(input, context)
    if (input.type === 'weather') return resolveWeather(input, context)
    return resolvePlaceReport(input, context)
}
