import type { Place, PlaceInput, PlaceReportInput } from '../../rules/types.ts'
import {
    REPORT_COLUMNS,
    deleteReports,
    queryReports,
    saveReports,
} from '../reports/queries.ts'
import { type Transaction, lockKeys } from '../../database/pool.ts'
import {
    applyPlacePatch,
    getRequiredPlaceKind,
    resolvePlace,
} from '../../rules/places.ts'
import {
    assertIdUnused,
    findSubmissionTarget,
    recordSubmission,
} from '../devices/submissions.ts'
import { deletePlace, findPlace, getPlace, savePlaces } from './queries.ts'
import { assertNotBlocked } from '../../rules/reports.ts'
import { deletePlaceFlags } from '../flags/place-flags.ts'
import { geography } from '../../geography.ts'
import { getPlaceScopeKey } from '../../rules/resolve-report.ts'
import { lockDevice } from '../devices/queries.ts'
import { rebuildLiveObjects } from '../reports/live-objects.ts'

type IdentifiedPlaceInput = PlaceInput & { id: string }

export const lockPlace = async (
    transaction: Transaction,
    id: string,
): Promise<Place> => {
    await lockKeys(transaction, [getPlaceScopeKey(id)])
    return getPlace(transaction, id)
}

export const suggestPlace = async (
    transaction: Transaction,
    deviceId: string,
    input: IdentifiedPlaceInput,
    now: number,
): Promise<Place> => {
    const device = await lockDevice(transaction, deviceId)
    if (await findSubmissionTarget(transaction, input.id, deviceId)) {
        return getPlace(transaction, input.id)
    }
    assertNotBlocked(device)
    await recordSubmission(
        transaction,
        { id: input.id, deviceId, kind: 'report', targetId: input.id },
        now,
    )
    const place = {
        ...resolvePlace(input.id, input, geography.getCellToken),
        isUnconfirmed: true,
    }
    await savePlaces(transaction, [place], deviceId, now)
    return place
}

/** A retry with the same id returns the stored place. */
export const createPlace = async (
    transaction: Transaction,
    moderatorId: string,
    input: IdentifiedPlaceInput,
    now: number,
): Promise<Place> => {
    await lockKeys(transaction, [getPlaceScopeKey(input.id)])
    const storedPlace = await findPlace(transaction, input.id)
    if (storedPlace) return storedPlace
    await assertIdUnused(transaction, input.id)
    const place = resolvePlace(input.id, input, geography.getCellToken)
    await savePlaces(transaction, [place], moderatorId, now)
    return place
}

/** Also confirms the place, dismisses its flags, moves its reports and deletes those that its kind no longer fits. */
export const editPlace = async (
    transaction: Transaction,
    moderatorId: string,
    id: string,
    patch: Partial<PlaceInput>,
    now: number,
): Promise<Place> => {
    const place = resolvePlace(
        id,
        applyPlacePatch(await lockPlace(transaction, id), patch),
        geography.getCellToken,
    )
    await savePlaces(transaction, [place], moderatorId, now)
    await deletePlaceFlags(transaction, id)
    const reports = await queryReports(
        transaction,
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE place_id = $1`,
        [id],
    )
    const fittingReports = reports.filter(
        report =>
            getRequiredPlaceKind(report.input as PlaceReportInput) ===
            place.kind,
    )
    await deleteReports(
        transaction,
        reports
            .filter(report => !fittingReports.includes(report))
            .map(report => report.id),
    )
    await saveReports(
        transaction,
        fittingReports.map(report => ({
            ...report,
            lat: place.lat,
            lon: place.lon,
        })),
    )
    await rebuildLiveObjects(transaction, fittingReports, now)
    return place
}

export const removePlace = async (
    transaction: Transaction,
    id: string,
): Promise<void> => {
    await lockPlace(transaction, id)
    await deletePlace(transaction, id)
}
