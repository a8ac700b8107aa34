import {
    INVASION_ICONS,
    type IconName,
    PLACE_ICONS,
    REPORT_ICONS,
    TYPE_ICONS,
    WEATHER_ICONS,
} from './icons'
import type { LiveReport, Place, PlaceKind, Team } from '../types/models'
import {
    MARKER_COLORS,
    TEAM_COLORS,
    TYPE_COLORS,
    WEATHER_COLORS,
} from './colors'
import { findSpecies } from '../domain/species'
import { isEgg } from '../domain/feed'
import { isLowTrust } from '../domain/trust'
import { isMaxTier } from '../domain/raids'

/** How an object looks as a marker or as a row's avatar. */
export interface Appearance {
    icon: IconName
    color: string
    shape: 'circle' | 'square'
}

const PLACE_COLORS: Record<Exclude<PlaceKind, 'gym'>, string> = {
    stop: MARKER_COLORS.stop,
    portal: MARKER_COLORS.portal,
    powerSpot: MARKER_COLORS.powerSpot,
}

export const getSpeciesAppearance = (
    speciesId: number,
    form?: string,
): Appearance => {
    const type = findSpecies(speciesId, form)?.types[0]
    return {
        icon: type ? TYPE_ICONS[type] : 'help',
        color: TYPE_COLORS[type ?? 'normal'],
        shape: 'circle',
    }
}

export const getPlaceAppearance = (
    { kind, eventOnly }: Pick<Place, 'kind' | 'eventOnly'>,
    team: Team = 'none',
): Appearance =>
    eventOnly
        ? {
              icon: 'calendar-star',
              color: MARKER_COLORS.eventStop,
              shape: 'square',
          }
        : {
              icon: PLACE_ICONS[kind],
              color: kind === 'gym' ? TEAM_COLORS[team] : PLACE_COLORS[kind],
              shape: 'square',
          }

const getTrustedAppearance = (
    report: LiveReport,
    now: number,
    team: Team,
): Appearance => {
    const buildSquare = (
        color: string,
        icon = REPORT_ICONS[report.type],
    ): Appearance => ({ icon, color, shape: 'square' })
    switch (report.type) {
        case 'spawn':
            return getSpeciesAppearance(report.speciesId, report.form)
        case 'raid':
            return isMaxTier(report.tier)
                ? buildSquare(MARKER_COLORS.powerSpot, PLACE_ICONS.powerSpot)
                : buildSquare(
                      TEAM_COLORS[team],
                      isEgg(report, now) ? 'egg' : REPORT_ICONS.raid,
                  )
        case 'quest':
            return buildSquare(MARKER_COLORS.stop)
        case 'invasion':
            return buildSquare(
                MARKER_COLORS.invasion,
                INVASION_ICONS[report.kind],
            )
        case 'lure':
            return buildSquare(MARKER_COLORS.lure)
        case 'gym':
            return buildSquare(TEAM_COLORS[report.team])
        case 'weather':
            return buildSquare(
                WEATHER_COLORS[report.condition],
                WEATHER_ICONS[report.condition],
            )
    }
}

/** team is the team of the gym that hosts a raid. */
export const getReportAppearance = (
    report: LiveReport,
    now: number,
    team: Team = 'none',
): Appearance => {
    const appearance = getTrustedAppearance(report, now, team)
    return isLowTrust(report)
        ? { ...appearance, color: MARKER_COLORS.lowTrust }
        : appearance
}

/** The appearance of a report, or of the place if there is no report. */
export const getEntryAppearance = (
    {
        report,
        place,
        team,
    }: { report?: LiveReport; place?: Place; team?: Team },
    now: number,
): Appearance =>
    report
        ? getReportAppearance(report, now, team)
        : getPlaceAppearance(place!, team)
