import type { Device, Place, ReportType, StoredReport } from './types.ts'
import { ApiError } from './errors.ts'
import { FLAG_COUNT_TO_HIDE } from './limits.ts'
import { formatTime } from './time.ts'

export type Decision = 'hide' | 'keep' | 'block-reporter'

export interface Flag {
    reportId: string
    deviceId: string
    reason: string
    isDismissed: boolean
    createdAt: number
}

export type PlaceFlag = Omit<Flag, 'reportId' | 'isDismissed'> & {
    placeId: string
}

const CONFIRMABLE_TYPES: ReportType[] = ['spawn', 'raid', 'quest', 'invasion']

export const assertModerator = (device: Device): void => {
    if (device.role !== 'moderator') {
        throw new ApiError(
            'forbidden',
            'this route requires the moderator role',
        )
    }
}

const assertNotReporter = (
    objectReports: StoredReport[],
    device: Device,
): void => {
    if (objectReports.some(report => report.deviceId === device.id)) {
        throw new ApiError(
            'own_report',
            'a device cannot flag or confirm its own report',
        )
    }
}

export const assertNotFlaggedBy = (
    flags: (Flag | PlaceFlag)[],
    device: Device,
): void => {
    if (flags.some(flag => flag.deviceId === device.id)) {
        throw new ApiError(
            'already_flagged',
            'this device has already flagged targetId',
        )
    }
}

/** objectReports holds every report of the flagged object, and flags their existing flags. */
export const assertFlaggable = (
    objectReports: StoredReport[],
    targetType: ReportType,
    flags: Flag[],
    device: Device,
): void => {
    const actualType = objectReports[0]!.input.type
    if (actualType !== targetType) {
        throw new ApiError(
            'invalid_request',
            `targetType is "${targetType}", but targetId refers to type "${actualType}"`,
        )
    }
    assertNotReporter(objectReports, device)
    assertNotFlaggedBy(flags, device)
}

/** Whether a new flag from device hides an object that already has previousFlags. */
export const isHiddenByFlag = (
    previousFlags: Flag[],
    device: Device,
): boolean => {
    const deviceIds = new Set(
        previousFlags
            .filter(flag => !flag.isDismissed)
            .map(flag => flag.deviceId),
    )
    return (
        device.role === 'moderator' || deviceIds.size + 1 >= FLAG_COUNT_TO_HIDE
    )
}

export const assertConfirmable = (
    objectReports: StoredReport[],
    device: Device,
): void => {
    const { type } = objectReports[0]!.input
    if (!CONFIRMABLE_TYPES.includes(type)) {
        throw new ApiError(
            'invalid_request',
            `reportId must refer to one of ${CONFIRMABLE_TYPES.join(', ')}, received "${type}"`,
        )
    }
    assertNotReporter(objectReports, device)
}

/**
 * Returns the reports of target's merged spawn that form one queue entry with it. Blocking hides one
 * reporter's report, and a later decision on the others must not restore that report.
 */
export const selectEntryReports = (
    target: StoredReport,
    reports: StoredReport[],
): StoredReport[] =>
    reports.filter(
        report =>
            report.mergeId === target.mergeId &&
            report.isHidden === target.isHidden &&
            (!target.isHidden || report.isQueued === target.isQueued),
    )

export const describeFlag = ({
    reason,
    createdAt,
}: Flag | PlaceFlag): { reason: string; createdAt: string } => ({
    reason,
    createdAt: formatTime(createdAt),
})

/** Lists the open flags of an entry's reports, one per device. */
export const describeOpenFlags = (
    entryReports: StoredReport[],
    flags: Flag[],
): { reason: string; createdAt: string }[] => {
    const flagByDeviceId = new Map(
        flags
            .filter(
                flag =>
                    !flag.isDismissed &&
                    entryReports.some(report => report.id === flag.reportId),
            )
            .map(flag => [flag.deviceId, flag]),
    )
    return [...flagByDeviceId.values()].map(describeFlag)
}

export const getRevision = (objectReports: StoredReport[]): number =>
    Math.max(...objectReports.map(report => report.revision))

/** Refuses a decision that would change nothing, or that was made from a stale queue entry. */
export const assertDecidable = (
    objectReports: StoredReport[],
    decision: Decision,
    expectedRevision: number | undefined,
): void => {
    const isStale =
        expectedRevision !== undefined &&
        expectedRevision !== getRevision(objectReports)
    const isRedundant =
        decision !== 'block-reporter' &&
        objectReports.every(
            report =>
                !report.isQueued && report.isHidden === (decision === 'hide'),
        )
    if (isStale || isRedundant) {
        throw new ApiError(
            'already_handled',
            `a moderator has already handled report ${objectReports[0]!.id}`,
        )
    }
}

/** A place awaits a decision while it is unconfirmed or flagged. Only a suggestion has a reporter to block. */
export const assertPlaceDecidable = (
    place: Place,
    flags: PlaceFlag[],
    decision: Decision,
): void => {
    if (
        !place.isUnconfirmed &&
        (flags.length === 0 || decision === 'block-reporter')
    ) {
        throw new ApiError(
            'already_handled',
            `a moderator has already confirmed place ${place.id}`,
        )
    }
}

export const assertBlockable = (
    reporterId: string | null,
    moderator: Device,
): void => {
    if (reporterId === moderator.id) {
        throw new ApiError(
            'own_report',
            'a moderator cannot block their own device',
        )
    }
}
