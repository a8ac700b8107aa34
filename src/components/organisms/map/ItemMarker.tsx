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
    ...appearance
}) => {
    const { Marker } = useDependencies().map
    return (
        <Marker
            coordinate={{ lat, lon }}
            accessibilityLabel={accessibilityLabel}
            {...measureMarkerFace(appearance)}
            appearanceKey={JSON.stringify(appearance)}
            zIndex={appearance.isSmall ? 1 : 2}
            onPress={() => onSelect(id)}>
            <MarkerFace {...appearance} />
        </Marker>
    )
}

export default React.memo(ItemMarker)
