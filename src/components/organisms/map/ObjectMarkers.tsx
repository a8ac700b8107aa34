import type { MapCamera, MapRegion } from '../../../types/map'
import { StyleSheet, View } from 'react-native'
import {
    selectEvaluatedAt,
    selectReports,
} from '../../../store/selectors/feed-selectors'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import React from 'react'
import { getReportAppearance } from '../../../theme/appearance'
import { getReportTitle } from '../../../utils/describe-report'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useDependencies } from '../../../context/runtime-context'

const SIZE = 44

interface ObjectMarkersProps {
    region?: MapRegion
    onSelect: (objectId: string) => void
    onZoom: (camera: MapCamera) => void
}

const ObjectMarkers: React.FC<ObjectMarkersProps> = ({ onSelect }) => {
    const { Marker } = useDependencies().map
    const reports = useAppSelector(selectReports)
    const now = useAppSelector(selectEvaluatedAt)
    return reports
        .filter(report => report.type === 'spawn')
        .map(spawn => {
            const appearance = getReportAppearance(spawn, now)
            return (
                <Marker
                    key={spawn.id}
                    coordinate={spawn}
                    accessibilityLabel={getReportTitle(spawn, now)}
                    width={SIZE}
                    height={SIZE}
                    appearanceKey={appearance.icon + appearance.color}
                    zIndex={1}
                    onPress={() => onSelect(spawn.id)}>
                    <View style={styles.marker}>
                        <ObjectAvatar
                            appearance={appearance}
                            size={36}
                            hasBorder
                        />
                    </View>
                </Marker>
            )
        })
}

const styles = StyleSheet.create({
    marker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})

export default ObjectMarkers
