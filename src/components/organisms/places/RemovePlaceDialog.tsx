import type { Place } from '../../../types/models'
import React from 'react'
import ReportLossDialog from './ReportLossDialog'

interface RemovePlaceDialogProps {
    place: Place
    onConfirm: () => void
    onCancel: () => void
}

const RemovePlaceDialog: React.FC<RemovePlaceDialogProps> = ({
    place,
    ...handlers
}) => (
    <ReportLossDialog
        {...handlers}
        placeId={place.id}
        title={`Remove “${place.name}”?`}
        confirmLabel="Remove place"
    />
)

export default RemovePlaceDialog
