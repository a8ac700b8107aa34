import AppText from '../../src/components/atoms/AppText'
import type { DatePickerProps } from '../../src/types/dependencies'
import { MINUTE_MS } from '../../src/domain/time'
import React from 'react'
import RoundButton from '../../src/components/atoms/RoundButton'
import Stack from '../../src/components/atoms/Stack'
import dayjs from 'dayjs'

const StepperDatePicker: React.FC<DatePickerProps> = ({
    accessibilityLabel,
    value,
    minimum,
    maximum,
    onChange,
}) => {
    const addMinutes = (minutes: number): void =>
        onChange(
            Math.min(maximum, Math.max(minimum, value + minutes * MINUTE_MS)),
        )
    return (
        <Stack isRow gap={0} role="group" aria-label={accessibilityLabel}>
            <RoundButton
                icon="chevron-double-left"
                label="1 hour earlier"
                onPress={() => addMinutes(-60)}
            />
            <RoundButton
                icon="chevron-left"
                label="1 minute earlier"
                onPress={() => addMinutes(-1)}
            />
            <AppText variant="strong">
                {dayjs(value).format('ddd HH:mm')}
            </AppText>
            <RoundButton
                icon="chevron-right"
                label="1 minute later"
                onPress={() => addMinutes(1)}
            />
            <RoundButton
                icon="chevron-double-right"
                label="1 hour later"
                onPress={() => addMinutes(60)}
            />
        </Stack>
    )
}

export default StepperDatePicker
