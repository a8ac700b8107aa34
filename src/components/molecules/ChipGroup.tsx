import ChoiceChip from '../atoms/ChoiceChip'
import type { IconName } from '../../theme/icons'
import type { Option } from '../../utils/labels'
import React from 'react'
import Stack from '../atoms/Stack'

interface ChipGroupProps<Value> extends React.PropsWithChildren {
    label: string
    options: (Option<Value> & { icon?: IconName })[]
    /** One value for a single choice, or a list for a multiple choice. */
    selected: Value | Value[] | null | undefined
    onPress: (value: Value) => void
}

/** children follow the last chip. */
const ChipGroup = <Value extends string | number>({
    label,
    options,
    selected,
    onPress,
    children,
}: ChipGroupProps<Value>): React.ReactElement => {
    const isMultiple = Array.isArray(selected)
    return (
        <Stack
            isRow
            isWrapping
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={label}>
            {options.map(option => (
                <ChoiceChip
                    key={option.value}
                    role={isMultiple ? 'checkbox' : 'radio'}
                    label={option.label}
                    icon={option.icon}
                    isSelected={
                        isMultiple
                            ? selected.includes(option.value)
                            : selected === option.value
                    }
                    onPress={() => onPress(option.value)}
                />
            ))}
            {children}
        </Stack>
    )
}

export default ChipGroup
