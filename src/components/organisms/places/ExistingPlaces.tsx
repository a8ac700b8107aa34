import type { Coordinate, Place } from '../../../types/models'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import NoticeBanner from '../../molecules/NoticeBanner'
import PlaceRow from './PlaceRow'
import React from 'react'
import TitledGroup from '../../molecules/TitledGroup'
import { formatDistance } from '../../../utils/format'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useNearbyPlaces } from '../../../hooks/use-nearby-places'

const DUPLICATE_RADIUS_M = 40

interface ExistingPlacesProps {
    coordinate: Coordinate
    onPick: (place: Place) => void
}

/** Offers the places around coordinate, so that none is added twice. */
const ExistingPlaces: React.FC<ExistingPlacesProps> = ({
    coordinate,
    onPick,
}) => {
    const units = useAppSelector(selectUnits)
    const {
        data: places,
        isError,
        isLoading,
        refetch,
    } = useNearbyPlaces({
        lat: coordinate.lat,
        lon: coordinate.lon,
        radius: DUPLICATE_RADIUS_M,
    })
    const radiusText = formatDistance(DUPLICATE_RADIUS_M, units)

    if (places?.length) {
        return (
            <TitledGroup
                title="Is it one of these?"
                note={`within ${radiusText}`}>
                <Card isFlush>
                    {places.map(place => (
                        <PlaceRow
                            key={place.id}
                            place={place}
                            origin={coordinate}
                            onPress={onPick}
                        />
                    ))}
                </Card>
            </TitledGroup>
        )
    }
    if (isError) {
        return (
            <NoticeBanner
                icon="alert-circle-outline"
                message="Couldn’t check for places near the pin."
                action={{ label: 'Check again', onPress: refetch }}
            />
        )
    }
    if (!places && !isLoading) return null
    return (
        <AppText variant="secondary" color="textMuted">
            {isLoading
                ? 'Checking for places near the pin…'
                : `No place is on the map within ${radiusText} of the pin.`}
        </AppText>
    )
}

export default ExistingPlaces
