import { DEFAULT_RADIUS_M, MAX_RADIUS_M, MIN_RADIUS_M } from './scan-limits'
import { MAX_POLYGON_POINTS, findPolygonError } from './polygon'
import {
    applyOffset,
    calculateBoundingCircle,
    calculateOffset,
} from './geometry'
import type { Coordinate } from '../types/models'
import type { Shape } from '../types/geometry'

/** Holds both a circle and a polygon, so that switching between them loses neither. */
export interface AreaDraft {
    shape: Shape['shape']
    center?: Coordinate
    radiusM: number
    points: Coordinate[]
    /** The vertex that the next map press moves. */
    selectedIndex?: number
    /** The earlier values of points, oldest first. */
    history: Coordinate[][]
}

export type AreaDraftAction =
    | { type: 'shapeChosen'; shape: Shape['shape'] }
    | { type: 'radiusChanged'; radiusM: number }
    | { type: 'mapPressed'; coordinate: Coordinate }
    | { type: 'vertexPressed'; index: number }
    | { type: 'vertexDragged'; index: number; coordinate: Coordinate }
    | { type: 'vertexRemoved'; index: number }
    | { type: 'edgeSplit'; index: number }
    | { type: 'undone' }

export const createAreaDraft = (shape: Shape | undefined): AreaDraft => ({
    shape: shape?.shape ?? 'circle',
    center: shape && calculateBoundingCircle(shape).center,
    radiusM: shape?.shape === 'circle' ? shape.radiusM : DEFAULT_RADIUS_M,
    points: shape?.shape === 'polygon' ? shape.points : [],
    history: [],
})

/** Returns undefined while draft is incomplete or invalid. */
export const getValidShape = ({
    shape,
    center,
    radiusM,
    points,
}: AreaDraft): Shape | undefined => {
    if (shape === 'circle') return center && { shape, center, radiusM }
    return findPolygonError(points) ? undefined : { shape, points }
}

export const canAddVertex = ({ points }: AreaDraft): boolean =>
    points.length < MAX_POLYGON_POINTS

/** Edits the vertices like Array.splice, as one undo step. */
const spliceVertices = (
    draft: AreaDraft,
    index: number,
    deleteCount: number,
    ...insertedPoints: Coordinate[]
): AreaDraft => {
    const points = [...draft.points]
    points.splice(index, deleteCount, ...insertedPoints)
    return {
        ...draft,
        points,
        selectedIndex: undefined,
        history: [...draft.history, draft.points],
    }
}

const applyMapPress = (draft: AreaDraft, coordinate: Coordinate): AreaDraft => {
    if (draft.shape === 'circle') return { ...draft, center: coordinate }
    if (draft.selectedIndex !== undefined)
        return spliceVertices(draft, draft.selectedIndex, 1, coordinate)
    return canAddVertex(draft)
        ? spliceVertices(draft, draft.points.length, 0, coordinate)
        : draft
}

/** Inserts and selects the midpoint of the edge that starts at index. */
const splitEdge = (draft: AreaDraft, index: number): AreaDraft => {
    const { points } = draft
    const { eastM, northM } = calculateOffset(
        points[index],
        points[(index + 1) % points.length],
    )
    const midpoint = applyOffset(points[index], {
        eastM: eastM / 2,
        northM: northM / 2,
    })
    return {
        ...spliceVertices(draft, index + 1, 0, midpoint),
        selectedIndex: index + 1,
    }
}

export const reduceAreaDraft = (
    draft: AreaDraft,
    action: AreaDraftAction,
): AreaDraft => {
    switch (action.type) {
        case 'shapeChosen':
            return { ...draft, shape: action.shape, selectedIndex: undefined }
        case 'radiusChanged':
            return {
                ...draft,
                radiusM: Math.min(
                    MAX_RADIUS_M,
                    Math.max(MIN_RADIUS_M, action.radiusM),
                ),
            }
        case 'mapPressed':
            return applyMapPress(draft, action.coordinate)
        case 'vertexPressed':
            return {
                ...draft,
                selectedIndex:
                    action.index === draft.selectedIndex
                        ? undefined
                        : action.index,
            }
        case 'vertexDragged':
            return spliceVertices(draft, action.index, 1, action.coordinate)
        case 'vertexRemoved':
            return spliceVertices(draft, action.index, 1)
        case 'edgeSplit':
            return canAddVertex(draft) ? splitEdge(draft, action.index) : draft
        case 'undone':
            return {
                ...draft,
                points: draft.history.at(-1) ?? draft.points,
                selectedIndex: undefined,
                history: draft.history.slice(0, -1),
            }
    }
}
