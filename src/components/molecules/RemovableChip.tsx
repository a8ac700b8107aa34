import ChoiceChip from '../atoms/ChoiceChip'
import React from 'react'

interface RemovableChipProps {
    label: string
    onRemove: () => void
}

const RemovableChip: React.FC<RemovableChipProps> = ({ label, onRemove }) => (
    <ChoiceChip
        label={label}
        accessibilityLabel={`Remove ${label}`}
        trailingIcon="close"
        isSelected
        onPress={onRemove}
    />
)

export default RemovableChip
