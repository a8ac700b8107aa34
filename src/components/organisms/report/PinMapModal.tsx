import AppText from '../../atoms/AppText'
import type { Coordinate } from '../../../types/models'
import FullScreenModal from '../FullScreenModal'
import PillButton from '../../atoms/PillButton'
import PinMarker from '../map/PinMarker'
import PositionMarker from '../map/PositionMarker'
import React from 'react'
import { STREET_ZOOM } from '../../../domain/map-camera'
import ThemedMap from '../map/ThemedMap'
import { useInitialCamera } from '../../../hooks/use-initial-camera'

interface PinMapModalProps {
    value: Coordinate | null
    onChange: (coordinate: Coordinate) => void
    onClose: () => void
}

/** A full-screen map that pans and zooms, for placing a pin anywhere. */
const PinMapModal: React.FC<PinMapModalProps> = ({
    value,
    onChange,
    onClose,
}) => {
    const fallbackCamera = useInitialCamera()
    return (
        <FullScreenModal
            title="Place the pin"
            isScrollable={false}
            onClose={onClose}
            footer={
                <>
                    <AppText variant="secondary" color="textMuted" isCentered>
                        Move and zoom the map, then tap the spot.
                    </AppText>
                    <PillButton
                        label="Done"
                        isDisabled={!value}
                        onPress={onClose}
                    />
                </>
            }>
            <ThemedMap
                accessibilityLabel="Large pin map"
                initialCamera={
                    value
                        ? { center: value, zoom: STREET_ZOOM }
                        : fallbackCamera
                }
                onPress={onChange}>
                <PositionMarker />
                {value && <PinMarker coordinate={value} onDragEnd={onChange} />}
            </ThemedMap>
        </FullScreenModal>
    )
}

export default PinMapModal
