import { Modal } from 'react-native'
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
    <Modal
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        aria-label={frameProps.title}
        onRequestClose={onClose}>
        <ScreenFrame {...frameProps} onBack={onClose} />
        <ToastOutlet />
    </Modal>
)

export default FullScreenModal
