import { StyleSheet, View } from 'react-native'
import {
    formatCountdown,
    getCountdown,
    isEstimate,
} from '../../../utils/describe-timer'
import ClockText from '../ClockText'
import type { LiveReport } from '../../../types/models'
import React from 'react'
import { formatClockTime } from '../../../utils/format'

interface DetailCountdownProps {
    report: LiveReport
}

const formatCaption = (report: LiveReport, now: number): string => {
    if (isEstimate(report)) return 'estimate'
    if (report.type === 'quest') return 'until midnight'
    const { verb, time } = getCountdown(report, now)
    return `${verb} ${formatClockTime(time)}`
}

/** A gym state has no timer that matters to a player; its age is in the trust line. */
const DetailCountdown: React.FC<DetailCountdownProps> = ({ report }) =>
    report.type === 'gym' ? null : (
        <View style={styles.countdown}>
            <ClockText
                variant="value"
                color="accent"
                role="timer"
                format={now => formatCountdown(report, now)}
            />
            <ClockText
                variant="secondary"
                color="textMuted"
                format={now => formatCaption(report, now)}
            />
        </View>
    )

const styles = StyleSheet.create({ countdown: { alignItems: 'flex-end' } })

export default DetailCountdown
