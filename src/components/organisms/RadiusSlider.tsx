import {
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    RADIUS_STEP_M,
} from '../../domain/scan-limits'
import React from 'react'
import SliderField from '../molecules/SliderField'
import { formatDistance } from '../../utils/format'
import { selectUnits } from '../../store/slices/settings-slice'
import { useAppSelector } from '../../hooks/use-app-store'

export interface RadiusSliderProps {
    radiusM: number
    onChange: (radiusM: number) => void
}

const RadiusSlider: React.FC<RadiusSliderProps> = ({ radiusM, onChange }) => (
    <SliderField
        label="Radius"
        valueText={formatDistance(radiusM, useAppSelector(selectUnits))}
        value={radiusM}
        minimum={MIN_RADIUS_M}
        maximum={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        onChange={onChange}
    />
)

export default RadiusSlider
