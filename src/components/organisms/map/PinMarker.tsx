import type { Coordinate } from '../../../types/models'
import Icon from '../../atoms/Icon'
import React from 'react'
import { useAppTheme } from '../../../theme/themes'
import { useDependencies } from '../../../context/runtime-context'

const SIZE = 44
/** The glyph's tip is above the bottom of its box. */
const TIP_ANCHOR = { x: 0.5, y: 0.92 }

interface PinMarkerProps {
    coordinate: Coordinate
    onDragEnd?: (coordinate: Coordinate) => void
}

const PinMarker: React.FC<PinMarkerProps> = ({ coordinate, onDragEnd }) => {
    const { Marker } = useDependencies().map
    const { accent } = useAppTheme().palette
    return (
        <Marker
            coordinate={coordinate}
            accessibilityLabel="Pin"
            width={SIZE}
            height={SIZE}
            anchor={TIP_ANCHOR}
            appearanceKey={accent}
            zIndex={10}
            onDragEnd={onDragEnd}>
            <Icon name="map-marker" size={SIZE} color={accent} />
        </Marker>
    )
}

export default PinMarker
