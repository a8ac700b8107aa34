import { isInsideBounds, isInsideShape } from '../domain/geometry'
import type { MapRegion } from '../types/map'
import { selectUnfilteredObjects } from '../store/selectors/map-selectors'
import { useAppSelector } from './use-app-store'
import { useMemo } from 'react'

/** True if no object, filtered or not, is in view or within the last scan. */
export const useIsMapEmpty = (region: MapRegion | undefined): boolean => {
    const objects = useAppSelector(selectUnfilteredObjects)
    const scannedShape = useAppSelector(state => state.feed.lastScan?.shape)
    return useMemo(
        () =>
            !objects.some(
                object =>
                    !region ||
                    isInsideBounds(object, region.bounds) ||
                    (scannedShape && isInsideShape(object, scannedShape)),
            ),
        [objects, region, scannedShape],
    )
}
