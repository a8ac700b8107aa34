import React, { useState } from 'react'
import NameDialog from '../NameDialog'
import SwitchRow from '../../molecules/SwitchRow'
import { selectAreas } from '../../../store/slices/areas-slice'
import { suggestName } from '../../../utils/forms/name-form'
import { useAppSelector } from '../../../hooks/use-app-store'

interface SaveAreaDialogProps {
    onSave: (details: { name: string; active: boolean }) => void
    onCancel: () => void
}

const SaveAreaDialog: React.FC<SaveAreaDialogProps> = ({
    onSave,
    onCancel,
}) => {
    const areas = useAppSelector(selectAreas)
    const [active, setActive] = useState(true)
    return (
        <NameDialog
            title="Name this area"
            initialName={suggestName('Area', areas)}
            onSave={name => onSave({ name, active })}
            onCancel={onCancel}>
            <SwitchRow
                label="Make it active"
                value={active}
                onChange={setActive}
            />
        </NameDialog>
    )
}

export default SaveAreaDialog
