import OptionGrid, { type GridOption } from '../../molecules/OptionGrid'
import React, { useState } from 'react'
import Card from '../../atoms/Card'
import FullScreenModal from '../FullScreenModal'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import RoundButton from '../../atoms/RoundButton'
import TitledGroup from '../../molecules/TitledGroup'

interface OptionPickerFieldProps {
    title: string
    options: Required<GridOption<string>>[]
    columnCount?: number
    isOptional?: boolean
    value: string | null
    error?: string
    onChange: (value: string | null) => void
}

/** A row that opens a grid, for a choice with too many options to show in the form. */
const OptionPickerField: React.FC<OptionPickerFieldProps> = ({
    title,
    options,
    columnCount,
    isOptional,
    value,
    error,
    onChange,
}) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const selected = options.find(option => option.value === value)
    const isClearable = isOptional && selected
    return (
        <TitledGroup
            title={title}
            note={isOptional ? 'optional' : undefined}
            error={error}>
            <Card isFlush>
                <ListRow
                    title={selected?.label ?? `Choose ${title.toLowerCase()}`}
                    leading={
                        selected ? (
                            <ObjectAvatar
                                appearance={{ ...selected, shape: 'circle' }}
                                size={36}
                            />
                        ) : (
                            <Icon name="view-grid-outline" />
                        )
                    }
                    trailing={!isClearable && <Icon name="chevron-right" />}
                    action={
                        isClearable && (
                            <RoundButton
                                icon="close"
                                label={`Remove ${selected.label}`}
                                onPress={() => onChange(null)}
                            />
                        )
                    }
                    onPress={() => setIsPickerOpen(true)}
                />
            </Card>
            {isPickerOpen && (
                <FullScreenModal
                    title={title}
                    onClose={() => setIsPickerOpen(false)}>
                    <OptionGrid
                        label={title}
                        options={options}
                        columnCount={columnCount}
                        value={value}
                        onChange={picked => {
                            onChange(picked)
                            setIsPickerOpen(false)
                        }}
                    />
                </FullScreenModal>
            )}
        </TitledGroup>
    )
}

export default OptionPickerField
