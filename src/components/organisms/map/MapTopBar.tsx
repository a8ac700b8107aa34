import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { formatDistance, joinParts } from '../../../utils/format'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import MapPill from '../../molecules/MapPill'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import { WEATHER_ICONS } from '../../../theme/icons'
import { WEATHER_LABELS } from '../../../utils/labels'
import { objectSelected } from '../../../store/slices/session-slice'
import { selectActiveArea } from '../../../store/slices/areas-slice'
import { selectIsScanningMapCenter } from '../../../store/selectors/scan-selectors'
import { selectLocalWeather } from '../../../store/selectors/map-selectors'
import { useNavigation } from '@react-navigation/native'

const MIN_WIDTH_FOR_WEATHER_LABEL = 380
const MAX_WEATHER_LABEL_LENGTH = 6

interface MapTopBarProps {
    onOpenMenu: () => void
}

const MapTopBar: React.FC<MapTopBarProps> = ({ onOpenMenu }) => {
    const navigation = useNavigation()
    const dispatch = useAppDispatch()
    const { width } = useWindowDimensions()
    const weather = useAppSelector(selectLocalWeather)
    const scopeLabel = useAppSelector(
        state =>
            selectActiveArea(state)?.name ??
            joinParts(
                selectIsScanningMapCenter(state) ? 'Map center' : 'Around me',
                formatDistance(state.settings.radiusM, state.settings.units),
            ),
    )
    const weatherLabel = weather ? WEATHER_LABELS[weather.condition] : ''
    const hasRoomForWeatherLabel =
        width >= MIN_WIDTH_FOR_WEATHER_LABEL &&
        weatherLabel.length <= MAX_WEATHER_LABEL_LENGTH

    return (
        <View style={styles.bar}>
            <MapPill
                icon="vector-polygon"
                iconColor="accent"
                label={scopeLabel}
                accessibilityLabel={`Scan area: ${scopeLabel}`}
                hasChevron
                onPress={() => navigation.navigate('Tabs', { screen: 'Areas' })}
            />
            <View style={styles.spacer} />
            {weather && (
                <MapPill
                    icon={WEATHER_ICONS[weather.condition]}
                    iconColor="info"
                    label={hasRoomForWeatherLabel ? weatherLabel : undefined}
                    accessibilityLabel={`Weather: ${weatherLabel}`}
                    onPress={() => dispatch(objectSelected(weather.id))}
                />
            )}
            <RoundButton
                icon="menu"
                label="Menu"
                isFloating
                onPress={onOpenMenu}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
    spacer: { flexGrow: 1, marginHorizontal: -3, pointerEvents: 'none' },
})

export default MapTopBar
