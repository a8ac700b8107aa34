import type { Coordinate } from '../../types/models'
import type { RootState } from '../store'
import type { Shape } from '../../types/geometry'
import { calculateBoundingCircle } from '../../domain/geometry'
import { createSelector } from '@reduxjs/toolkit'
import { selectActiveArea } from '../slices/areas-slice'
import { selectPosition } from '../slices/session-slice'

/** True if a radius scan covers the Map's center instead of the player's position. */
export const selectIsScanningMapCenter = ({ session }: RootState): boolean =>
    session.isPannedAway || !session.position

const selectScanCenter = (state: RootState): Coordinate | undefined =>
    selectIsScanningMapCenter(state)
        ? state.viewport.camera?.center
        : state.session.position

/** What the next scan covers; undefined until there is an area, a position or a picked point. */
export const selectScanShape = createSelector(
    [
        selectActiveArea,
        selectScanCenter,
        (state: RootState) => state.settings.radiusM,
    ],
    (activeArea, center, radiusM): Shape | undefined =>
        activeArea ?? (center && { shape: 'circle', center, radiusM }),
)

/** The point that distances are measured from: the player, or else the center of the scan. */
export const selectOrigin = createSelector(
    [selectPosition, selectScanShape],
    (position, shape): Coordinate | undefined =>
        position ?? (shape && calculateBoundingCircle(shape).center),
)
