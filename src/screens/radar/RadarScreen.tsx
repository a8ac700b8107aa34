import { RADIUS, SCREEN_PADDING } from '../../theme/metrics'
import type {
    RadarEntry,
    RadarSection,
    RadarSectionName,
} from '../../domain/radar-sections'
import React, { useMemo } from 'react'
import { formatClockTime, formatNumber } from '../../utils/format'
import ActiveFiltersBar from '../../components/organisms/filters/ActiveFiltersBar'
import AppText from '../../components/atoms/AppText'
import { FlashList } from '@shopify/flash-list'
import RadarControls from '../../components/organisms/radar/RadarControls'
import RadarEmptyState from '../../components/organisms/radar/RadarEmptyState'
import RadarRow from '../../components/organisms/radar/RadarRow'
import ScanNotices from '../../components/organisms/ScanNotices'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import Stack from '../../components/atoms/Stack'
import TitledGroup from '../../components/molecules/TitledGroup'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/themes'
import { selectRadarSections } from '../../store/selectors/map-selectors'
import { useAppSelector } from '../../hooks/use-app-store'

const SECTION_TITLES: Record<RadarSectionName, string> = {
    spawn: 'Spawns',
    raid: 'Raids',
    quest: 'Quests',
    invasion: 'Invasions',
    powerSpot: 'Power spots',
}

type ListItem = RadarSection | RadarEntry

const isSection = (item: ListItem | undefined): item is RadarSection =>
    item !== undefined && 'entries' in item

const RadarScreen: React.FC = () => {
    const styles = useStyles()
    const sections = useAppSelector(selectRadarSections)
    const lastScanAt = useAppSelector(state => state.feed.lastScan?.at)
    const items = useMemo(
        () =>
            sections.flatMap((section): ListItem[] => [
                section,
                ...section.entries,
            ]),
        [sections],
    )

    const renderItem = ({
        item,
        index,
    }: {
        item: ListItem
        index: number
    }): React.ReactElement => {
        if (isSection(item)) {
            return (
                <View style={styles.sectionHeader}>
                    <TitledGroup
                        title={SECTION_TITLES[item.name]}
                        note={formatNumber(item.entries.length)}
                    />
                </View>
            )
        }
        const isFirst = isSection(items[index - 1])
        const isLast = index === items.length - 1 || isSection(items[index + 1])
        return (
            <View
                style={[
                    styles.row,
                    isFirst && styles.firstRow,
                    isLast && styles.lastRow,
                ]}>
                {!isFirst && <View style={styles.divider} />}
                <RadarRow entry={item} />
            </View>
        )
    }

    return (
        <ScreenFrame
            title="Radar"
            isScrollable={false}
            headerAction={
                <AppText variant="secondary" color="textMuted">
                    {lastScanAt
                        ? `Last scan ${formatClockTime(lastScanAt)}`
                        : 'No scan yet'}
                </AppText>
            }>
            <FlashList
                data={items}
                renderItem={renderItem}
                keyExtractor={item => (isSection(item) ? item.name : item.id)}
                getItemType={item => (isSection(item) ? 'section' : 'entry')}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Stack gap={12}>
                        <ScanNotices />
                        <RadarControls />
                        <ActiveFiltersBar />
                    </Stack>
                }
                ListEmptyComponent={RadarEmptyState}
            />
        </ScreenFrame>
    )
}

const useStyles = createThemedStyles(palette => ({
    list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
    sectionHeader: { paddingTop: 16, paddingBottom: 8 },
    row: { backgroundColor: palette.surface },
    firstRow: {
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
    divider: {
        height: 1,
        marginLeft: 68,
        marginRight: 12,
        backgroundColor: palette.surfaceRaised,
    },
}))

export default RadarScreen
