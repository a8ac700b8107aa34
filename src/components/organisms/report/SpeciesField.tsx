import React, { useState } from 'react'
import Card from '../../atoms/Card'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import RoundButton from '../../atoms/RoundButton'
import type { Species } from '../../../types/species'
import SpeciesPickerModal from '../SpeciesPickerModal'
import TitledGroup from '../../molecules/TitledGroup'
import { formatTypes } from '../../../utils/describe-report'
import { getSpeciesAppearance } from '../../../theme/appearance'

interface SpeciesFieldProps {
    title: string
    note?: string
    value: Species | null
    error?: string
    isEligible?: (species: Species) => boolean
    onChange: (species: Species) => void
    /** Makes the species removable. */
    onClear?: () => void
}

const SpeciesField: React.FC<SpeciesFieldProps> = ({
    title,
    note,
    value,
    error,
    isEligible,
    onChange,
    onClear,
}) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const isClearable = value !== null && onClear !== undefined
    return (
        <TitledGroup title={title} note={note} error={error}>
            <Card isFlush>
                <ListRow
                    title={value?.name ?? `Choose ${title.toLowerCase()}`}
                    subtitle={value ? formatTypes(value) : undefined}
                    leading={
                        value ? (
                            <ObjectAvatar
                                appearance={getSpeciesAppearance(
                                    value.id,
                                    value.form,
                                )}
                                size={36}
                            />
                        ) : (
                            <Icon name="magnify" />
                        )
                    }
                    trailing={!isClearable && <Icon name="chevron-right" />}
                    action={
                        isClearable && (
                            <RoundButton
                                icon="close"
                                label={`Remove ${value.name}`}
                                onPress={onClear}
                            />
                        )
                    }
                    onPress={() => setIsPickerOpen(true)}
                />
            </Card>
            {isPickerOpen && (
                <SpeciesPickerModal
                    title={title}
                    isEligible={isEligible}
                    onPick={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </TitledGroup>
    )
}

export default SpeciesField
