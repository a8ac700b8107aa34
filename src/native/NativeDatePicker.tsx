import DatePicker from 'react-native-date-picker'
import type { DatePickerProps } from '../types/dependencies'
import React from 'react'

/** Inline and in datetime mode: the library's time mode keeps the date when the time crosses midnight. */
const NativeDatePicker: React.FC<DatePickerProps> = ({
    accessibilityLabel,
    value,
    minimum,
    maximum,
    isDark,
    onChange,
}) => (
    <DatePicker
        accessibilityLabel={accessibilityLabel}
        mode="datetime"
        theme={isDark ? 'dark' : 'light'}
        date={new Date(value)}
        minimumDate={new Date(minimum)}
        maximumDate={new Date(maximum)}
        onDateChange={date => onChange(date.getTime())}
    />
)

export default NativeDatePicker
