import EntryActions from './EntryActions'
import EntryCard from './EntryCard'
import type { PlaceQueueEntry } from '../../../utils/describe-queue-entry'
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
            }
        />
    )
}

export default PlaceEntryCard
