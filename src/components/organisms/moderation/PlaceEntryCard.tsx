import EntryActions from './EntryActions'
import EntryCard from './EntryCard'
import FlagReasons from './FlagReasons'
import IconLine from '../../molecules/IconLine'
import type { PlaceQueueEntry } from '../../../types/models'
import PlaceRow from '../places/PlaceRow'
import React from 'react'
import { selectOrigin } from '../../../store/selectors/scan-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useNavigation } from '@react-navigation/native'

interface PlaceEntryCardProps {
    entry: PlaceQueueEntry
    onRefresh: () => void
}

const PlaceEntryCard: React.FC<PlaceEntryCardProps> = ({
    entry,
    onRefresh,
}) => {
    const { place, reporterTrust, queuedAt, flags } = entry
    const navigation = useNavigation()
    const origin = useAppSelector(selectOrigin)
    return (
        <EntryCard
            label={`${place.isUnconfirmed ? 'Suggested' : 'Flagged'} place ${place.name}`}
            header={<PlaceRow place={place} origin={origin} />}
            coordinate={place}
            reporterTrust={reporterTrust}
            reportedAt={queuedAt}
            actions={
                <EntryActions
                    entry={entry}
                    keepLabel={place.isUnconfirmed ? 'Confirm' : 'Keep'}
                    hideLabel="Remove"
                    isBlockable={reporterTrust !== undefined}
                    onCorrect={() =>
                        navigation.navigate('PlaceForm', { place })
                    }
                    onRefresh={onRefresh}
                />
            }>
            {/* The row truncates a long name, and a moderator has to read all of it. */}
            <IconLine
                icon="map-marker-plus-outline"
                text={`${place.isUnconfirmed ? 'A player added' : 'Listed as'} “${place.name}”`}
            />
            <FlagReasons flags={flags} />
        </EntryCard>
    )
}

export default PlaceEntryCard
