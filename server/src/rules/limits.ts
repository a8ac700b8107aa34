export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const SCAN_COOLDOWN_MS = 30 * SECOND_MS
export const MIN_SCAN_RADIUS_M = 100
export const MAX_SCAN_RADIUS_M = 2000
export const MAX_POLYGON_POINTS = 20
export const MAX_POLYGON_SPAN_M = 10_000
export const MAX_OBJECTS_PER_KIND = 5000
/** Exceeds the distance from any point of a level-10 S2 cell to the cell's center. */
export const WEATHER_CELL_RADIUS_M = 8000

export const SUBMISSION_WINDOW_MS = HOUR_MS
export const MAX_SUBMISSIONS_PER_WINDOW = 30
export const EDIT_WINDOW_MS = 10 * MINUTE_MS
export const TIME_TOLERANCE_MS = 15 * SECOND_MS
export const REPORT_RETENTION_MS = 7 * DAY_MS

export const MERGE_DISTANCE_M = 20
export const MERGE_INTERVAL_MS = 2 * MINUTE_MS
export const GYM_SLOT_COUNT = 6
export const FLAG_COUNT_TO_HIDE = 3
export const MAX_WATCH_COUNT = 100
export const MAX_WATCH_AREA_POINTS = 32
export const MAX_PLACE_NAME_LENGTH = 120
