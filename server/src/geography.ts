import { find as findTimeZones, setCache } from 'geo-tz'
import { DateTime } from 'luxon'
import type { Geography } from './rules/resolve-report.ts'
import { s2 } from 's2js'

const DEGREES_PER_RADIAN = 180 / Math.PI

// The default cache of decoded tiles is unbounded, and a lookup without it is as fast.
setCache({ store: { get: () => undefined, set: () => {} } })

export const geography: Geography = {
    getCellToken: ({ lat, lon }, level) =>
        s2.cellid.toToken(
            s2.cellid.parent(
                s2.cellid.fromLatLng(s2.LatLng.fromDegrees(lat, lon)),
                level,
            ),
        ),

    getCellCenter: token => {
        const { lat, lng } = s2.cellid.latLng(s2.cellid.fromToken(token))
        return { lat: lat * DEGREES_PER_RADIAN, lon: lng * DEGREES_PER_RADIAN }
    },

    getLocalDay: ({ lat, lon }, time) => {
        const localTime = DateTime.fromMillis(time, {
            zone: findTimeZones(lat, lon)[0],
        })
        return {
            day: localTime.toFormat('yyyy-MM-dd'),
            endAt: localTime.plus({ days: 1 }).startOf('day').toMillis(),
        }
    },
}
