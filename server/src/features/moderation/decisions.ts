import {
    type Decision,
    assertBlockable,
    assertDecidable,
    assertPlaceDecidable,
} from '../../rules/moderation.ts'
import type { Device, StoredReport } from '../../rules/types.ts'
import { type MapUpdate, getMapUpdate } from '../reports/live-objects.ts'
import {
    REPORT_COLUMNS,
    getReport,
    listUnendedReports,
    queryReports,
} from '../reports/queries.ts'
import { type Transaction, lockKeys } from '../../database/pool.ts'
import { editPlace, lockPlace, removePlace } from '../places/write-places.ts'
import {
    findLastEditorId,
    findPlace,
    listUnusedSuggestionIds,
} from '../places/queries.ts'
import { lockDeviceIfExists, markDeviceBlocked } from '../devices/queries.ts'
import { addStaleIds } from '../../rules/live-objects.ts'
import { dismissFlags } from '../flags/queries.ts'
import { getPlaceScopeKey } from '../../rules/resolve-report.ts'
import { listPlaceFlags } from '../flags/place-flags.ts'
import { lockEntryReports } from '../reports/lock-object.ts'
import { setReportsHidden } from './visibility.ts'

export interface DecisionRequest {
    /** A report or a queued place. */
    targetId: string
    decision: Decision
    moderator: Device
    expectedRevision?: number
}

const decideReports = async (
    transaction: Transaction,
    reports: StoredReport[],
    visibility: { isHidden: boolean },
    now: number,
): Promise<void> => {
    const reportIds = reports.map(report => report.id)
    await transaction.query(
        'UPDATE reports SET queued_at = NULL, revision = revision + 1 WHERE id = ANY($1)',
        [reportIds],
    )
    if (!visibility.isHidden) {
        await dismissFlags(transaction, reportIds)
    }
    await setReportsHidden(transaction, reports, visibility, now)
}

/** Blocks the device and returns its unended reports, locked, for the caller to hide. */
const blockDevice = async (
    transaction: Transaction,
    deviceId: string,
    moderator: Device,
    now: number,
): Promise<StoredReport[]> => {
    assertBlockable(deviceId, moderator)
    await lockDeviceIfExists(transaction, deviceId)
    const listReports = (): Promise<StoredReport[]> =>
        queryReports(
            transaction,
            `SELECT ${REPORT_COLUMNS} FROM reports WHERE device_id = $1 AND end_at > $2`,
            [deviceId, new Date(now)],
        )
    await lockKeys(
        transaction,
        (await listReports()).map(report => report.scopeKey),
    )
    await markDeviceBlocked(transaction, deviceId)
    return listReports()
}

/** Removes a blocked device's unused suggestions and returns their ids. Its other suggestions stay queued. */
const removeSuggestions = async (
    transaction: Transaction,
    deviceId: string,
): Promise<string[]> => {
    await lockKeys(
        transaction,
        (await listUnusedSuggestionIds(transaction, deviceId)).map(
            getPlaceScopeKey,
        ),
    )
    const placeIds = await listUnusedSuggestionIds(transaction, deviceId)
    for (const placeId of placeIds) await removePlace(transaction, placeId)
    return placeIds
}

const decideReport = async (
    transaction: Transaction,
    { targetId, decision, moderator, expectedRevision }: DecisionRequest,
    now: number,
): Promise<MapUpdate> => {
    const { deviceId } = await getReport(transaction, targetId)
    const reporterReports =
        decision === 'block-reporter'
            ? await blockDevice(transaction, deviceId, moderator, now)
            : []
    const objectReports = await lockEntryReports(transaction, targetId)
    assertDecidable(objectReports, decision, expectedRevision)
    // Blocking leaves the other reporters of a merged spawn visible.
    const targetedReports =
        decision === 'block-reporter'
            ? objectReports.filter(report => report.deviceId === deviceId)
            : objectReports
    const reports = [
        ...new Map(
            [...targetedReports, ...reporterReports].map(report => [
                report.id,
                report,
            ]),
        ).values(),
    ]
    await decideReports(
        transaction,
        reports,
        { isHidden: decision !== 'keep' },
        now,
    )
    const removedPlaceIds =
        decision === 'block-reporter'
            ? await removeSuggestions(transaction, deviceId)
            : []
    return addStaleIds(
        await getMapUpdate(transaction, reports, moderator.id, now),
        removedPlaceIds,
    )
}

/** keep confirms the place; hide and block-reporter remove it. */
const decidePlace = async (
    transaction: Transaction,
    { targetId, decision, moderator }: DecisionRequest,
    now: number,
): Promise<MapUpdate> => {
    assertPlaceDecidable(
        await lockPlace(transaction, targetId),
        await listPlaceFlags(transaction, [targetId]),
        decision,
    )
    if (decision === 'keep') {
        return {
            staleIds: [],
            objects: [],
            places: [
                await editPlace(transaction, moderator.id, targetId, {}, now),
            ],
        }
    }
    const suggesterId =
        decision === 'block-reporter'
            ? await findLastEditorId(transaction, targetId)
            : null
    const reports = suggesterId
        ? await blockDevice(transaction, suggesterId, moderator, now)
        : []
    await decideReports(transaction, reports, { isHidden: true }, now)
    const placeReports = await listUnendedReports(
        transaction,
        [getPlaceScopeKey(targetId)],
        now,
    )
    await removePlace(transaction, targetId)
    const removedPlaceIds = suggesterId
        ? await removeSuggestions(transaction, suggesterId)
        : []
    const mapUpdate = await getMapUpdate(
        transaction,
        [...reports, ...placeReports],
        moderator.id,
        now,
    )
    return addStaleIds(mapUpdate, [targetId, ...removedPlaceIds])
}

export const applyDecision = async (
    transaction: Transaction,
    request: DecisionRequest,
    now: number,
): Promise<MapUpdate> =>
    (await findPlace(transaction, request.targetId))
        ? decidePlace(transaction, request, now)
        : decideReport(transaction, request, now)
