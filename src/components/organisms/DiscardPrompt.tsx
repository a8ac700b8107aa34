import {
    type NavigationAction,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native'
import React, { useState } from 'react'
import DialogModal from '../molecules/DialogModal'

interface DiscardPromptProps {
    /** Must be false in a render before the screen leaves after a save. */
    hasUnsavedChanges: boolean
}

/** Asks before a back action leaves a screen with unsaved changes. */
const DiscardPrompt: React.FC<DiscardPromptProps> = ({ hasUnsavedChanges }) => {
    const navigation = useNavigation()
    const [pendingAction, setPendingAction] = useState<NavigationAction>()
    usePreventRemove(hasUnsavedChanges, ({ data }) =>
        setPendingAction(data.action),
    )

    if (!pendingAction) return null
    return (
        <DialogModal
            title="Discard your changes?"
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(pendingAction)}
            onCancel={() => setPendingAction(undefined)}
        />
    )
}

export default DiscardPrompt
