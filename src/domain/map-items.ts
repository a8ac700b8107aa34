import type {
    Coordinate,
    LiveReport,
    Place,
    ReportType,
    Team,
} from '../types/models'
import type { Feed } from '../types/feed'
import { getPlaceId } from './feed'

/** One marker's content: a spawn, or a place with its live reports. */
export interface MapItem extends Coordinate {
    /** The id that selecting the item opens: the featured report's, or the place's. */
    id: string
    /** The report that the marker shows; undefined for an idle place. */
    featured?: LiveReport
    place?: Place
    /** Most important first. */
    reports: LiveReport[]
}

const TYPE_PRIORITY: ReportType[] = [
    'spawn',
    'raid',
    'invasion',
    'quest',
    'lure',
    'gym',
    'weather',
]

export const compareByPriority = (
    first: LiveReport,
    second: LiveReport,
): number =>
    TYPE_PRIORITY.indexOf(first.type) - TYPE_PRIORITY.indexOf(second.type)

export const getTeam = (reports: LiveReport[]): Team | undefined =>
    reports.find(report => report.type === 'gym')?.team

/** A lure or a gym state changes an idle place's mark and does not make the place active. */
const isFeatured = ({ type }: LiveReport): boolean =>
    type !== 'lure' && type !== 'gym'

const buildItem = (
    { id, lat, lon }: Place | LiveReport,
    reports: LiveReport[],
    place?: Place,
): MapItem => {
    const featured = reports.sort(compareByPriority).find(isFeatured)
    return { id: featured?.id ?? id, lat, lon, featured, place, reports }
}

export const groupReportsByPlace = (
    reports: LiveReport[],
): Map<string, LiveReport[]> => {
    const reportsByPlaceId = new Map<string, LiveReport[]>()
    for (const report of reports) {
        const placeId = getPlaceId(report)
        if (placeId)
            reportsByPlaceId.set(placeId, [
                ...(reportsByPlaceId.get(placeId) ?? []),
                report,
            ])
    }
    return reportsByPlaceId
}

export const buildMapItems = ({ places, reports }: Feed): MapItem[] => {
    const reportsByPlaceId = groupReportsByPlace(reports)
    const placeIds = new Set(places.map(place => place.id))
    // A truncated scan can return a report without its place.
    const groupsWithoutPlace = [...reportsByPlaceId].filter(
        ([placeId]) => !placeIds.has(placeId),
    )
    return [
        ...reports
            .filter(report => report.type === 'spawn')
            .map(spawn => buildItem(spawn, [spawn])),
        ...places.map(place =>
            buildItem(place, reportsByPlaceId.get(place.id) ?? [], place),
        ),
        ...groupsWithoutPlace.map(([, group]) => buildItem(group[0], group)),
    ]
}
