import {
    GYM_FORM_DEFAULTS,
    type GymFormValues,
    getGymFormValues,
    parseGymForm,
} from './gym-form'
import {
    INVASION_FORM_DEFAULTS,
    type InvasionFormValues,
    getInvasionFormValues,
    parseInvasionForm,
} from './invasion-form'
import {
    LURE_FORM_DEFAULTS,
    type LureFormValues,
    getLureFormValues,
    parseLureForm,
} from './lure-form'
import type {
    LiveReport,
    OwnReport,
    Place,
    PlaceKind,
    ReportDraft,
    ReportType,
} from '../../types/models'
import {
    QUEST_FORM_DEFAULTS,
    type QuestFormValues,
    getQuestFormValues,
    parseQuestForm,
} from './quest-form'
import {
    RAID_FORM_DEFAULTS,
    type RaidFormValues,
    getRaidFormValues,
    parseRaidForm,
} from './raid-form'
import {
    type SpawnFormValues,
    getSpawnFormDefaults,
    getSpawnFormValues,
    parseSpawnForm,
} from './spawn-form'
import { type WeatherFormValues, parseWeatherForm } from './weather-form'
import type { ReportParams } from '../../types/navigation'
import type { ReportParser } from './report-fields'
import { isMaxTier } from '../../domain/raids'

/**
 * The fields of all report types; type selects those that apply. A null coordinate follows the GPS
 * fix, and a null place follows the nearest fitting place.
 */
export interface ReportFormValues
    extends
        SpawnFormValues,
        RaidFormValues,
        QuestFormValues,
        InvasionFormValues,
        GymFormValues,
        LureFormValues,
        WeatherFormValues {
    type: ReportType
    /** True once the player has changed a field. Prefilled values do not count. */
    isEdited: boolean
}

const PARSERS: Record<
    ReportType,
    ReportParser<ReportFormValues, ReportDraft>
> = {
    spawn: parseSpawnForm,
    raid: parseRaidForm,
    quest: parseQuestForm,
    invasion: parseInvasionForm,
    gym: parseGymForm,
    lure: parseLureForm,
    weather: parseWeatherForm,
}

const DEFAULT_TYPE_BY_PLACE_KIND: Record<PlaceKind, ReportType> = {
    stop: 'quest',
    gym: 'raid',
    powerSpot: 'raid',
    portal: 'spawn',
}

export const parseReportForm: ReportParser<ReportFormValues, ReportDraft> = (
    values,
    now,
    reportedAt,
) => PARSERS[values.type](values, now, reportedAt)

/** Returns undefined for a report that has a pin instead of a place. */
export const getRequiredPlaceKind = ({
    type,
    tier,
}: Pick<ReportFormValues, 'type' | 'tier'>): PlaceKind | undefined => {
    if (type === 'spawn' || type === 'weather') return undefined
    if (type === 'raid') return isMaxTier(tier) ? 'powerSpot' : 'gym'
    return type === 'gym' ? 'gym' : 'stop'
}

export const getReportFormDefaults = (type: ReportType): ReportFormValues => ({
    ...getSpawnFormDefaults(),
    ...RAID_FORM_DEFAULTS,
    ...QUEST_FORM_DEFAULTS,
    ...INVASION_FORM_DEFAULTS,
    ...GYM_FORM_DEFAULTS,
    ...LURE_FORM_DEFAULTS,
    condition: null,
    place: null,
    type,
    isEdited: false,
})

const getTypeValues = (
    report: LiveReport,
    now: number,
): Partial<ReportFormValues> => {
    switch (report.type) {
        case 'spawn':
            return getSpawnFormValues(report)
        case 'raid':
            return getRaidFormValues(report, now)
        case 'quest':
            return getQuestFormValues(report)
        case 'invasion':
            return getInvasionFormValues(report)
        case 'gym':
            return getGymFormValues(report)
        case 'lure':
            return getLureFormValues(report)
        case 'weather':
            return {
                coordinate: { lat: report.lat, lon: report.lon },
                condition: report.condition,
            }
    }
}

export const getReportFormValues = (
    report: LiveReport & Pick<OwnReport, 'place'>,
    now: number,
): ReportFormValues => ({
    ...getReportFormDefaults(report.type),
    ...getTypeValues(report, now),
    place: report.place ?? null,
})

/** A report that has a pin gets it at place, unless coordinate is given. */
export const getPrefilledValues = (
    {
        type,
        coordinate,
        place,
        raid,
    }: Omit<ReportParams, 'type' | 'place'> & {
        type?: ReportType
        place?: Place
    },
    now: number,
): ReportFormValues => {
    if (raid) return getReportFormValues({ ...raid, place }, now)
    const values = getReportFormDefaults(
        type ?? (place ? DEFAULT_TYPE_BY_PLACE_KIND[place.kind] : 'spawn'),
    )
    const pin = coordinate ?? (getRequiredPlaceKind(values) ? undefined : place)
    return {
        ...values,
        tier: place?.kind === 'powerSpot' ? 'max' : values.tier,
        coordinate: pin ? { lat: pin.lat, lon: pin.lon } : null,
        place: place ?? null,
    }
}
