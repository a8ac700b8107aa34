import type { Coordinate, Watch } from '../types/models'
import type { Shape } from '../types/geometry'
import { getOutline } from './geometry'

export const MAX_WATCH_COUNT = 100
const MAX_AREA_POINT_COUNT = 32
/** Covers the error of getOutline's planar projection up to 85° of latitude. */
const RADIUS_MARGIN = 1.005

/** A watch without its area, which is always the active area. */
export type WatchRule = Omit<Watch, 'area'>

export const hasSameTarget = (first: WatchRule, second: WatchRule): boolean =>
    first.kind === second.kind && first.value === second.value

/** Returns a polygon's points, or the points of a polygon that contains a circle. */
export const getWatchArea = (shape: Shape): Coordinate[] =>
    shape.shape === 'polygon'
        ? shape.points
        : getOutline(
              {
                  ...shape,
                  radiusM:
                      (shape.radiusM * RADIUS_MARGIN) /
                      Math.cos(Math.PI / MAX_AREA_POINT_COUNT),
              },
              MAX_AREA_POINT_COUNT,
          )
