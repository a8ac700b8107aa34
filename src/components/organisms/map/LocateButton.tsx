import type { Coordinate } from '../../../types/models'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import { selectPosition } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useDependencies } from '../../../context/runtime-context'
import { useRequestLocation } from '../../../hooks/use-request-location'
import { useToast } from '../../../context/toast-context'

interface LocateButtonProps {
    onLocate: (position: Coordinate) => void
}

const LocateButton: React.FC<LocateButtonProps> = ({ onLocate }) => {
    const { permissions } = useDependencies()
    const position = useAppSelector(selectPosition)
    const requestLocation = useRequestLocation()
    const showToast = useToast()

    const locatePlayer = async (): Promise<void> => {
        if (position) {
            onLocate(position)
        } else if ((await requestLocation()) === 'granted') {
            showToast({ message: 'Finding your location…' })
        } else {
            showToast({
                message: 'Location is off for Tallgrass.',
                action: {
                    label: 'Open settings',
                    onPress: permissions.openSystemSettings,
                },
            })
        }
    }

    return (
        <RoundButton
            icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
            label="Go to my location"
            isFloating
            onPress={locatePlayer}
        />
    )
}

export default LocateButton
