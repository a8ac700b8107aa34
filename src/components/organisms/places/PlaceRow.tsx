import type { Coordinate, Place } from '../../../types/models'
import {
    formatDayAndTime,
    formatDistance,
    joinParts,
} from '../../../utils/format'
import Icon from '../../atoms/Icon'
import ListRow from '../../molecules/ListRow'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import { PLACE_KIND_LABELS } from '../../../utils/labels'
import React from 'react'
import Tag from '../../atoms/Tag'
import { calculateDistanceM } from '../../../domain/geometry'
import { getPlaceAppearance } from '../../../theme/appearance'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useClockValue } from '../../../hooks/use-clock-value'

interface PlaceRowProps {
    place: Place
    /** The point that the distance is measured from. */
    origin: Coordinate | undefined
    onPress?: (place: Place) => void
}

const formatEventEnd = (eventEnds: string, now: number): string =>
    `${Date.parse(eventEnds) > now ? 'event until' : 'event ended'} ${formatDayAndTime(eventEnds, now)}`

const PlaceRow: React.FC<PlaceRowProps> = ({ place, origin, onPress }) => {
    const units = useAppSelector(selectUnits)
    const eventText = useClockValue(
        now => place.eventEnds && formatEventEnd(place.eventEnds, now),
    )
    const subtitle = joinParts(
        PLACE_KIND_LABELS[place.kind],
        origin && formatDistance(calculateDistanceM(origin, place), units),
        eventText,
    )
    return (
        <ListRow
            title={place.name}
            subtitle={subtitle}
            accessibilityLabel={joinParts(
                place.name,
                subtitle,
                place.isUnconfirmed && 'Unconfirmed',
            )}
            leading={<ObjectAvatar appearance={getPlaceAppearance(place)} />}
            tags={
                place.isUnconfirmed && <Tag label="Unconfirmed" color="info" />
            }
            trailing={onPress && <Icon name="chevron-right" />}
            onPress={onPress && (() => onPress(place))}
        />
    )
}

export default PlaceRow
