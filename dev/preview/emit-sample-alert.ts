import { MINUTE_MS, formatApiTime } from '../../src/domain/time'
import type { AppDependencies } from '../../src/types/dependencies'
import type { Coordinate } from '../../src/types/models'
import { applyOffset } from '../../src/domain/geometry'
import { buildNotification } from '../../src/utils/describe-alert'
import { createApiClient } from '../../src/services/network/client'
import { createReport } from '../../src/services/network/reports'
import { v4 as createUuid } from 'uuid'
import { getProfile } from '../../src/services/network/device'

const DRATINI_ID = 147

/** Reports a spawn near position from a new device, and shows its notification whatever the watches are. */
export const emitSampleAlert = async (
    { api, push, clock }: AppDependencies,
    position: Coordinate,
): Promise<void> => {
    let serverTime = clock.now()
    const client = createApiClient({
        ...api,
        deviceId: createUuid(),
        onServerTime: time => (serverTime = time),
    })
    // The server's clock may have been advanced from another tab.
    await getProfile(client)
    const { mapUpdate } = await createReport(client, createUuid(), {
        type: 'spawn',
        ...applyOffset(position, { eastM: 90, northM: 120 }),
        speciesId: DRATINI_ID,
        level: 28,
        ivAtk: 15,
        ivDef: 15,
        ivSta: 15,
        despawnAt: formatApiTime(serverTime + 20 * MINUTE_MS),
    })
    const object = { ...mapUpdate.objects[0], isOwn: false }
    await push.showNotification(
        buildNotification({ id: createUuid(), object }, serverTime),
    )
}
