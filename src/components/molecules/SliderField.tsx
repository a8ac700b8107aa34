import { StyleSheet, View } from 'react-native'
import AppText from '../atoms/AppText'
import React from 'react'
import Slider from '@react-native-community/slider'
import Stack from '../atoms/Stack'
import { TOUCH_TARGET } from '../../theme/metrics'
import { useAppTheme } from '../../theme/themes'

interface SliderFieldProps {
    label: string
    valueText: string
    value: number
    minimum: number
    maximum: number
    step?: number
    onChange: (value: number) => void
}

const SliderField: React.FC<SliderFieldProps> = ({
    label,
    valueText,
    value,
    minimum,
    maximum,
    step = 1,
    onChange,
}) => {
    const { palette } = useAppTheme()
    return (
        <View>
            <Stack isRow style={styles.header}>
                <AppText>{label}</AppText>
                <AppText variant="strong">{valueText}</AppText>
            </Stack>
            <Slider
                accessibilityLabel={label}
                accessibilityValue={{ text: valueText }}
                aria-valuenow={value}
                aria-valuemin={minimum}
                aria-valuemax={maximum}
                aria-valuetext={valueText}
                value={value}
                minimumValue={minimum}
                maximumValue={maximum}
                step={step}
                tapToSeek
                onValueChange={onChange}
                minimumTrackTintColor={palette.accent}
                maximumTrackTintColor={palette.outline}
                thumbTintColor={palette.accent}
                style={styles.slider}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    header: { justifyContent: 'space-between' },
    slider: { height: TOUCH_TARGET, marginBottom: -4 },
})

export default SliderField
