import { IS_VISIBLE, OBJECT_JSON } from '../reports/live-objects.ts'
import {
    MAX_OBJECTS_PER_KIND,
    SCAN_COOLDOWN_MS,
    WEATHER_CELL_RADIUS_M,
} from '../../rules/limits.ts'
import { SCAN_LIST_NAMES, createCooldownError } from '../../rules/scans.ts'
import { formatCircleBoxes, formatPolygons } from '../../database/geometry.ts'
import type { Coordinate } from '../../rules/types.ts'
import type { Database } from '../../database/pool.ts'
import { formatTime } from '../../rules/time.ts'

/** A circle, or a polygon with its bounding circle. */
export interface ScanArea {
    center: Coordinate
    radiusM: number
    polygon?: Coordinate[]
}

interface ScanRow {
    type: keyof typeof SCAN_LIST_NAMES | 'cooldown'
    objects: string | null
    isTruncated: boolean
}

const DISTANCE = 'calculate_distance_m(lat, lon, $4, $5)'

/**
 * One statement claims the cooldown and reads the objects, so a failed scan consumes no cooldown.
 * It returns no rows while the cooldown is running.
 */
const buildScanStatement = (
    areaType: 'box' | 'polygon',
    isInside: string,
): string => `
    WITH claim AS (
        INSERT INTO scan_cooldowns AS cooldown (device_id, next_scan_at) VALUES ($1, $3)
        ON CONFLICT (device_id) DO UPDATE SET next_scan_at = $3 WHERE cooldown.next_scan_at <= $2
        RETURNING 1
    ), found AS (
        SELECT 'place' AS type, body, ${DISTANCE} AS distance
        FROM unnest($7::${areaType}[]) AS area JOIN places ON point(lon, lat) <@ area
        WHERE ${isInside} AND (event_ends IS NULL OR event_ends > $2)
        UNION ALL
        SELECT type, ${OBJECT_JSON}, ${DISTANCE}
        FROM unnest($7::${areaType}[]) AS area JOIN live_objects ON point(lon, lat) <@ area
        WHERE type <> 'weather' AND ${isInside} AND ${IS_VISIBLE}
        UNION ALL
        SELECT type, ${OBJECT_JSON}, 0
        FROM unnest($8::box[]) AS area JOIN live_objects ON point(lon, lat) <@ area
        WHERE type = 'weather' AND ${DISTANCE} <= $6::float8 + ${WEATHER_CELL_RADIUS_M} AND ${IS_VISIBLE}
    ), ranked AS (
        SELECT type, body, row_number() OVER (PARTITION BY type ORDER BY distance) AS rank
        FROM found WHERE EXISTS (SELECT FROM claim)
    )
    SELECT type, string_agg(body, ',') FILTER (WHERE rank <= ${MAX_OBJECTS_PER_KIND}) AS objects,
           count(*) > ${MAX_OBJECTS_PER_KIND} AS "isTruncated"
    FROM ranked GROUP BY type
    UNION ALL SELECT 'cooldown', NULL, false FROM claim`

const CIRCLE_SCAN = {
    name: 'scan-circle',
    text: buildScanStatement('box', `${DISTANCE} <= $6`),
}
const POLYGON_SCAN = {
    name: 'scan-polygon',
    text: buildScanStatement('polygon', 'true'),
}

const getNextScanAt = async (
    database: Database,
    deviceId: string,
): Promise<number> => {
    const { rows } = await database.query<{ nextScanAt: Date }>(
        'SELECT next_scan_at AS "nextScanAt" FROM scan_cooldowns WHERE device_id = $1',
        [deviceId],
    )
    return rows[0]?.nextScanAt.getTime() ?? 0
}

/** Returns the ScanResult schema as JSON text, or throws scan_cooldown. */
export const scanArea = async (
    database: Database,
    deviceId: string,
    { center, radiusM, polygon }: ScanArea,
    now: number,
): Promise<string> => {
    const nextScanAt = now + SCAN_COOLDOWN_MS
    const { rows } = await database.query<ScanRow>({
        ...(polygon ? POLYGON_SCAN : CIRCLE_SCAN),
        values: [
            deviceId,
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
    })
    if (rows.length === 0) {
        throw createCooldownError(await getNextScanAt(database, deviceId), now)
    }
    const lists = Object.entries(SCAN_LIST_NAMES).map(
        ([type, name]) =>
            `"${name}":[${rows.find(row => row.type === type)?.objects ?? ''}]`,
    )
    return `{"nextScanAt":"${formatTime(nextScanAt)}","isTruncated":${rows.some(row => row.isTruncated)},${lists.join(',')}}`
}
