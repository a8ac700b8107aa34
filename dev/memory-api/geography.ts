import { DAY_MS, HOUR_MS } from '../../server/src/rules/limits.ts'
import { getCellCenter, getCellToken } from '../../src/domain/s2-cells'
import type { Geography } from '../../server/src/rules/resolve-report.ts'
import { floorTime } from '../../server/src/rules/time.ts'

export const geography: Geography = {
    getCellToken,
    getCellCenter,
    /** Approximates the time zone from the longitude; the server's boundary data needs a file system. */
    getLocalDay: ({ lon }, time) => {
        const offsetMs = Math.round(lon / 15) * HOUR_MS
        const localMidnight = floorTime(time + offsetMs, DAY_MS)
        return {
            day: new Date(localMidnight).toISOString().slice(0, 10),
            endAt: localMidnight + DAY_MS - offsetMs,
        }
    },
}
