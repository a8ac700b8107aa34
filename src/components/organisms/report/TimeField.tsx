import {
    type MinuteRange,
    type RelativeTimeChoice,
    type TimeChoice,
    getTimeBounds,
    resolveTimeChoice,
} from '../../../utils/forms/time-choice'
import React, { useState } from 'react'
import { formatClockTime, formatMinutes } from '../../../utils/format'
import Card from '../../atoms/Card'
import ChoiceChip from '../../atoms/ChoiceChip'
import { MINUTE_MS } from '../../../domain/time'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import TitledGroup from '../../molecules/TitledGroup'
import { useAppTheme } from '../../../theme/themes'
import { useRuntime } from '../../../context/runtime-context'

interface TimeFieldProps {
    title: string
    choices: RelativeTimeChoice[]
    range: MinuteRange
    /** During an edit, the time from which range counts. */
    reportedAt?: number
    value: TimeChoice | null
    error?: string
    onChange: (value: TimeChoice) => void
}

const getLabel = ({ minutes, isEstimate }: RelativeTimeChoice): string =>
    isEstimate ? 'Not sure' : formatMinutes(minutes * MINUTE_MS)

const TimeField: React.FC<TimeFieldProps> = ({
    title,
    choices,
    range,
    reportedAt,
    value,
    error,
    onChange,
}) => {
    const { getServerTime, dependencies } = useRuntime()
    const { dark } = useAppTheme()
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const now = getServerTime()
    const bounds = getTimeBounds(range, now, reportedAt)
    const validChoices = choices.filter(
        choice => resolveTimeChoice(choice, now) <= bounds.maximum,
    )

    const togglePicker = (): void => {
        if (value?.kind === 'exact') return setIsPickerOpen(!isPickerOpen)
        const time = resolveTimeChoice(value ?? choices[0], getServerTime())
        const wholeMinute = Math.round(time / MINUTE_MS) * MINUTE_MS
        onChange({ kind: 'exact', time: Math.min(wholeMinute, bounds.maximum) })
        setIsPickerOpen(true)
    }

    return (
        <TitledGroup title={title} error={error}>
            <Stack
                isRow
                isWrapping
                gap={6}
                role="radiogroup"
                aria-label={title}>
                {validChoices.map(choice => (
                    <ChoiceChip
                        key={getLabel(choice)}
                        role="radio"
                        label={getLabel(choice)}
                        isSelected={
                            value?.kind === 'relative' &&
                            getLabel(value) === getLabel(choice)
                        }
                        onPress={() => onChange(choice)}
                    />
                ))}
                <ChoiceChip
                    role="radio"
                    icon="clock-outline"
                    accessibilityLabel="Exact time"
                    label={
                        value?.kind === 'exact'
                            ? `${value.isEstimate ? '~' : ''}${formatClockTime(value.time)}`
                            : undefined
                    }
                    isSelected={value?.kind === 'exact'}
                    onPress={togglePicker}
                />
            </Stack>
            {isPickerOpen && value?.kind === 'exact' && (
                <Card style={styles.picker}>
                    <dependencies.DatePicker
                        accessibilityLabel={`${title}, exact time`}
                        value={value.time}
                        {...bounds}
                        isDark={dark}
                        onChange={time => onChange({ kind: 'exact', time })}
                    />
                </Card>
            )}
        </TitledGroup>
    )
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } })

export default TimeField
