import React, { useState } from 'react'
import { findSpeciesByKey, hasOtherWildForms } from '../../../domain/species'
import ChoiceChip from '../../atoms/ChoiceChip'
import RemovableChip from '../../molecules/RemovableChip'
import SpeciesPickerModal from '../SpeciesPickerModal'
import Stack from '../../atoms/Stack'
import TitledGroup from '../../molecules/TitledGroup'
import { formatSpeciesKey } from '../../../utils/describe-filters'
import { useFilters } from '../../../hooks/use-filters'

const formatSelection = (key: string): string => {
    const species = findSpeciesByKey(key)
    return species && !species.form && hasOtherWildForms(species)
        ? `${species.name}, all forms`
        : formatSpeciesKey(key)
}

const SpeciesFilter: React.FC = () => {
    const {
        filters: { speciesKeys },
        toggleSelection,
    } = useFilters()
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    return (
        <TitledGroup
            title="Species"
            note={speciesKeys.length === 0 ? 'All' : undefined}>
            <Stack isRow isWrapping>
                {speciesKeys.map(key => (
                    <RemovableChip
                        key={key}
                        label={formatSelection(key)}
                        onRemove={() => toggleSelection('speciesKeys', key)}
                    />
                ))}
                <ChoiceChip
                    label="Add"
                    accessibilityLabel="Add species"
                    icon="plus"
                    onPress={() => setIsPickerOpen(true)}
                />
            </Stack>
            {isPickerOpen && (
                <SpeciesPickerModal
                    title="Add species"
                    onPick={({ key }) => {
                        if (!speciesKeys.includes(key))
                            toggleSelection('speciesKeys', key)
                    }}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </TitledGroup>
    )
}

export default SpeciesFilter
