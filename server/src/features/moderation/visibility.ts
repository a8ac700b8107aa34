import type { StoredReport } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { rebuildLiveObjects } from '../reports/live-objects.ts'
import { setTrustEffect } from '../devices/trust.ts'

/** Hides or restores reports, with the trust penalty or its refund. The caller holds their scope locks. */
export const setReportsHidden = async (
    transaction: Transaction,
    reports: StoredReport[],
    { isHidden }: { isHidden: boolean },
    now: number,
): Promise<void> => {
    const changedIds = reports
        .filter(report => report.isHidden !== isHidden)
        .map(report => report.id)
    await transaction.query(
        'UPDATE reports SET is_hidden = $2 WHERE id = ANY($1)',
        [changedIds, isHidden],
    )
    await setTrustEffect(transaction, changedIds, isHidden ? 'penalty' : 'none')
    await rebuildLiveObjects(transaction, reports, now)
}
