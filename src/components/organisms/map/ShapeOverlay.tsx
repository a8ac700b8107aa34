import React, { useMemo } from 'react'
import type { Shape } from '../../../types/geometry'
import { applyOpacity } from '../../../theme/colors'
import { getOutline } from '../../../domain/geometry'
import { useDependencies } from '../../../context/runtime-context'

interface ShapeOverlayProps {
    shape: Shape
    color: string
    /** A dashed outline has no fill. */
    isDashed?: boolean
}

/** Android dashes only polylines, so a dashed outline is a closed polyline. */
const ShapeOverlay: React.FC<ShapeOverlayProps> = ({
    shape,
    color,
    isDashed,
}) => {
    const { Polygon, Polyline } = useDependencies().map
    const points = useMemo(() => getOutline(shape), [shape])
    return isDashed ? (
        <Polyline
            points={[...points, points[0]]}
            strokeColor={color}
            strokeWidth={1.5}
            isDashed
        />
    ) : (
        <Polygon
            points={points}
            strokeColor={color}
            strokeWidth={2}
            fillColor={applyOpacity(color, 0.15)}
        />
    )
}

export default ShapeOverlay
