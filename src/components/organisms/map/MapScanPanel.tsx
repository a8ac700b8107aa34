import { formatClockTime, formatNumber, joinParts } from '../../../utils/format'
import AppText from '../../atoms/AppText'
import { RADIUS } from '../../../theme/metrics'
import React from 'react'
import ScanButton from '../ScanButton'
import { View } from 'react-native'
import { createThemedStyles } from '../../../theme/themes'
import { selectLiveCount } from '../../../store/selectors/map-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'

/** The scan button with the last scan's summary. */
const MapScanPanel: React.FC = () => {
    const styles = useStyles()
    const lastScanAt = useAppSelector(state => state.feed.lastScan?.at)
    const liveCount = useAppSelector(selectLiveCount)
    return (
        <View style={styles.panel}>
            <ScanButton mapCenterLabel="Scan here" style={styles.button} />
            <View style={styles.summary}>
                <AppText
                    variant="secondary"
                    color="textMuted"
                    numberOfLines={1}>
                    {lastScanAt
                        ? joinParts(
                              `Scanned ${formatClockTime(lastScanAt)}`,
                              `${formatNumber(liveCount)} live`,
                          )
                        : 'Not scanned yet'}
                </AppText>
            </View>
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    panel: { alignItems: 'center', gap: 6, pointerEvents: 'box-none' },
    button: { minWidth: 144, boxShadow: `0 2px 6px ${palette.shadow}` },
    summary: {
        paddingHorizontal: 10,
        paddingVertical: 1,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.surface,
        pointerEvents: 'none',
    },
}))

export default MapScanPanel
