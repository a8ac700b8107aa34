import {
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    RADIUS_STEP_M,
} from '../../../domain/scan-limits'
import RadiusSlider, { type RadiusSliderProps } from '../RadiusSlider'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'

const RadiusControls: React.FC<RadiusSliderProps> = ({ radiusM, onChange }) => {
    return (
        <Stack isRow gap={4} style={styles.controls}>
            <RoundButton
                icon="minus"
                label="Smaller radius"
                isDisabled={radiusM <= MIN_RADIUS_M}
                onPress={() => onChange(radiusM - RADIUS_STEP_M)}
            />
            <Stack isFlexible>
                <RadiusSlider radiusM={radiusM} onChange={onChange} />
            </Stack>
            <RoundButton
                icon="plus"
                label="Larger radius"
                isDisabled={radiusM >= MAX_RADIUS_M}
                onPress={() => onChange(radiusM + RADIUS_STEP_M)}
            />
        </Stack>
    )
}

const styles = StyleSheet.create({ controls: { alignItems: 'flex-end' } })

export default RadiusControls
