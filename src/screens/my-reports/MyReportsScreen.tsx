import React, { useState } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'
import AppText from '../../components/atoms/AppText'
import BlockedBanner from '../../components/organisms/BlockedBanner'
import DeleteReportDialog from '../../components/organisms/my-reports/DeleteReportDialog'
import { FlashList } from '@shopify/flash-list'
import NoticeBanner from '../../components/molecules/NoticeBanner'
import type { OwnReport } from '../../types/models'
import OwnReportCard from '../../components/organisms/my-reports/OwnReportCard'
import PillButton from '../../components/atoms/PillButton'
import QueryPlaceholder from '../../components/organisms/QueryPlaceholder'
import type { RootScreenProps } from '../../types/navigation'
import { SCREEN_PADDING } from '../../theme/metrics'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import Stack from '../../components/atoms/Stack'
import StateMessage from '../../components/molecules/StateMessage'
import TrustCard from '../../components/organisms/my-reports/TrustCard'
import { selectIsOnline } from '../../store/slices/session-slice'
import { useAppSelector } from '../../hooks/use-app-store'
import { useOwnReports } from '../../hooks/use-own-reports'
import { useProfile } from '../../hooks/use-profile'
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh'
import { useShowOnMap } from '../../hooks/use-show-on-map'

const MyReportsScreen: React.FC<RootScreenProps<'MyReports'>> = ({
    navigation,
}) => {
    const isOnline = useAppSelector(selectIsOnline)
    const showOnMap = useShowOnMap()
    const profile = useProfile()
    const query = useOwnReports()
    const {
        data: reports,
        hasNextPage,
        isFetchNextPageError,
        fetchNextPage,
    } = query
    const [reportToDelete, setReportToDelete] = useState<OwnReport>()

    const refreshData = (): Promise<unknown> =>
        Promise.all([query.refetch(), profile.refetch()])
    const refreshProps = usePullToRefresh(refreshData)

    const header = (
        <Stack gap={12} style={styles.header}>
            {reports && !isOnline && (
                <NoticeBanner
                    icon="cloud-off-outline"
                    message="You’re offline. Reconnect to edit or delete."
                />
            )}
            {reports &&
                isOnline &&
                (query.isRefetchError || profile.isError) && (
                    <NoticeBanner
                        icon="alert-circle-outline"
                        isError
                        message="Couldn’t refresh your reports."
                        action={{ label: 'Retry', onPress: refreshData }}
                    />
                )}
            <BlockedBanner />
            {profile.data && !profile.data.isBlocked && (
                <TrustCard trust={profile.data.trust} />
            )}
        </Stack>
    )
    const emptyState = reports ? (
        <StateMessage
            icon="map-marker-plus"
            title="No reports yet"
            message="What you report shows up here, until a week after it ends.">
            <PillButton
                label="Add a report"
                onPress={() =>
                    navigation.navigate(
                        'Tabs',
                        { screen: 'Report' },
                        { pop: true },
                    )
                }
            />
        </StateMessage>
    ) : (
        <QueryPlaceholder
            subject="your reports"
            query={{
                error: query.error,
                isFetching: query.isFetching,
                refetch: refreshData,
            }}
        />
    )
    const footer = hasNextPage ? (
        <PillButton
            variant="text"
            label={
                isFetchNextPageError
                    ? 'Couldn’t load more. Retry'
                    : 'Load older reports'
            }
            isLoading={query.isFetchingNextPage}
            isDisabled={!isOnline}
            onPress={fetchNextPage}
        />
    ) : (
        <AppText variant="secondary" color="textMuted" isCentered>
            Reports are deleted a week after they end.
        </AppText>
    )

    return (
        <ScreenFrame
            title="My reports"
            onBack={navigation.goBack}
            isScrollable={false}>
            <FlashList
                testID="own-reports"
                data={reports}
                keyExtractor={report => report.id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                refreshControl={<RefreshControl {...refreshProps} />}
                onEndReached={() => {
                    if (
                        isOnline &&
                        hasNextPage &&
                        !query.isFetching &&
                        !isFetchNextPageError
                    )
                        fetchNextPage()
                }}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                ListFooterComponent={reports?.length ? footer : null}
                renderItem={({ item }) => (
                    <View style={styles.item}>
                        <OwnReportCard
                            report={item}
                            onShow={showOnMap}
                            onEdit={report =>
                                navigation.navigate('EditReport', { report })
                            }
                            onDelete={setReportToDelete}
                        />
                    </View>
                )}
            />
            {reportToDelete && (
                <DeleteReportDialog
                    report={reportToDelete}
                    onClose={() => setReportToDelete(undefined)}
                />
            )}
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
    header: { paddingBottom: 12 },
    item: { paddingBottom: 8 },
})

export default MyReportsScreen
