import type { LiveReport, Place } from '../../../types/models'
import React, { useState } from 'react'
import FlagDialog from './FlagDialog'
import PillButton from '../../atoms/PillButton'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface FlagButtonProps extends Pick<
    React.ComponentProps<typeof PillButton>,
    'variant' | 'style'
> {
    target: LiveReport | Place
    label?: string
}

const FlagButton: React.FC<FlagButtonProps> = ({
    target,
    label = 'Report wrong',
    ...buttonProps
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    return (
        <>
            <PillButton
                label={label}
                icon="flag-outline"
                isDisabled={!isOnline}
                onPress={() => setIsDialogOpen(true)}
                {...buttonProps}
            />
            {isDialogOpen && (
                <FlagDialog
                    targetType={'type' in target ? target.type : 'place'}
                    targetId={target.id}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    )
}

export default FlagButton
