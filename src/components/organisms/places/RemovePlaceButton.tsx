import React, { useState } from 'react'
import PillButton from '../../atoms/PillButton'
import type { Place } from '../../../types/models'
import RemovePlaceDialog from './RemovePlaceDialog'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useErrorToast } from '../../../hooks/use-error-toast'
import { useRemovePlace } from '../../../hooks/use-remove-place'

interface RemovePlaceButtonProps {
    place: Place
    onRemoved: () => void
}

const RemovePlaceButton: React.FC<RemovePlaceButtonProps> = ({
    place,
    onRemoved,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    const showErrorToast = useErrorToast()
    const { mutate, isPending } = useRemovePlace()
    const [isConfirming, setIsConfirming] = useState(false)

    const removePlace = (): void => {
        setIsConfirming(false)
        mutate(place.id, {
            onSuccess: onRemoved,
            onError: error => showErrorToast(error, removePlace),
        })
    }

    return (
        <>
            <PillButton
                label="Remove"
                icon="trash-can-outline"
                variant="outlined"
                isDestructive
                isDisabled={!isOnline}
                isLoading={isPending}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <RemovePlaceDialog
                    place={place}
                    onConfirm={removePlace}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}

export default RemovePlaceButton
