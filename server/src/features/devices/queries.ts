import {
    type Database,
    type Transaction,
    lockKeys,
} from '../../database/pool.ts'
import { ApiError } from '../../rules/errors.ts'
import type { Device } from '../../rules/types.ts'
import { INITIAL_TRUST } from '../../rules/trust.ts'

const DEVICE_COLUMNS = 'id, role, trust, is_blocked AS "isBlocked"'

export const findDevice = async (
    database: Database,
    credentialHash: Buffer,
): Promise<Device | undefined> => {
    const { rows } = await database.query<Device>({
        name: 'find-device',
        text: `SELECT ${DEVICE_COLUMNS} FROM devices WHERE credential_hash = $1`,
        values: [credentialHash],
    })
    return rows[0]
}

/** The no-op update makes a concurrent first request return the existing row. */
export const insertDevice = async (
    database: Database,
    credentialHash: Buffer,
    now: number,
): Promise<Device> => {
    const { rows } = await database.query<Device>(
        `INSERT INTO devices (credential_hash, trust, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (credential_hash) DO UPDATE SET trust = devices.trust
         RETURNING ${DEVICE_COLUMNS}`,
        [credentialHash, INITIAL_TRUST, new Date(now)],
    )
    return rows[0]!
}

/**
 * Serializes one device's writes and returns its current row, or undefined once it is deleted.
 * The lock order is devices, then report scopes, then rows.
 */
export const lockDeviceIfExists = async (
    transaction: Transaction,
    deviceId: string,
): Promise<Device | undefined> => {
    await lockKeys(transaction, [`device:${deviceId}`])
    const { rows } = await transaction.query<Device>(
        `SELECT ${DEVICE_COLUMNS} FROM devices WHERE id = $1`,
        [deviceId],
    )
    return rows[0]
}

export const lockDevice = async (
    transaction: Transaction,
    deviceId: string,
): Promise<Device> => {
    const device = await lockDeviceIfExists(transaction, deviceId)
    if (!device) {
        throw new ApiError(
            'not_found',
            'the device was deleted during the request',
        )
    }
    return device
}

export const updateRole = async (
    database: Database,
    deviceId: string,
    role: Device['role'],
): Promise<boolean> => {
    const { rowCount } = await database.query(
        'UPDATE devices SET role = $2 WHERE id = $1',
        [deviceId, role],
    )
    return rowCount === 1
}

export const updatePushToken = async (
    database: Database,
    deviceId: string,
    pushToken: string | null,
): Promise<void> => {
    await database.query('UPDATE devices SET push_token = $2 WHERE id = $1', [
        deviceId,
        pushToken,
    ])
}

export const markDeviceBlocked = async (
    transaction: Transaction,
    deviceId: string,
): Promise<void> => {
    await transaction.query(
        'UPDATE devices SET is_blocked = true WHERE id = $1',
        [deviceId],
    )
}
