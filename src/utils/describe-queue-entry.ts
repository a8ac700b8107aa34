import type { ReportQueueEntry } from '../types/models'

/** Lists each distinct reason once, the most frequent first: "Wrong species ×2". */
export const formatFlagReasons = (
    flags: ReportQueueEntry['flags'],
): string[] => {
    const countByReason = new Map<string, number>()
    for (const { reason } of flags)
        countByReason.set(reason, (countByReason.get(reason) ?? 0) + 1)
    return [...countByReason]
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .map(([reason, count]) => (count > 1 ? `${reason} ×${count}` : reason))
}
