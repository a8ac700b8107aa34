export const MIN_RADIUS_M = 100
export const MAX_RADIUS_M = 2000
export const DEFAULT_RADIUS_M = 500
export const RADIUS_STEP_M = 50
/** A scan returns the weather of the cells whose centers are within this margin of its area. */
export const WEATHER_MARGIN_M = 8000
