import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import type { Option } from '../../utils/labels'
import React from 'react'
import Touchable from '../atoms/Touchable'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/themes'

interface SegmentedControlProps<Value> {
    label: string
    options: Option<Value>[]
    value: Value
    onChange: (value: Value) => void
}

const SegmentedControl = <Value extends string>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): React.ReactElement => {
    const styles = useStyles()
    return (
        <View role="radiogroup" aria-label={label} style={styles.control}>
            {options.map(option => {
                const isSelected = option.value === value
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selected]}>
                        <AppText
                            variant={isSelected ? 'strong' : 'label'}
                            color={isSelected ? 'accent' : 'text'}
                            isCentered>
                            {option.label}
                        </AppText>
                    </Touchable>
                )
            })}
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    control: {
        flexDirection: 'row',
        borderRadius: RADIUS.chip,
        backgroundColor: palette.surfaceRaised,
    },
    segment: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        borderRadius: RADIUS.chip,
        borderWidth: 3,
        borderColor: palette.surfaceRaised,
    },
    selected: { backgroundColor: palette.accentContainer },
}))

export default SegmentedControl
