import { DAY_MS, HOUR_MS } from '../../../domain/time'
import { StyleSheet, View } from 'react-native'
import Card from '../../atoms/Card'
import React from 'react'
import SwitchRow from '../../molecules/SwitchRow'
import { formatDayAndTime } from '../../../utils/format'
import { useAppTheme } from '../../../theme/themes'
import { useRuntime } from '../../../context/runtime-context'

const DEFAULT_DURATION_MS = 8 * HOUR_MS
const MAX_DURATION_MS = 366 * DAY_MS

interface EventEndFieldProps {
    /** Epoch milliseconds, or null for a permanent stop. */
    value: number | null
    onChange: (value: number | null) => void
}

const describeEventEnd = (value: number | null, now: number): string => {
    if (value === null) return 'For a stop that exists only during an event.'
    return value > now
        ? `The stop and its reports are hidden after ${formatDayAndTime(value, now)}.`
        : `Ended ${formatDayAndTime(value, now)}. Players no longer see this stop.`
}

const EventEndField: React.FC<EventEndFieldProps> = ({ value, onChange }) => {
    const { getServerTime, dependencies } = useRuntime()
    const { dark } = useAppTheme()
    const now = getServerTime()
    const defaultEnd = Math.ceil(now / HOUR_MS) * HOUR_MS + DEFAULT_DURATION_MS
    return (
        <Card>
            <SwitchRow
                label="Event only"
                description={describeEventEnd(value, now)}
                value={value !== null}
                onChange={isEventOnly =>
                    onChange(isEventOnly ? defaultEnd : null)
                }
            />
            {value !== null && (
                <View style={styles.picker}>
                    <dependencies.DatePicker
                        accessibilityLabel="Event end"
                        value={value}
                        minimum={Math.min(value, now)}
                        maximum={Math.max(value, now + MAX_DURATION_MS)}
                        isDark={dark}
                        onChange={onChange}
                    />
                </View>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } })

export default EventEndField
