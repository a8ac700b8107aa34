import React, { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import type { Place } from '../../../types/models'
import { TOUCH_TARGET } from '../../../theme/metrics'
import { getPlaceAppearance } from '../../../theme/appearance'
import { useDependencies } from '../../../context/runtime-context'

interface PlaceMarkerProps {
    place: Place
    isSelected: boolean
    onSelect: (placeId: string) => void
}

const PlaceMarker: React.FC<PlaceMarkerProps> = ({
    place,
    isSelected,
    onSelect,
}) => {
    const { Marker } = useDependencies().map
    const appearance = getPlaceAppearance(place)
    const size = isSelected ? 40 : 26
    return (
        <Marker
            coordinate={place}
            accessibilityLabel={place.name}
            width={TOUCH_TARGET}
            height={TOUCH_TARGET}
            appearanceKey={`${appearance.icon}/${size}`}
            zIndex={isSelected ? 2 : 1}
            onPress={() => onSelect(place.id)}>
            <View style={styles.marker}>
                <ObjectAvatar appearance={appearance} size={size} hasBorder />
            </View>
        </Marker>
    )
}

const styles = StyleSheet.create({
    marker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})

export default memo(PlaceMarker)
