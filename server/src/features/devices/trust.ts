import { type TrustEffect, applyTrustEffect } from '../../rules/trust.ts'
import type { Transaction } from '../../database/pool.ts'

/** Sets each report's one effect on its reporter's trust, replacing any previous effect. */
export const setTrustEffect = async (
    transaction: Transaction,
    reportIds: string[],
    effect: TrustEffect,
): Promise<void> => {
    const { rows: reports } = await transaction.query<{
        id: string
        deviceId: string
        trustDelta: number | null
    }>(
        `SELECT id, device_id AS "deviceId", trust_delta AS "trustDelta" FROM reports
         WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
        [reportIds],
    )
    const { rows: devices } = await transaction.query<{
        id: string
        trust: number
    }>(
        'SELECT id, trust FROM devices WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
        [reports.map(report => report.deviceId)],
    )
    const trustByDeviceId = new Map(
        devices.map(device => [device.id, device.trust]),
    )
    const trustDeltas = reports.map(report => {
        const { trust, trustDelta } = applyTrustEffect(
            trustByDeviceId.get(report.deviceId)!,
            report.trustDelta,
            effect,
        )
        trustByDeviceId.set(report.deviceId, trust)
        return trustDelta
    })
    await transaction.query(
        `UPDATE reports SET trust_delta = changed.trust_delta
         FROM unnest($1::uuid[], $2::int[]) AS changed (id, trust_delta) WHERE reports.id = changed.id`,
        [reports.map(report => report.id), trustDeltas],
    )
    await transaction.query(
        `UPDATE devices SET trust = changed.trust
         FROM unnest($1::uuid[], $2::int[]) AS changed (id, trust)
         WHERE devices.id = changed.id AND devices.trust <> changed.trust`,
        [[...trustByDeviceId.keys()], [...trustByDeviceId.values()]],
    )
}
