import { listMergedReports, lockReport } from './queries.ts'
import type { StoredReport } from '../../rules/types.ts'
import type { Transaction } from '../../database/pool.ts'
import { assertObjectLive } from '../../rules/reports.ts'

/** Locks and returns the reports of the object that reportId belongs to: several for a merged spawn. */
export const lockObjectReports = async (
    transaction: Transaction,
    reportId: string,
): Promise<StoredReport[]> =>
    listMergedReports(transaction, [
        (await lockReport(transaction, reportId)).mergeId,
    ])

/** Like lockObjectReports, but throws report_not_live unless at least one of the reports is live. */
export const lockLiveObjectReports = async (
    transaction: Transaction,
    reportId: string,
    now: number,
): Promise<StoredReport[]> => {
    const reports = await lockObjectReports(transaction, reportId)
    assertObjectLive(reports, now)
    return reports
}
