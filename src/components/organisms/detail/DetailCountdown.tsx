import { StyleSheet, View } from 'react-native'
import { formatClockTime, formatDuration } from '../../../utils/format'
import AppText from '../../atoms/AppText'
import ClockText from '../ClockText'
import React from 'react'

interface DetailCountdownProps {
    targetTime: string
    /** Precedes the clock time, such as "until". */
    caption: string
    isEstimate?: boolean
}

const DetailCountdown: React.FC<DetailCountdownProps> = ({
    targetTime,
    caption,
    isEstimate,
}) => (
    <View style={styles.countdown}>
        <ClockText
            variant="value"
            color="accent"
            role="timer"
            format={now =>
                (isEstimate ? '~' : '') +
                formatDuration(Date.parse(targetTime) - now)
            }
        />
        <AppText variant="secondary" color="textMuted">
            {isEstimate
                ? 'estimate'
                : `${caption} ${formatClockTime(targetTime)}`}
        </AppText>
    </View>
)

const styles = StyleSheet.create({ countdown: { alignItems: 'flex-end' } })

export default DetailCountdown
