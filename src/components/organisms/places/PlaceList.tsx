import type { Coordinate, Place } from '../../../types/models'
import React, { useMemo, useState } from 'react'
import { formatCount, formatDistance } from '../../../utils/format'
import AppText from '../../atoms/AppText'
import { FlashList } from '@shopify/flash-list'
import PlaceRow from './PlaceRow'
import { SCREEN_PADDING } from '../../../theme/metrics'
import SearchField from '../../molecules/SearchField'
import Stack from '../../atoms/Stack'
import StateMessage from '../../molecules/StateMessage'
import { StyleSheet } from 'react-native'
import { searchPlaces } from '../../../domain/place-search'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface PlaceListProps {
    places: Place[]
    center: Coordinate
    /** The radius that places covers. */
    radiusM: number
    onEdit: (place: Place) => void
}

const PlaceList: React.FC<PlaceListProps> = ({
    places,
    center,
    radiusM,
    onEdit,
}) => {
    const units = useAppSelector(selectUnits)
    const [query, setQuery] = useState('')
    const matches = useMemo(() => searchPlaces(places, query), [places, query])
    return (
        <>
            <Stack style={styles.header}>
                <SearchField
                    label="Search by name"
                    value={query}
                    onChange={setQuery}
                />
                <AppText variant="secondary" color="textMuted">
                    {`${formatCount(matches.length, 'place')} within about ${formatDistance(radiusM, units)} of the map’s center`}
                </AppText>
            </Stack>
            <FlashList
                data={matches}
                keyExtractor={place => place.id}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    <StateMessage
                        icon="map-marker-question-outline"
                        title={
                            places.length === 0
                                ? 'No places here yet'
                                : 'No place matches'
                        }
                        message="Move the map to look somewhere else, or add the place."
                    />
                }
                renderItem={({ item: place }) => (
                    <PlaceRow place={place} origin={center} onPress={onEdit} />
                )}
            />
        </>
    )
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
    list: { paddingHorizontal: 4 },
})

export default PlaceList
