import { Modal, Platform } from 'react-native'
import React, { createContext, useContext } from 'react'
import { FullWindowOverlay } from 'react-native-screens'

/** True inside a native modal. */
export const InsideModalContext = createContext(false)

interface ModalLayerProps extends React.PropsWithChildren {
    label: string
    /** Called for Android's back action. */
    onRequestClose: () => void
}

/**
 * Shows children above everything else while mounted. On iOS, unmounting a modal together with a modal
 * inside it leaves the outer one on screen, so a nested layer is a window overlay there.
 */
const ModalLayer: React.FC<ModalLayerProps> = ({
    label,
    onRequestClose,
    children,
}) => {
    const isNested = useContext(InsideModalContext)
    if (isNested && Platform.OS === 'ios')
        return <FullWindowOverlay>{children}</FullWindowOverlay>
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onRequestClose}>
            <InsideModalContext value>{children}</InsideModalContext>
        </Modal>
    )
}

export default ModalLayer
