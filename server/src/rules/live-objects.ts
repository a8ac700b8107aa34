import type {
    Confirmation,
    Coordinate,
    Place,
    ReportInput,
    ResolvedReport,
    StoredReport,
} from './types.ts'
import { EDIT_WINDOW_MS, SECOND_MS } from './limits.ts'
import { floorTime, formatTime } from './time.ts'
import { getGroupKey, getPlaceId, getReportStatus, hasType } from './reports.ts'
import { getPlaceEnd } from './places.ts'
import { inheritBoss } from './raids.ts'
import { mergeSpawnInputs } from './spawns.ts'

/** The fields of an object that are the same for every viewer. */
export type ObjectFields = ReportInput &
    Coordinate &
    ResolvedReport['derived'] & {
        id: string
        reportedAt: string
        endAt: string
        presentCount?: number
        goneCount?: number
    }

export type ViewedObject = ObjectFields & {
    reporterTrust: number
    isOwn: boolean
}

export interface LiveObject {
    fields: ObjectFields
    groupKey: string
    deviceIds: string[]
    visibleFrom: number
    visibleUntil: number
}

/** Starts with placeId, lat and lon, in the order of a place's JSON, which shortens compressed scans. */
export const buildObjectFields = (report: StoredReport): ObjectFields => {
    const placeId = getPlaceId(report.input)
    const leadingFields = {
        id: report.id,
        ...(placeId && { placeId }),
        lat: report.lat,
        lon: report.lon,
    }
    return {
        ...leadingFields,
        ...report.input,
        ...report.derived,
        endAt: formatTime(report.endAt),
        reportedAt: formatTime(floorTime(report.reportedAt, SECOND_MS)),
    }
}

/** Combines the reports that share a mergeId, oldest first, under the id of the oldest. */
export const mergeReports = (reports: StoredReport[]): StoredReport => {
    const oldest = reports[0]!
    if (!hasType(oldest, 'spawn')) return oldest
    const input = mergeSpawnInputs(
        reports
            .filter(report => hasType(report, 'spawn'))
            .map(report => report.input),
    )
    return { ...oldest, input, endAt: Date.parse(input.despawnAt) }
}

const countConfirmations = (
    reports: StoredReport[],
    confirmations: Confirmation[],
): Pick<ObjectFields, 'presentCount' | 'goneCount'> => {
    const answerByDeviceId = new Map(
        confirmations
            .filter(({ reportId }) =>
                reports.some(report => report.id === reportId),
            )
            .map(({ deviceId, isPresent }) => [deviceId, isPresent]),
    )
    const presentCount = [...answerByDeviceId.values()].filter(Boolean).length
    const goneCount = answerByDeviceId.size - presentCount
    return {
        ...(presentCount > 0 && { presentCount }),
        ...(goneCount > 0 && { goneCount }),
    }
}

/**
 * Builds the map objects of one group from its live reports, oldest first. A spawn group yields one
 * object. In any other group each report is visible once every newer report has ended.
 */
export const buildLiveObjects = (
    reports: StoredReport[],
    confirmations: Confirmation[],
    place: Place | undefined,
): LiveObject[] => {
    const buildObject = (
        shown: StoredReport,
        sources: StoredReport[],
        visibleFrom: number,
    ): LiveObject => ({
        fields: {
            ...buildObjectFields(shown),
            ...countConfirmations(sources, confirmations),
        },
        groupKey: getGroupKey(shown),
        deviceIds: sources.map(source => source.deviceId),
        visibleFrom,
        visibleUntil: Math.min(shown.endAt, getPlaceEnd(place)),
    })
    if (reports[0]?.input.type === 'spawn') {
        return [buildObject(mergeReports(reports), reports, 0)]
    }
    const raidsNewestFirst = reports
        .filter(report => hasType(report, 'raid'))
        .map(report => report.input)
        .reverse()
    return reports
        .map((report, index) => {
            const shown = hasType(report, 'raid')
                ? {
                      ...report,
                      input: inheritBoss(report.input, raidsNewestFirst),
                  }
                : report
            const coveredUntil = Math.max(
                0,
                ...reports.slice(index + 1).map(newer => newer.endAt),
            )
            return buildObject(shown, [report], coveredUntil)
        })
        .filter(object => object.visibleFrom < object.visibleUntil)
}

export type OwnReport = ViewedObject & {
    status: ReturnType<typeof getReportStatus>
    editableUntil: string
    isMerged: boolean
    place?: Place
}

export const buildOwnReport = (
    report: StoredReport,
    {
        trust,
        place,
        isMerged,
        now,
    }: {
        trust: number
        place: Place | undefined
        isMerged: boolean
        now: number
    },
): OwnReport => ({
    ...buildObjectFields(report),
    reporterTrust: trust,
    isOwn: true,
    status: getReportStatus(
        { ...report, endAt: Math.min(report.endAt, getPlaceEnd(place)) },
        now,
    ),
    editableUntil: formatTime(report.reportedAt + EDIT_WINDOW_MS),
    isMerged,
    place,
})

export const addStaleIds = <Update extends { staleIds: string[] }>(
    mapUpdate: Update,
    ids: string[],
): Update => ({ ...mapUpdate, staleIds: [...ids, ...mapUpdate.staleIds] })
