import React, { useState } from 'react'
import BottomSheet from './BottomSheet'
import Card from '../atoms/Card'
import DialogModal from '../molecules/DialogModal'
import Icon from '../atoms/Icon'
import type { IconName } from '../../theme/icons'
import ListRow from '../molecules/ListRow'
import NameDialog from './NameDialog'
import { useAppTheme } from '../../theme/themes'

interface SheetAction {
    icon: IconName
    label: string
    onPress: () => void
}

interface SavedItemSheetProps {
    name: string
    /** Listed before Rename and Delete. Each one closes the sheet. */
    actions?: SheetAction[]
    deleteMessage: string
    onRename: (name: string) => void
    onDelete: () => void
    onClose: () => void
}

/** The menu of a scan area or a saved route. */
const SavedItemSheet: React.FC<SavedItemSheetProps> = ({
    name,
    actions = [],
    deleteMessage,
    onRename,
    onDelete,
    onClose,
}) => {
    const { palette } = useAppTheme()
    const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>()
    const closeDialog = (): void => setOpenDialog(undefined)
    const closeAndRun = (callback: () => void): void => {
        onClose()
        callback()
    }
    return (
        <BottomSheet label="Options" title={name} onClose={onClose}>
            <Card isFlush>
                {actions.map(({ icon, label, onPress }) => (
                    <ListRow
                        key={label}
                        title={label}
                        leading={<Icon name={icon} />}
                        onPress={() => closeAndRun(onPress)}
                    />
                ))}
                <ListRow
                    title="Rename"
                    leading={<Icon name="pencil-outline" />}
                    onPress={() => setOpenDialog('rename')}
                />
                <ListRow
                    title="Delete…"
                    leading={
                        <Icon name="delete-outline" color={palette.error} />
                    }
                    onPress={() => setOpenDialog('delete')}
                />
            </Card>
            {openDialog === 'rename' && (
                <NameDialog
                    title="Rename"
                    initialName={name}
                    onSave={newName => closeAndRun(() => onRename(newName))}
                    onCancel={closeDialog}
                />
            )}
            {openDialog === 'delete' && (
                <DialogModal
                    title={`Delete “${name}”?`}
                    message={deleteMessage}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={() => closeAndRun(onDelete)}
                    onCancel={closeDialog}
                />
            )}
        </BottomSheet>
    )
}

export default SavedItemSheet
