import { IS_VISIBLE, buildObjectJson } from '../reports/live-objects.ts'
import {
    MAX_OBJECTS_PER_KIND,
    SCAN_COOLDOWN_MS,
    WEATHER_CELL_RADIUS_M,
} from '../../rules/limits.ts'
import { formatCircleBoxes, formatPolygons } from '../../database/geometry.ts'
import type { Coordinate } from '../../rules/types.ts'
import type { Database } from '../../database/pool.ts'
import { SCAN_LIST_NAMES } from '../../rules/scans.ts'
import { formatTime } from '../../rules/time.ts'

/** A circle, or a polygon with its bounding circle. */
export interface ScanArea {
    center: Coordinate
    radiusM: number
    polygon?: Coordinate[]
}

interface ScanRow {
    type: keyof typeof SCAN_LIST_NAMES
    objects: string | null
    isTruncated: boolean
}

const OBJECT_JSON = buildObjectJson('(SELECT device_id FROM claim)')
const DISTANCE = 'calculate_distance_m(lat, lon, $4, $5)'

/**
 * SQL that joins table to the areas of an array parameter. The subquery hides the array's length from
 * the planner, which would otherwise replan every execution for a lower estimate.
 */
const joinAreas = (table: string, areas: string): string =>
    `unnest((SELECT ${areas})) AS area JOIN ${table} ON point(lon, lat) <@ area`

/** SQL for the nearest members of objects, which is comma-separated JSON. Only this case needs a sort. */
const NEAREST_OBJECTS = `
    SELECT string_agg(body::text, ',') FROM (
        SELECT body FROM CAST('[' || objects || ']' AS json) AS list,
            ROWS FROM (json_array_elements(list), json_to_recordset(list) AS (lat float8, lon float8))
                AS members (body, lat, lon)
        ORDER BY ${DISTANCE} LIMIT ${MAX_OBJECTS_PER_KIND}) AS nearest`

/**
 * One statement claims the cooldown and reads the objects, so a failed scan consumes no cooldown.
 * It returns no rows if the claim fails, and otherwise at least the row of places.
 */
const buildScanStatement = (
    areaType: 'box' | 'polygon',
    isInside: string,
): string => `
    WITH claim AS (
        INSERT INTO scan_cooldowns AS cooldown (device_id, next_scan_at)
        SELECT id, $3 FROM devices WHERE credential_hash = $1
        ON CONFLICT (device_id) DO UPDATE SET next_scan_at = $3 WHERE cooldown.next_scan_at <= $2
        RETURNING device_id
    ), lists (type, objects, object_count) AS (
        SELECT 'place', string_agg(body, ','), count(*)
        FROM ${joinAreas('places', `$7::${areaType}[]`)}
        WHERE ${isInside} AND (event_ends IS NULL OR event_ends > $2)
        UNION ALL
        SELECT type, string_agg(${OBJECT_JSON}, ','), count(*)
        FROM ${joinAreas('live_objects', `$7::${areaType}[]`)}
        WHERE type <> 'weather' AND ${isInside} AND ${IS_VISIBLE} GROUP BY type
        UNION ALL
        SELECT 'weather', string_agg(${OBJECT_JSON}, ','), count(*)
        FROM ${joinAreas('live_objects', '$8::box[]')}
        WHERE type = 'weather' AND ${DISTANCE} <= $6::float8 + ${WEATHER_CELL_RADIUS_M} AND ${IS_VISIBLE}
    )
    SELECT type, object_count > ${MAX_OBJECTS_PER_KIND} AS "isTruncated",
           CASE WHEN object_count > ${MAX_OBJECTS_PER_KIND} THEN (${NEAREST_OBJECTS}) ELSE objects END AS objects
    FROM lists WHERE EXISTS (SELECT FROM claim)`

const CIRCLE_SCAN = buildScanStatement('box', `${DISTANCE} <= $6`)
const POLYGON_SCAN = buildScanStatement('polygon', 'true')

export const getNextScanAt = async (
    database: Database,
    deviceId: string,
): Promise<number> => {
    const { rows } = await database.query<{ nextScanAt: Date }>(
        'SELECT next_scan_at AS "nextScanAt" FROM scan_cooldowns WHERE device_id = $1',
        [deviceId],
    )
    return rows[0]?.nextScanAt.getTime() ?? 0
}

/** Returns the ScanResult schema as JSON text, or undefined if the device is new or its cooldown is running. */
export const scanArea = async (
    database: Database,
    credentialHash: Buffer,
    { center, radiusM, polygon }: ScanArea,
    now: number,
): Promise<string | undefined> => {
    const nextScanAt = now + SCAN_COOLDOWN_MS
    const { rows } = await database.query<ScanRow>(
        polygon ? POLYGON_SCAN : CIRCLE_SCAN,
        [
            credentialHash,
            new Date(now),
            new Date(nextScanAt),
            center.lat,
            center.lon,
            radiusM,
            polygon
                ? formatPolygons(polygon)
                : formatCircleBoxes(center, radiusM),
            formatCircleBoxes(center, radiusM + WEATHER_CELL_RADIUS_M),
        ],
    )
    if (rows.length === 0) return undefined
    const lists = Object.entries(SCAN_LIST_NAMES).map(
        ([type, name]) =>
            `"${name}":[${rows.find(row => row.type === type)?.objects ?? ''}]`,
    )
    return `{"nextScanAt":"${formatTime(nextScanAt)}","isTruncated":${rows.some(row => row.isTruncated)},${lists.join(',')}}`
}
