import React from 'react'
import SliderField from './SliderField'

interface SteppedSliderFieldProps {
    label: string
    valueText: string
    value: number
    /** The selectable values, ascending. They are evenly spaced along the track. */
    steps: number[]
    onChange: (value: number) => void
}

const SteppedSliderField: React.FC<SteppedSliderFieldProps> = ({
    label,
    valueText,
    value,
    steps,
    onChange,
}) => (
    <SliderField
        label={label}
        valueText={valueText}
        value={steps.findIndex(step => step >= value)}
        minimum={0}
        maximum={steps.length - 1}
        onChange={index => onChange(steps[Math.round(index)])}
    />
)

export default SteppedSliderField
