import type { Coordinate } from '../types/models'
import type { MapCamera } from '../types/map'
import { calculateMetersPerPoint } from './map-camera'
import { calculateOffset } from './geometry'

export const MARKER_SIZE = 36
export const LABEL_HEIGHT = 18
export const LABEL_GAP = 3

interface Box {
    x: number
    y: number
    width: number
    height: number
}

interface LabeledMarker extends Coordinate {
    id: string
    /** 0 for a marker without a label, which only blocks the labels of others. */
    labelWidth: number
}

/** Label widths are upper estimates and corners are rounded, so boxes may overlap this much. */
const OVERLAP_TOLERANCE = 6

const isOverlapping = (first: Box, second: Box): boolean =>
    2 * Math.abs(first.x - second.x) <
        first.width + second.width - 2 * OVERLAP_TOLERANCE &&
    2 * Math.abs(first.y - second.y) < first.height + second.height

/** Returns the ids of the markers whose label, centered below them, covers no marker or earlier label. */
export const findFittingLabels = (
    markers: LabeledMarker[],
    { center, zoom }: MapCamera,
): Set<string> => {
    const metersPerPoint = calculateMetersPerPoint(center.lat, zoom)
    const occupiedBoxes = markers.map((marker): Box => {
        const { eastM, northM } = calculateOffset(center, marker)
        return {
            x: eastM / metersPerPoint,
            y: -northM / metersPerPoint,
            width: MARKER_SIZE,
            height: MARKER_SIZE,
        }
    })
    const fittingIds = new Set<string>()
    markers.forEach(({ id, labelWidth }, index) => {
        const { x, y } = occupiedBoxes[index]
        const labelBox = {
            x,
            y: y + (MARKER_SIZE + LABEL_HEIGHT) / 2 + LABEL_GAP,
            width: labelWidth,
            height: LABEL_HEIGHT,
        }
        if (
            labelWidth > 0 &&
            !occupiedBoxes.some(box => isOverlapping(box, labelBox))
        ) {
            occupiedBoxes.push(labelBox)
            fittingIds.add(id)
        }
    })
    return fittingIds
}
