import { type AreaDraft, canAddVertex } from '../domain/area-draft'
import {
    MAX_POLYGON_POINTS,
    MAX_POLYGON_SPAN_M,
    MIN_POLYGON_POINTS,
    calculateAreaM2,
    calculateSpanM,
    findPolygonError,
} from '../domain/polygon'
import {
    METERS_PER_MILE,
    type Units,
    formatCount,
    formatDistance,
    formatNumber,
    joinParts,
} from './format'
import type { Coordinate } from '../types/models'
import type { Shape } from '../types/geometry'

export const SHAPE_LABELS: Record<Shape['shape'], string> = {
    circle: 'Circle',
    polygon: 'Polygon',
}

const SQUARE_METERS_PER_ACRE = METERS_PER_MILE ** 2 / 640
/** In km² or mi². A smaller area is shown in m² or acres. */
const MIN_LARGE_AREA = 0.01

const formatTwoDigits = (value: number): string =>
    formatNumber(Number(value.toPrecision(2)))

const formatArea = (areaM2: number, units: Units): string => {
    const isMetric = units === 'metric'
    const largeValue = areaM2 / (isMetric ? 1000 : METERS_PER_MILE) ** 2
    if (largeValue >= MIN_LARGE_AREA)
        return `${formatTwoDigits(largeValue)} ${isMetric ? 'km²' : 'mi²'}`
    return isMetric
        ? `${formatTwoDigits(areaM2)} m²`
        : `${formatTwoDigits(areaM2 / SQUARE_METERS_PER_ACRE)} ac`
}

export const describeShape = (shape: Shape, units: Units): string =>
    shape.shape === 'circle'
        ? joinParts(SHAPE_LABELS.circle, formatDistance(shape.radiusM, units))
        : joinParts(
              SHAPE_LABELS.polygon,
              formatCount(shape.points.length, 'point'),
              formatArea(calculateAreaM2(shape.points), units),
          )

/** Returns the size of a valid polygon, or else why points cannot be saved. */
export const describePolygonStatus = (
    points: Coordinate[],
    units: Units,
): { text: string; isError: boolean } => {
    const span = formatDistance(calculateSpanM(points), units)
    switch (findPolygonError(points)) {
        case undefined:
            return {
                text: joinParts(
                    formatArea(calculateAreaM2(points), units),
                    `${span} across`,
                ),
                isError: false,
            }
        case 'tooFewPoints':
            return {
                text: `Add ${formatCount(MIN_POLYGON_POINTS - points.length, points.length > 0 ? 'more point' : 'point')} to make an area.`,
                isError: false,
            }
        case 'tooWide':
            return {
                text: `This shape is ${span} across. Keep it within ${formatDistance(MAX_POLYGON_SPAN_M, units)}.`,
                isError: true,
            }
        case 'selfIntersecting':
            return {
                text: 'The outline crosses itself. Move a point or undo.',
                isError: true,
            }
        case 'zeroArea':
            return {
                text: 'The points enclose no area. Move one outward.',
                isError: true,
            }
    }
}

/** Says what a press on the map does next. */
export const getDrawingHint = (draft: AreaDraft): string => {
    if (draft.shape === 'circle')
        return `Tap the map to ${draft.center ? 'move' : 'place'} the center`
    if (draft.selectedIndex !== undefined)
        return `Tap the map to move point ${draft.selectedIndex + 1}`
    return canAddVertex(draft)
        ? `Tap the map to add · ${draft.points.length} of ${MAX_POLYGON_POINTS}`
        : `${MAX_POLYGON_POINTS} points is the limit`
}
