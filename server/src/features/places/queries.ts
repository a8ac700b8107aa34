import type { Coordinate, Place, StoredReport } from '../../rules/types.ts'
import type { Database, Transaction } from '../../database/pool.ts'
import { ApiError } from '../../rules/errors.ts'
import { MAX_OBJECTS_PER_KIND } from '../../rules/limits.ts'
import { formatCircleBoxes } from '../../database/geometry.ts'
import { getPlaceId } from '../../rules/reports.ts'

export const listPlacesById = async (
    database: Database,
    ids: string[],
): Promise<Place[]> => {
    if (ids.length === 0) return []
    const { rows } = await database.query<{ place: Place }>(
        'SELECT body::json AS place FROM places WHERE id = ANY($1)',
        [ids],
    )
    return rows.map(row => row.place)
}

export const findPlace = async (
    database: Database,
    id: string,
): Promise<Place | undefined> => (await listPlacesById(database, [id]))[0]

export const getPlace = async (
    database: Database,
    id: string,
): Promise<Place> => {
    const place = await findPlace(database, id)
    if (!place) {
        throw new ApiError('place_not_found', `place ${id} does not exist`)
    }
    return place
}

/** The key type admits undefined, the place id of a spawn or weather report, which has no entry. */
export const getPlacesOfReports = async (
    database: Database,
    reports: StoredReport[],
): Promise<Map<string | undefined, Place>> => {
    const places = await listPlacesById(
        database,
        reports.flatMap(report => getPlaceId(report.input) ?? []),
    )
    return new Map(places.map(place => [place.id, place]))
}

/** Returns comma-separated Place JSON, nearest first, without event stops that ended by visibleAt. */
export const listNearbyPlaces = async (
    database: Database,
    center: Coordinate,
    radiusM: number,
    visibleAt: number,
): Promise<string> => {
    const { rows } = await database.query<{ places: string | null }>(
        `SELECT string_agg(body, ',' ORDER BY distance) AS places FROM (
             SELECT body, distance
             FROM unnest($1::box[]) AS area JOIN places ON point(lon, lat) <@ area,
                  calculate_distance_m(lat, lon, $2, $3) AS distance
             WHERE distance <= $4 AND (event_ends IS NULL OR event_ends > $5)
             ORDER BY distance LIMIT $6) AS nearest`,
        [
            formatCircleBoxes(center, radiusM),
            center.lat,
            center.lon,
            radiusM,
            new Date(visibleAt),
            MAX_OBJECTS_PER_KIND,
        ],
    )
    return rows[0]?.places ?? ''
}

/** Inserts or replaces places. An unconfirmed place enters the moderation queue. */
export const savePlaces = async (
    transaction: Transaction,
    places: Place[],
    updatedBy: string | null,
    now: number,
): Promise<void> => {
    const rows = places.map(place => ({
        id: place.id,
        kind: place.kind,
        name: place.name,
        lat: place.lat,
        lon: place.lon,
        event_ends: place.eventEnds,
        queued_at: place.isUnconfirmed ? new Date(now) : null,
        updated_by: updatedBy,
        body: JSON.stringify(place),
    }))
    await transaction.query(
        `INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1)
         ON CONFLICT (id) DO UPDATE SET
             kind = excluded.kind, name = excluded.name, lat = excluded.lat, lon = excluded.lon,
             event_ends = excluded.event_ends, queued_at = excluded.queued_at,
             updated_by = excluded.updated_by, body = excluded.body`,
        [JSON.stringify(rows)],
    )
}

export const deletePlace = async (
    transaction: Transaction,
    id: string,
): Promise<void> => {
    await transaction.query('DELETE FROM places WHERE id = $1', [id])
}

/** Returns the device's unconfirmed places at which no other device has a report. */
export const listUnusedSuggestionIds = async (
    database: Database,
    deviceId: string,
): Promise<string[]> => {
    const { rows } = await database.query<{ id: string }>(
        `SELECT id FROM places WHERE updated_by = $1 AND body::jsonb ? 'isUnconfirmed'
           AND NOT EXISTS (SELECT FROM reports WHERE place_id = places.id AND device_id <> $1)`,
        [deviceId],
    )
    return rows.map(row => row.id)
}

export const findLastEditorId = async (
    database: Database,
    placeId: string,
): Promise<string | null> => {
    const { rows } = await database.query<{ deviceId: string | null }>(
        'SELECT updated_by AS "deviceId" FROM places WHERE id = $1',
        [placeId],
    )
    return rows[0]?.deviceId ?? null
}
