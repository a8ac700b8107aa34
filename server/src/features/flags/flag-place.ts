import { insertPlaceFlag, listPlaceFlags } from './place-flags.ts'
import type { MapUpdate } from '../reports/live-objects.ts'
import type { Transaction } from '../../database/pool.ts'
import { assertNotBlocked } from '../../rules/reports.ts'
import { assertNotFlaggedBy } from '../../rules/moderation.ts'
import { lockDevice } from '../devices/queries.ts'
import { lockPlace } from '../places/write-places.ts'
import { randomUUID } from 'node:crypto'
import { recordSubmission } from '../devices/submissions.ts'

/** Queues the place for a moderator. Flags never hide a place, because other players' reports depend on it. */
export const flagPlace = async (
    transaction: Transaction,
    deviceId: string,
    { targetId, reason }: { targetId: string; reason: string },
    now: number,
): Promise<{ isHidden: boolean; mapUpdate: MapUpdate }> => {
    const device = await lockDevice(transaction, deviceId)
    assertNotBlocked(device)
    const place = await lockPlace(transaction, targetId)
    assertNotFlaggedBy(await listPlaceFlags(transaction, [place.id]), device)
    await recordSubmission(
        transaction,
        { id: randomUUID(), deviceId, kind: 'flag', targetId },
        now,
    )
    await insertPlaceFlag(transaction, {
        placeId: place.id,
        deviceId,
        reason: reason.trim(),
        createdAt: now,
    })
    return {
        isHidden: false,
        mapUpdate: { staleIds: [], objects: [], places: [place] },
    }
}
