import type { Coordinate, Place, PlaceKind } from '../../../types/models'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { FlashList } from '@shopify/flash-list'
import FullScreenModal from '../FullScreenModal'
import { PLACE_ICONS } from '../../../theme/icons'
import { PLACE_KIND_LABELS } from '../../../utils/labels'
import { PLACE_SEARCH_RADIUS_M } from '../../../hooks/use-places-by-distance'
import PillButton from '../../atoms/PillButton'
import PinMapModal from './PinMapModal'
import PlaceRow from '../places/PlaceRow'
import QueryPlaceholder from '../QueryPlaceholder'
import type { ReportLocation } from '../../../hooks/use-report-location'
import RoundButton from '../../atoms/RoundButton'
import { SCREEN_PADDING } from '../../../theme/metrics'
import SearchField from '../../molecules/SearchField'
import StateMessage from '../../molecules/StateMessage'
import SuggestPlaceModal from '../places/SuggestPlaceModal'
import { formatDistance } from '../../../utils/format'
import { searchPlaces } from '../../../domain/place-search'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useToast } from '../../../context/toast-context'

interface PlacePickerModalProps {
    kind: PlaceKind
    location: ReportLocation
    onPick: (place: Place) => void
    onSearchCenterChange: (coordinate: Coordinate) => void
    onClose: () => void
}

/** Calls onClose after onPick. */
const PlacePickerModal: React.FC<PlacePickerModalProps> = ({
    kind,
    location: { coordinate, searchCenter, nearby },
    onPick,
    onSearchCenterChange,
    onClose,
}) => {
    const showToast = useToast()
    const units = useAppSelector(selectUnits)
    const [query, setQuery] = useState('')
    const [openModal, setOpenModal] = useState<'map' | 'suggestion'>()
    const kindName = PLACE_KIND_LABELS[kind].toLowerCase()
    const results = searchPlaces(nearby.places ?? [], query)

    const pickPlace = (place: Place): void => {
        if (place.kind !== kind)
            return showToast({
                message: `${place.name} is a ${PLACE_KIND_LABELS[place.kind].toLowerCase()}, and this report needs a ${kindName}.`,
            })
        onPick(place)
        onClose()
    }

    const renderEmptyState = (): React.ReactElement => {
        if (!searchCenter)
            return (
                <StateMessage
                    icon="map-marker-question-outline"
                    title="Where are you?"
                    message={`Place a pin to see the ${kindName}s around it.`}>
                    <PillButton
                        label="Place a pin"
                        variant="outlined"
                        onPress={() => setOpenModal('map')}
                    />
                </StateMessage>
            )
        if (!nearby.places)
            return (
                <QueryPlaceholder
                    subject={`nearby ${kindName}s`}
                    query={nearby.query}
                />
            )
        return nearby.places.length === 0 ? (
            <StateMessage
                icon={PLACE_ICONS[kind]}
                title={`No ${kindName}s within ${formatDistance(PLACE_SEARCH_RADIUS_M, units)}`}
                message="Add the one you’re at, and everyone can use it."
            />
        ) : (
            <StateMessage
                icon="magnify-close"
                title={`No ${kindName} matches`}
                message="Check the spelling, or add it if it’s missing."
            />
        )
    }

    return (
        <FullScreenModal
            title={`Choose a ${kindName}`}
            isScrollable={false}
            onClose={onClose}
            headerAction={
                <RoundButton
                    icon="map-search-outline"
                    label="Look somewhere else"
                    onPress={() => setOpenModal('map')}
                />
            }
            footer={
                <PillButton
                    label="Add a missing place"
                    icon="map-marker-plus"
                    variant="outlined"
                    onPress={() => setOpenModal('suggestion')}
                />
            }>
            <View style={styles.search}>
                <SearchField
                    label="Search by name"
                    value={query}
                    onChange={setQuery}
                />
            </View>
            <FlashList
                data={results}
                keyExtractor={place => place.id}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListEmptyComponent={renderEmptyState()}
                renderItem={({ item }) => (
                    <PlaceRow
                        place={item}
                        origin={searchCenter}
                        onPress={pickPlace}
                    />
                )}
            />
            {openModal === 'map' && (
                <PinMapModal
                    value={coordinate}
                    onChange={onSearchCenterChange}
                    onClose={() => setOpenModal(undefined)}
                />
            )}
            {openModal === 'suggestion' && (
                <SuggestPlaceModal
                    coordinate={coordinate ?? undefined}
                    kind={kind}
                    onPick={pickPlace}
                    onClose={() => setOpenModal(undefined)}
                />
            )}
        </FullScreenModal>
    )
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
    list: { paddingHorizontal: 4 },
})

export default PlacePickerModal
