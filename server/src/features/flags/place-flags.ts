import type { Database, Transaction } from '../../database/pool.ts'
import type { PlaceFlag } from '../../rules/moderation.ts'

export const listPlaceFlags = async (
    database: Database,
    placeIds: string[],
): Promise<PlaceFlag[]> => {
    const { rows } = await database.query<PlaceFlag>(
        `SELECT place_id AS "placeId", device_id AS "deviceId", reason,
                (extract(epoch FROM created_at) * 1000)::float8 AS "createdAt"
         FROM place_flags WHERE place_id = ANY($1) ORDER BY created_at`,
        [placeIds],
    )
    return rows
}

/** Flags the place and adds it to the moderation queue. The caller holds its scope lock. */
export const insertPlaceFlag = async (
    transaction: Transaction,
    { placeId, deviceId, reason, createdAt }: PlaceFlag,
): Promise<void> => {
    await transaction.query(
        'INSERT INTO place_flags (place_id, device_id, reason, created_at) VALUES ($1, $2, $3, $4)',
        [placeId, deviceId, reason, new Date(createdAt)],
    )
    await transaction.query(
        'UPDATE places SET queued_at = $2 WHERE id = $1 AND queued_at IS NULL',
        [placeId, new Date(createdAt)],
    )
}

export const deletePlaceFlags = async (
    transaction: Transaction,
    placeId: string,
): Promise<void> => {
    await transaction.query('DELETE FROM place_flags WHERE place_id = $1', [
        placeId,
    ])
}

/** Removes from the queue each confirmed place that no device other than deviceId has flagged. */
export const dequeuePlacesFlaggedOnlyBy = async (
    transaction: Transaction,
    deviceId: string,
): Promise<void> => {
    await transaction.query(
        `UPDATE places SET queued_at = NULL
         WHERE id IN (SELECT place_id FROM place_flags WHERE device_id = $1) AND NOT body::jsonb ? 'isUnconfirmed'
           AND NOT EXISTS (SELECT FROM place_flags WHERE place_id = places.id AND device_id <> $1)`,
        [deviceId],
    )
}
