import { FlatList, RefreshControl, StyleSheet } from 'react-native'
import React, { useState } from 'react'
import type { ModerationQueue } from '../../../hooks/use-moderation-queue'
import NoticeBanner from '../../molecules/NoticeBanner'
import PillButton from '../../atoms/PillButton'
import PlaceEntryCard from './PlaceEntryCard'
import QueryPlaceholder from '../QueryPlaceholder'
import type { QueueEntry } from '../../../types/models'
import type { QueueView } from '../../../services/network/moderation'
import ReportEntryCard from './ReportEntryCard'
import { SCREEN_PADDING } from '../../../theme/metrics'
import StateMessage from '../../molecules/StateMessage'
import { describeError } from '../../../utils/api-errors'
import { useAppTheme } from '../../../theme/themes'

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
    const { palette } = useAppTheme()
    const [isRefreshing, setIsRefreshing] = useState(false)
    if (!queue.data)
        return <QueryPlaceholder subject="the queue" query={queue} />

    const refreshQueue = async (): Promise<void> => {
        setIsRefreshing(true)
        await queue.refetch()
        setIsRefreshing(false)
    }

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
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    tintColor={palette.accent}
                    colors={[palette.accent]}
                    progressBackgroundColor={palette.surface}
                    onRefresh={refreshQueue}
                />
            }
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
