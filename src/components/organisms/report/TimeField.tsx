import {
    type MinuteRange,
    type RelativeTimeChoice,
    type TimeChoice,
    resolveTimeChoice,
} from '../../../utils/forms/time-choice'
import { formatClockTime, formatMinutes } from '../../../utils/format'
import Card from '../../atoms/Card'
import ChoiceChip from '../../atoms/ChoiceChip'
import { MINUTE_MS } from '../../../domain/time'
import React from 'react'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import TitledGroup from '../../molecules/TitledGroup'
import { useAppTheme } from '../../../theme/themes'
import { useRuntime } from '../../../context/runtime-context'

interface TimeFieldProps {
    title: string
    choices: RelativeTimeChoice[]
    range: MinuteRange
    value: TimeChoice
    error?: string
    onChange: (value: TimeChoice) => void
}

const getLabel = ({ minutes, isEstimate }: RelativeTimeChoice): string =>
    isEstimate ? 'Not sure' : formatMinutes(minutes * MINUTE_MS)

const TimeField: React.FC<TimeFieldProps> = ({
    title,
    choices,
    range,
    value,
    error,
    onChange,
}) => {
    const { getServerTime, dependencies } = useRuntime()
    const { dark } = useAppTheme()
    const now = getServerTime()
    return (
        <TitledGroup title={title} error={error}>
            <Stack
                isRow
                isWrapping
                gap={6}
                role="radiogroup"
                aria-label={title}>
                {choices.map(choice => (
                    <ChoiceChip
                        key={getLabel(choice)}
                        role="radio"
                        label={getLabel(choice)}
                        isSelected={
                            value.kind === 'relative' &&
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
                        value.kind === 'exact'
                            ? formatClockTime(value.time)
                            : undefined
                    }
                    isSelected={value.kind === 'exact'}
                    onPress={() =>
                        onChange({
                            kind: 'exact',
                            time: resolveTimeChoice(value, getServerTime()),
                        })
                    }
                />
            </Stack>
            {value.kind === 'exact' && (
                <Card style={styles.picker}>
                    <dependencies.DatePicker
                        accessibilityLabel={`${title}, exact time`}
                        value={value.time}
                        minimum={now + range.minMinutes * MINUTE_MS}
                        maximum={now + range.maxMinutes * MINUTE_MS}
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
