import type {
    Device,
    ReportInput,
    ResolvedReport,
    StoredReport,
} from './types.ts'
import {
    EDIT_WINDOW_MS,
    MAX_SUBMISSIONS_PER_WINDOW,
    SUBMISSION_WINDOW_MS,
} from './limits.ts'
import { inheritBoss, isSameRaid } from './raids.ts'
import { ApiError } from './errors.ts'
import { formatTime } from './time.ts'

export type SubmissionKind = 'report' | 'flag'

export const hasType = <
    Report extends ResolvedReport,
    Type extends ReportInput['type'],
>(
    report: Report,
    type: Type,
): report is Report & { input: Extract<ReportInput, { type: Type }> } =>
    report.input.type === type

export const getPlaceId = (input: ReportInput): string | undefined =>
    'placeId' in input ? input.placeId : undefined

/** Reports share a group key if they are one merged spawn, or if only the newest of them is shown. */
export const getGroupKey = ({
    input,
    scopeKey,
    mergeId,
}: ResolvedReport & { mergeId: string }): string => {
    if (input.type === 'spawn') return `spawn:${mergeId}`
    if (input.type === 'weather') return scopeKey
    return input.type === 'invasion'
        ? `${scopeKey}:invasion:${input.kind}`
        : `${scopeKey}:${input.type}`
}

export const getReportStatus = (
    report: StoredReport,
    now: number,
): 'live' | 'ended' | 'hidden' => {
    if (report.isHidden) return 'hidden'
    return report.endAt > now ? 'live' : 'ended'
}

/** Whether a report contributes to the map. An ended spawn report still supplies its stats and exact time. */
export const isShownReport = (report: StoredReport, now: number): boolean =>
    !report.isHidden && (report.input.type === 'spawn' || report.endAt > now)

/** objectReports holds the reports of one object, which is live while any of them is. */
const assertObjectLive = (objectReports: StoredReport[], now: number): void => {
    const statuses = objectReports.map(report => getReportStatus(report, now))
    if (!statuses.includes('live')) {
        throw new ApiError(
            'report_not_live',
            `report ${objectReports[0]!.id} is ${statuses[0]}`,
        )
    }
}

/** Returns the reports of one object that are not hidden, or throws report_not_live. */
export const selectLiveObjectReports = (
    objectReports: StoredReport[],
    now: number,
): StoredReport[] => {
    assertObjectLive(objectReports, now)
    return objectReports.filter(report => !report.isHidden)
}

export const assertNotBlocked = (device: Device): void => {
    if (device.isBlocked) {
        throw new ApiError('device_blocked', 'a moderator blocked this device')
    }
}

export const assertOwner = (report: StoredReport, device: Device): void => {
    if (report.deviceId !== device.id) {
        throw new ApiError(
            'forbidden',
            `report ${report.id} belongs to another device`,
        )
    }
}

export const assertEditable = (report: StoredReport, now: number): void => {
    const editableUntil = report.reportedAt + EDIT_WINDOW_MS
    if (now > editableUntil) {
        throw new ApiError(
            'edit_window_closed',
            `report ${report.id} was editable until ${formatTime(editableUntil)}`,
        )
    }
    assertObjectLive([report], now)
}

/** submissionTimes holds the device's submissions of this kind within the window, oldest first. */
export const assertBelowSubmissionLimit = (
    kind: SubmissionKind,
    submissionTimes: number[],
    now: number,
): void => {
    const limitingTime = submissionTimes.at(-MAX_SUBMISSIONS_PER_WINDOW)
    if (limitingTime !== undefined) {
        throw new ApiError(
            `${kind}_limit`,
            `a device may submit ${MAX_SUBMISSIONS_PER_WINDOW} ${kind}s an hour`,
            limitingTime + SUBMISSION_WINDOW_MS - now,
        )
    }
}

export const createStoredReport = (
    report: ResolvedReport,
    ids: Pick<StoredReport, 'id' | 'deviceId' | 'mergeId'>,
): StoredReport => ({
    ...report,
    ...ids,
    isHidden: false,
    isQueued: false,
    revision: 0,
    trustDelta: null,
})

/** Updates a device's own live report with its repetition. The id, flags and raid boss are kept. */
export const applyRepeatedReport = (
    previous: StoredReport,
    repeated: ResolvedReport,
): StoredReport => ({
    ...previous,
    derived: repeated.derived,
    reportedAt: repeated.reportedAt,
    endAt: repeated.endAt,
    input:
        hasType(previous, 'raid') && hasType(repeated, 'raid')
            ? inheritBoss(repeated.input, [previous.input])
            : repeated.input,
})

/** Applies a JSON merge patch, in which null removes a field. The result is not validated. */
export const applyReportPatch = (
    report: StoredReport,
    patch: Record<string, unknown>,
): Record<string, unknown> => {
    const stored: Record<string, unknown> = { id: report.id, ...report.input }
    for (const field of ['id', 'type']) {
        if (field in patch && patch[field] !== stored[field]) {
            throw new ApiError(
                'invalid_request',
                `body/${field} must remain "${stored[field]}"`,
            )
        }
    }
    return Object.fromEntries(
        Object.entries({ ...stored, ...patch }).filter(
            ([, value]) => value !== null,
        ),
    )
}

/** For two reports of one group: whether they describe the same spawn or the same raid. */
export const isSameObject = (
    first: StoredReport,
    second: StoredReport,
): boolean =>
    hasType(first, 'raid') && hasType(second, 'raid')
        ? isSameRaid(first.input, second.input)
        : first.mergeId === second.mergeId
