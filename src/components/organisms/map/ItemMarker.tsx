import MarkerFace, { measureMarkerFace } from '../../molecules/MarkerFace'
import type { Coordinate } from '../../../types/models'
import type { MarkerDescription } from '../../../utils/describe-marker'
import React from 'react'
import { useDependencies } from '../../../context/runtime-context'

interface ItemMarkerProps extends MarkerDescription, Coordinate {
    id: string
    onSelect: (id: string) => void
}

const ItemMarker: React.FC<ItemMarkerProps> = ({
    id,
    lat,
    lon,
    accessibilityLabel,
    onSelect,
    ...look
}) => {
    const { Marker } = useDependencies().map
    return (
        <Marker
            coordinate={{ lat, lon }}
            accessibilityLabel={accessibilityLabel}
            {...measureMarkerFace(look)}
            appearanceKey={JSON.stringify(look)}
            zIndex={look.isSmall ? 1 : 2}
            onPress={() => onSelect(id)}>
            <MarkerFace {...look} />
        </Marker>
    )
}

export default React.memo(ItemMarker)
