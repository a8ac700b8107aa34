import {
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    RADIUS_STEP_M,
} from '../../../domain/scan-limits'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import SliderField from '../../molecules/SliderField'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { formatDistance } from '../../../utils/format'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface RadiusControlsProps {
    radiusM: number
    onChange: (radiusM: number) => void
}

const RadiusControls: React.FC<RadiusControlsProps> = ({
    radiusM,
    onChange,
}) => {
    const units = useAppSelector(selectUnits)
    return (
        <Stack isRow gap={4} style={styles.controls}>
            <RoundButton
                icon="minus"
                label="Smaller radius"
                isDisabled={radiusM <= MIN_RADIUS_M}
                onPress={() => onChange(radiusM - RADIUS_STEP_M)}
            />
            <Stack isFlexible>
                <SliderField
                    label="Radius"
                    valueText={formatDistance(radiusM, units)}
                    value={radiusM}
                    minimum={MIN_RADIUS_M}
                    maximum={MAX_RADIUS_M}
                    step={RADIUS_STEP_M}
                    onChange={onChange}
                />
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
