import { FlatList, RefreshControl, StyleSheet } from 'react-native'
import type { ModerationQueue } from '../../../hooks/use-moderation-queue'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import PlaceEntryCard from './PlaceEntryCard'
import QueryPlaceholder from '../QueryPlaceholder'
import type { QueueEntry } from '../../../types/models'
import type { QueueView } from '../../../services/network/moderation'
import React from 'react'
import ReportEntryCard from './ReportEntryCard'
import { SCREEN_PADDING } from '../../../theme/metrics'
import StateMessage from '../../molecules/StateMessage'
import { describeError } from '../../../utils/api-errors'
import { usePullToRefresh } from '../../../hooks/use-pull-to-refresh'

const EMPTY_STATES = {
    pending: {
        icon: 'check-circle-outline',
        title: 'All caught up',
        message: 'Flagged reports and places that players add show up here.',
    },
    hidden: {
        icon: 'eye-off-outline',
        title: 'Nothing is hidden',
        message: 'Reports that a moderator hides can be restored here.',
    },
} as const

interface QueueListProps {
    view: QueueView
    queue: ModerationQueue
}

/** A new revision remounts the card, which clears its "already handled" state. */
const getEntryKey = (entry: QueueEntry): string =>
    entry.kind === 'report' ? `${entry.id}/${entry.revision}` : entry.id

const QueueList: React.FC<QueueListProps> = ({ view, queue }) => {
    const refreshProps = usePullToRefresh(queue.refetch)
    if (!queue.data)
        return <QueryPlaceholder subject="the queue" query={queue} />

    const footer = queue.isFetchNextPageError ? (
        <NoticeBanner
            icon="alert-circle-outline"
            isError
            message={describeError(queue.error)}
            action={{ label: 'Retry', onPress: queue.fetchNextPage }}
        />
    ) : (
        <PillButton
            label="Load more"
            variant="text"
            isLoading={queue.isFetching}
            onPress={queue.fetchNextPage}
        />
    )

    return (
        <FlatList
            testID="queue-list"
            data={queue.data}
            keyExtractor={getEntryKey}
            contentContainerStyle={styles.content}
            refreshControl={<RefreshControl {...refreshProps} />}
            onEndReached={() => {
                if (queue.hasNextPage && !queue.isFetching && !queue.isError)
                    queue.fetchNextPage()
            }}
            ListEmptyComponent={
                <StateMessage {...EMPTY_STATES[view]}>
                    <PillButton
                        label="Check again"
                        variant="outlined"
                        isLoading={queue.isFetching}
                        onPress={queue.refetch}
                    />
                </StateMessage>
            }
            ListFooterComponent={queue.hasNextPage ? footer : null}
            renderItem={({ item: entry }) =>
                entry.kind === 'report' ? (
                    <ReportEntryCard
                        entry={entry}
                        view={view}
                        onRefresh={queue.refetch}
                    />
                ) : (
                    <PlaceEntryCard entry={entry} onRefresh={queue.refetch} />
                )
            }
        />
    )
}

const styles = StyleSheet.create({
    content: {
        gap: 12,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
})

export default QueueList
