import PillButton from '../../atoms/PillButton'
import React from 'react'
import StateMessage from '../../molecules/StateMessage'
import { selectHiddenCount } from '../../../store/selectors/filter-selectors'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { selectScanShape } from '../../../store/selectors/scan-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useIsScanning } from '../../../hooks/use-scan'
import { useNavigation } from '@react-navigation/native'

const RadarEmptyState: React.FC = () => {
    const navigation = useNavigation()
    const isScanning = useIsScanning()
    const isOnline = useAppSelector(selectIsOnline)
    const hasScanShape = useAppSelector(
        state => selectScanShape(state) !== undefined,
    )
    const hasScanned = useAppSelector(
        state => state.feed.lastScan !== undefined,
    )
    const hasHiddenObjects = useAppSelector(selectHiddenCount) > 0

    if (isScanning)
        return <StateMessage icon="loading" title="Looking around…" />
    if (!hasScanShape) {
        return (
            <StateMessage
                icon="map-search-outline"
                title="Pick an area first"
                message="Without your location, the radar needs a spot on the map.">
                <PillButton
                    label="Open the map"
                    variant="outlined"
                    onPress={() =>
                        navigation.navigate('Tabs', { screen: 'Map' })
                    }
                />
            </StateMessage>
        )
    }
    if (hasHiddenObjects)
        return (
            <StateMessage
                icon="filter-off-outline"
                title="Nothing matches your filters"
                message="Loosen or reset them to see what’s around."
            />
        )
    if (!isOnline)
        return (
            <StateMessage
                icon="cloud-off-outline"
                title="Nothing saved is still live"
                message="Reconnect to scan again."
            />
        )
    if (!hasScanned)
        return (
            <StateMessage
                icon="radar"
                title="Ready when you are"
                message="Tallgrass only scans when you ask. Tap Scan now to see what’s live nearby."
            />
        )
    return (
        <StateMessage
            icon="grass"
            title="Nothing reported here yet — scan or add a report.">
            <PillButton
                label="Add a report"
                variant="outlined"
                onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Report' })
                }
            />
        </StateMessage>
    )
}

export default RadarEmptyState
