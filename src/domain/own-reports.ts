import type { OwnReport } from '../types/models'

/** report.status is the status at the time of the response, so a live report may have ended since. */
export const getOwnReportStatus = (
    report: OwnReport,
    now: number,
): OwnReport['status'] =>
    report.status === 'live' && Date.parse(report.endAt) <= now
        ? 'ended'
        : report.status

/** Returns 0 once the edit window has closed or the report is no longer live. */
export const getEditTimeLeftMs = (report: OwnReport, now: number): number =>
    report.status === 'live'
        ? Math.max(
              0,
              Math.min(
                  Date.parse(report.editableUntil),
                  Date.parse(report.endAt),
              ) - now,
          )
        : 0
