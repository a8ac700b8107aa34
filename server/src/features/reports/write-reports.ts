import type {
    Device,
    ReportInput,
    ResolvedReport,
    StoredReport,
} from '../../rules/types.ts'
import {
    type MapUpdate,
    getMapUpdate,
    listGroupReports,
    rebuildLiveObjects,
} from './live-objects.ts'
import { type Transaction, lockKeys } from '../../database/pool.ts'
import {
    applyRepeatedReport,
    applyReportPatch,
    assertEditable,
    assertNotBlocked,
    assertOwner,
    createStoredReport,
    getPlaceId,
} from '../../rules/reports.ts'
import {
    deleteReports,
    getReport,
    listMergedReports,
    lockReport,
    renewSequenceNumber,
    saveReports,
} from './queries.ts'
import {
    findSubmissionTarget,
    recordSubmission,
} from '../devices/submissions.ts'
import { getScopeKey, resolveReport } from '../../rules/resolve-report.ts'
import type { OwnReport } from '../../rules/live-objects.ts'
import { ReportInput as ReportInputSchema } from './schemas.ts'
import { createBodyParser } from '../../plugins/validation.ts'
import { describeOwnReports } from './own-reports.ts'
import { findDuplicateSpawn } from './merge-spawns.ts'
import { findPlace } from '../places/queries.ts'
import { geography } from '../../geography.ts'
import { lockDevice } from '../devices/queries.ts'
import { queueAlerts } from '../alerts/queue-alerts.ts'
import { randomUUID } from 'node:crypto'
import { transferAlerts } from '../alerts/queries.ts'

export type SavedReport = OwnReport & { mapUpdate: MapUpdate }

const parseReportInput = createBodyParser(ReportInputSchema)

const lockAndResolve = async (
    transaction: Transaction,
    input: ReportInput,
    reportedAt: number,
): Promise<ResolvedReport> => {
    await lockKeys(transaction, [getScopeKey(input, geography)])
    const placeId = getPlaceId(input)
    const place =
        placeId === undefined
            ? undefined
            : await findPlace(transaction, placeId)
    return resolveReport(input, { reportedAt, place, geography })
}

/** versions holds the saved report, followed by its state before an edit. */
const describeSavedReport = async (
    transaction: Transaction,
    versions: StoredReport[],
    device: Device,
    now: number,
    rebuiltReports?: StoredReport[],
): Promise<SavedReport> => {
    const [ownReport] = await describeOwnReports(
        transaction,
        versions.slice(0, 1),
        device,
        now,
    )
    return {
        ...ownReport!,
        mapUpdate: await getMapUpdate(
            transaction,
            versions,
            device.id,
            now,
            rebuiltReports,
        ),
    }
}

const publishReport = async (
    transaction: Transaction,
    versions: [StoredReport, ...StoredReport[]],
    device: Device,
    now: number,
): Promise<SavedReport> => {
    await saveReports(transaction, [versions[0]])
    const groupReports = await rebuildLiveObjects(transaction, versions, now)
    await queueAlerts(transaction, versions[0], groupReports, now)
    return describeSavedReport(transaction, versions, device, now, groupReports)
}

/** Joins a duplicate spawn, or updates the device's own live report in the same group. */
const combineWithExisting = async (
    transaction: Transaction,
    report: StoredReport,
    now: number,
): Promise<StoredReport> => {
    if (report.input.type === 'spawn') {
        return {
            ...report,
            mergeId:
                (await findDuplicateSpawn(transaction, report, now)) ??
                report.mergeId,
        }
    }
    const previous = (await listGroupReports(transaction, [report], now)).find(
        other => other.deviceId === report.deviceId,
    )
    if (!previous) return report
    await renewSequenceNumber(transaction, previous.id)
    return applyRepeatedReport(previous, report)
}

export const createReport = async (
    transaction: Transaction,
    deviceId: string,
    { id, ...input }: ReportInput & { id: string },
    now: number,
): Promise<{ isRetry: boolean; report: SavedReport }> => {
    const device = await lockDevice(transaction, deviceId)
    const previousId = await findSubmissionTarget(transaction, id, deviceId)
    if (previousId) {
        const previous = await getReport(transaction, previousId)
        return {
            isRetry: true,
            report: await describeSavedReport(
                transaction,
                [previous],
                device,
                now,
            ),
        }
    }
    assertNotBlocked(device)
    const resolved = await lockAndResolve(transaction, input, now)
    const report = await combineWithExisting(
        transaction,
        createStoredReport(resolved, { id, deviceId, mergeId: randomUUID() }),
        now,
    )
    await recordSubmission(
        transaction,
        { id, deviceId, kind: 'report', targetId: report.id },
        now,
    )
    return {
        isRetry: false,
        report: await publishReport(transaction, [report], device, now),
    }
}

export const editReport = async (
    transaction: Transaction,
    deviceId: string,
    reportId: string,
    patch: Record<string, unknown>,
    now: number,
): Promise<SavedReport> => {
    const device = await lockDevice(transaction, deviceId)
    const previous = await lockReport(transaction, reportId)
    assertOwner(previous, device)
    assertNotBlocked(device)
    assertEditable(previous, now)
    const { id, ...input } = parseReportInput(applyReportPatch(previous, patch))
    const edited = {
        ...previous,
        ...(await lockAndResolve(transaction, input, previous.reportedAt)),
    }
    const wasMerged =
        (await listMergedReports(transaction, [previous.mergeId])).length > 1
    const mergeId =
        (await findDuplicateSpawn(transaction, edited, now)) ??
        (wasMerged ? randomUUID() : previous.mergeId)
    return publishReport(
        transaction,
        [{ ...edited, id, mergeId }, previous],
        device,
        now,
    )
}

export const removeReport = async (
    transaction: Transaction,
    deviceId: string,
    reportId: string,
    now: number,
): Promise<MapUpdate> => {
    const device = await lockDevice(transaction, deviceId)
    const report = await lockReport(transaction, reportId)
    assertOwner(report, device)
    await transferAlerts(transaction, [report.id])
    await deleteReports(transaction, [report.id])
    await rebuildLiveObjects(transaction, [report], now)
    return getMapUpdate(transaction, [report], deviceId, now)
}
