import EntryActions from './EntryActions'
import EntryCard from './EntryCard'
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
    const { place, reporterTrust, suggestedAt } = entry
    const navigation = useNavigation()
    const origin = useAppSelector(selectOrigin)
    return (
        <EntryCard
            label={`Suggested place ${place.name}`}
            header={<PlaceRow place={place} origin={origin} />}
            coordinate={place}
            reporterTrust={reporterTrust}
            reportedAt={suggestedAt}
            actions={
                <EntryActions
                    entry={entry}
                    keepLabel="Confirm"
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
                text={`A player added “${place.name}”`}
            />
        </EntryCard>
    )
}

export default PlaceEntryCard
