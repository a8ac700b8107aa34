import { type MapUpdate, getMapUpdate } from '../reports/live-objects.ts'
import { assertFlaggable, isHiddenByFlag } from '../../rules/moderation.ts'
import { insertFlags, listFlags } from './queries.ts'
import type { ReportType } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { assertNotBlocked } from '../../rules/reports.ts'
import { lockDevice } from '../devices/queries.ts'
import { lockLiveObjectReports } from '../reports/lock-object.ts'
import { randomUUID } from 'node:crypto'
import { recordSubmission } from '../devices/submissions.ts'
import { setReportsHidden } from '../moderation/visibility.ts'

export const flagReport = async (
    transaction: Transaction,
    deviceId: string,
    {
        targetType,
        targetId,
        reason,
    }: { targetType: ReportType; targetId: string; reason: string },
    now: number,
): Promise<{ isHidden: boolean; mapUpdate: MapUpdate }> => {
    const device = await lockDevice(transaction, deviceId)
    assertNotBlocked(device)
    const reports = await lockLiveObjectReports(transaction, targetId, now)
    const reportIds = reports.map(report => report.id)
    const previousFlags = await listFlags(transaction, reportIds)
    assertFlaggable(reports, targetType, previousFlags, device)
    await recordSubmission(
        transaction,
        { id: randomUUID(), deviceId, kind: 'flag', targetId },
        now,
    )
    await insertFlags(transaction, reportIds, deviceId, reason.trim(), now)
    const isHidden = isHiddenByFlag(previousFlags, device)
    if (isHidden) {
        await setReportsHidden(transaction, reports, { isHidden }, now)
    }
    return {
        isHidden,
        mapUpdate: await getMapUpdate(transaction, reports, deviceId, now),
    }
}
