import type { Coordinate, LiveReport, Place, Team } from '../types/models'
import { type MapItem, getTeam } from './map-items'
import { calculateDistanceM } from './geometry'

const RADAR_SECTION_NAMES = [
    'spawn',
    'raid',
    'quest',
    'invasion',
    'powerSpot',
] as const

export type RadarSectionName = (typeof RADAR_SECTION_NAMES)[number]

/** A live report, or a power spot without a max battle. */
export interface RadarEntry extends Coordinate {
    id: string
    report?: LiveReport
    place?: Place
    team?: Team
    distanceM: number
}

export interface RadarSection {
    name: RadarSectionName
    /** Nearest first. */
    entries: RadarEntry[]
}

/** Returns the sections that have entries. A max battle is listed under its power spot. */
export const buildRadarSections = (
    items: MapItem[],
    origin: Coordinate,
): RadarSection[] => {
    const entriesByName: Record<RadarSectionName, RadarEntry[]> = {
        spawn: [],
        raid: [],
        quest: [],
        invasion: [],
        powerSpot: [],
    }
    for (const item of items) {
        const { lat, lon, place, reports } = item
        const addEntry = (
            name: RadarSectionName,
            report: LiveReport | undefined,
        ): void => {
            entriesByName[name].push({
                id: report?.id ?? item.id,
                lat,
                lon,
                report,
                place,
                team: getTeam(reports),
                distanceM: calculateDistanceM(origin, item),
            })
        }
        if (place?.kind === 'powerSpot') {
            addEntry('powerSpot', item.featured)
            continue
        }
        for (const report of reports) {
            if (report.type in entriesByName)
                addEntry(report.type as RadarSectionName, report)
        }
    }
    return RADAR_SECTION_NAMES.filter(
        name => entriesByName[name].length > 0,
    ).map(name => ({
        name,
        entries: entriesByName[name].sort(
            (first, second) => first.distanceM - second.distanceM,
        ),
    }))
}
