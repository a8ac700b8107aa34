import MapPromptCard from '../../molecules/MapPromptCard'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import ScanButton from '../ScanButton'
import { StyleSheet } from 'react-native'
import { selectIsOnline } from '../../../store/slices/session-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useNavigation } from '@react-navigation/native'

interface MapPromptProps {
    kind: 'pickArea' | 'empty'
    onPickCenter: () => void
}

const MapPrompt: React.FC<MapPromptProps> = ({ kind, onPickCenter }) => {
    const navigation = useNavigation()
    const isOnline = useAppSelector(selectIsOnline)
    const isLocating = useAppSelector(
        ({ session }) =>
            session.locationPermission === 'granted' &&
            !session.isLocationUnavailable,
    )

    if (kind === 'empty') {
        return (
            <MapPromptCard
                icon="grass"
                title="Nothing reported here yet — scan or add a report.">
                <ScanButton mapCenterLabel="Scan here" style={styles.button} />
                <PillButton
                    label="Add a report"
                    variant="outlined"
                    isDisabled={!isOnline}
                    onPress={() =>
                        navigation.navigate('Tabs', { screen: 'Report' })
                    }
                    style={styles.button}
                />
            </MapPromptCard>
        )
    }
    return (
        <MapPromptCard
            icon={isLocating ? 'crosshairs-gps' : 'map-search-outline'}
            title={
                isLocating
                    ? 'Finding your location…'
                    : 'Pick an area to explore'
            }
            message={`${isLocating ? 'Or move' : 'Move'} the map to where you play, then tap that spot.`}>
            <PillButton
                label="Use this spot"
                icon="map-marker-check"
                onPress={onPickCenter}
                style={styles.button}
            />
        </MapPromptCard>
    )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

export default MapPrompt
