import React, { useState } from 'react'
import Card from '../../atoms/Card'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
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
}

const SpeciesField: React.FC<SpeciesFieldProps> = ({
    title,
    note,
    value,
    error,
    isEligible,
    onChange,
}) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false)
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
                                size={40}
                            />
                        ) : (
                            <Icon name="magnify" />
                        )
                    }
                    trailing={<Icon name="chevron-right" />}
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
