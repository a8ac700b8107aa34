import { listMergedReports, lockReport } from './queries.ts'
import type { StoredReport } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { selectEntryReports } from '../../rules/moderation.ts'
import { selectLiveObjectReports } from '../../rules/reports.ts'

/** Locks and returns the reports that a decision on reportId applies to: several for a merged spawn. */
export const lockEntryReports = async (
    transaction: Transaction,
    reportId: string,
): Promise<StoredReport[]> => {
    const target = await lockReport(transaction, reportId)
    return selectEntryReports(
        target,
        await listMergedReports(transaction, [target.mergeId]),
    )
}

/** Locks and returns the visible reports of the object that reportId belongs to, or throws report_not_live. */
export const lockLiveObjectReports = async (
    transaction: Transaction,
    reportId: string,
    now: number,
): Promise<StoredReport[]> => {
    const { mergeId } = await lockReport(transaction, reportId)
    return selectLiveObjectReports(
        await listMergedReports(transaction, [mergeId]),
        now,
    )
}
