import PillButton from '../atoms/PillButton'
import React from 'react'
import StateMessage from '../molecules/StateMessage'
import { describeError } from '../../utils/api-errors'
import { selectIsOnline } from '../../store/slices/session-slice'
import { useAppSelector } from '../../hooks/use-app-store'

interface QueryPlaceholderProps {
    /** Completes "Loading …", such as "your reports". */
    subject: string
    query: { error: Error | null; isFetching: boolean; refetch: () => unknown }
}

/** The offline, error or loading state of a query that has no data yet. */
const QueryPlaceholder: React.FC<QueryPlaceholderProps> = ({
    subject,
    query,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    if (!isOnline)
        return (
            <StateMessage
                icon="cloud-off-outline"
                title="You’re offline"
                message={`Reconnect to load ${subject}.`}
            />
        )
    if (!query.error || query.isFetching)
        return <StateMessage icon="loading" title={`Loading ${subject}…`} />
    return (
        <StateMessage
            icon="alert-circle-outline"
            title={`Couldn’t load ${subject}`}
            message={describeError(query.error)}>
            <PillButton
                label="Retry"
                icon="refresh"
                variant="outlined"
                onPress={query.refetch}
            />
        </StateMessage>
    )
}

export default QueryPlaceholder
