import {
    type AreaDraft,
    type AreaDraftAction,
    getValidShape,
} from '../../../domain/area-draft'
import { MIN_POLYGON_POINTS } from '../../../domain/polygon'
import NumberedMarker from '../map/NumberedMarker'
import PinMarker from '../map/PinMarker'
import React from 'react'
import ShapeOverlay from '../map/ShapeOverlay'
import { useAppTheme } from '../../../theme/themes'

const SELECTED_VERTEX_SIZE = 40

interface AreaDraftOverlayProps {
    draft: AreaDraft
    onAction: (action: AreaDraftAction) => void
}

const AreaDraftOverlay: React.FC<AreaDraftOverlayProps> = ({
    draft,
    onAction,
}) => {
    const { palette } = useAppTheme()
    const shape = getValidShape(draft)
    const { center, points, selectedIndex } = draft
    const isPolygon = draft.shape === 'polygon'
    const color =
        shape || points.length < MIN_POLYGON_POINTS ? 'accent' : 'error'
    return (
        <>
            {shape && <ShapeOverlay shape={shape} color={palette.accent} />}
            {isPolygon && !shape && points.length > 1 && (
                <ShapeOverlay
                    shape={{ shape: 'polygon', points }}
                    color={palette[color]}
                    isDashed
                />
            )}
            {!isPolygon && center && (
                <PinMarker
                    coordinate={center}
                    onDragEnd={coordinate =>
                        onAction({ type: 'mapPressed', coordinate })
                    }
                />
            )}
            {isPolygon &&
                points.map((point, index) => {
                    const isSelected = index === selectedIndex
                    return (
                        <NumberedMarker
                            key={index}
                            coordinate={point}
                            accessibilityLabel={`Point ${index + 1}${isSelected ? ', selected' : ''}`}
                            value={index + 1}
                            color={isSelected ? 'text' : color}
                            size={isSelected ? SELECTED_VERTEX_SIZE : undefined}
                            zIndex={1}
                            onPress={() =>
                                onAction({ type: 'vertexPressed', index })
                            }
                            onDragEnd={coordinate =>
                                onAction({
                                    type: 'vertexDragged',
                                    index,
                                    coordinate,
                                })
                            }
                        />
                    )
                })}
        </>
    )
}

export default AreaDraftOverlay
