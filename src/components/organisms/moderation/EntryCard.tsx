import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatAge, joinParts } from '../../../utils/format'
import Card from '../../atoms/Card'
import type { Coordinate } from '../../../types/models'
import IconLine from '../../molecules/IconLine'
import PinMarker from '../map/PinMarker'
import { RADIUS } from '../../../theme/metrics'
import RoundButton from '../../atoms/RoundButton'
import { STREET_ZOOM } from '../../../domain/map-camera'
import Stack from '../../atoms/Stack'
import ThemedMap from '../map/ThemedMap'
import { isLowTrustScore } from '../../../domain/trust'
import { useClockValue } from '../../../hooks/use-clock-value'

interface EntryCardProps extends React.PropsWithChildren {
    label: string
    /** The row of the report or place. */
    header: React.ReactNode
    coordinate: Coordinate
    /** undefined for a confirmed place, or if the reporter has deleted their data. */
    reporterTrust: number | undefined
    reportedAt: string
    actions: React.ReactNode
}

/** The frame of a queue entry. children are its lines of detail. */
const EntryCard: React.FC<EntryCardProps> = ({
    label,
    header,
    coordinate,
    reporterTrust,
    reportedAt,
    actions,
    children,
}) => {
    const [isMapOpen, setIsMapOpen] = useState(false)
    const age = useClockValue(now => formatAge(now - Date.parse(reportedAt)))
    const isTrustLow =
        reporterTrust !== undefined && isLowTrustScore(reporterTrust)
    return (
        <Card isFlush role="group" aria-label={label}>
            <Stack isRow gap={0} style={styles.header}>
                <Stack isFlexible>{header}</Stack>
                <RoundButton
                    icon={isMapOpen ? 'chevron-up' : 'map-outline'}
                    label={isMapOpen ? 'Close map' : 'Show map'}
                    onPress={() => setIsMapOpen(!isMapOpen)}
                />
            </Stack>
            <Stack gap={6} style={styles.body}>
                {isMapOpen && (
                    <View style={styles.map}>
                        <ThemedMap
                            key={`${coordinate.lat},${coordinate.lon}`}
                            accessibilityLabel="Location map"
                            initialCamera={{
                                center: coordinate,
                                zoom: STREET_ZOOM,
                            }}
                            isScrollEnabled={false}>
                            <PinMarker coordinate={coordinate} />
                        </ThemedMap>
                    </View>
                )}
                {children}
                <IconLine
                    icon={
                        isTrustLow
                            ? 'shield-alert-outline'
                            : 'shield-check-outline'
                    }
                    text={joinParts(
                        reporterTrust !== undefined &&
                            `Reporter trust ${reporterTrust}`,
                        `${reporterTrust === undefined ? 'Reported' : 'reported'} ${age}`,
                    )}
                />
                <View style={styles.actions}>{actions}</View>
            </Stack>
        </Card>
    )
}

const styles = StyleSheet.create({
    header: { paddingRight: 4 },
    body: { paddingHorizontal: 12, paddingBottom: 8 },
    map: {
        height: 180,
        marginBottom: 4,
        borderRadius: RADIUS.chip,
        overflow: 'hidden',
    },
    actions: { marginTop: 6 },
})

export default EntryCard
