import ModalLayer from '../atoms/ModalLayer'
import React from 'react'
import ScreenFrame from '../molecules/ScreenFrame'
import { ToastOutlet } from './ToastProvider'

type FullScreenModalProps = Omit<
    React.ComponentProps<typeof ScreenFrame>,
    'onBack'
> & { onClose: () => void }

/** A screen above a form or a sheet, which keeps its state underneath. Open while mounted. */
const FullScreenModal: React.FC<FullScreenModalProps> = ({
    onClose,
    ...frameProps
}) => (
    <ModalLayer label={frameProps.title} onRequestClose={onClose}>
        <ScreenFrame {...frameProps} onBack={onClose} />
        <ToastOutlet />
    </ModalLayer>
)

export default FullScreenModal
