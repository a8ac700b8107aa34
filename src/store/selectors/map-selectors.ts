import { WEATHER_CELL_LEVEL, getCellToken } from '../../domain/s2-cells'
import { buildMapItems, groupReportsByPlace } from '../../domain/map-items'
import { calculateBoundingCircle, isInsideShape } from '../../domain/geometry'
import { selectFeed, selectReports } from './feed-selectors'
import { selectOrigin, selectScanShape } from './scan-selectors'
import type { LiveReport } from '../../types/models'
import type { RootState } from '../store'
import { SECOND_MS } from '../../domain/time'
import { buildClusterIndexes } from '../../domain/clustering'
import { buildRadarSections } from '../../domain/radar-sections'
import { createSelector } from '@reduxjs/toolkit'
import { selectFilteredFeed } from './filter-selectors'

/** The items that pass the filters. */
export const selectMapItems = createSelector(
    [selectFilteredFeed],
    buildMapItems,
)

export const selectClusterIndexes = createSelector(
    [selectMapItems],
    buildClusterIndexes,
)

export const selectReportsByPlaceId = createSelector(
    [selectReports],
    groupReportsByPlace,
)

export const selectWeather = createSelector([selectReports], reports =>
    reports.filter(report => report.type === 'weather'),
)

/** The weather at the center of the next scan. */
export const selectLocalWeather = createSelector(
    [selectWeather, selectScanShape],
    (weather, shape) => {
        if (!shape || weather.length === 0) return undefined
        const token = getCellToken(
            calculateBoundingCircle(shape).center,
            WEATHER_CELL_LEVEL,
        )
        return weather.find(report => report.s2L10 === token)
    },
)

/** reportedAt has whole seconds only. */
const isOwnReportSince = (report: LiveReport, time: number): boolean =>
    report.isOwn && Date.parse(report.reportedAt) + SECOND_MS > time

/** The items that the last scan covered, and those that the player has reported since. */
const selectScannedItems = createSelector(
    [selectMapItems, (state: RootState) => state.feed.lastScan],
    (items, lastScan) =>
        items.filter(
            item =>
                !lastScan ||
                isInsideShape(item, lastScan.shape) ||
                item.reports.some(report =>
                    isOwnReportSince(report, lastScan.at),
                ),
        ),
)

export const selectRadarSections = createSelector(
    [selectScannedItems, selectOrigin],
    (items, origin) => (origin ? buildRadarSections(items, origin) : []),
)

export const selectLiveCount = createSelector([selectScannedItems], items =>
    items.reduce(
        (count, item) =>
            count + item.reports.filter(report => report.type !== 'gym').length,
        0,
    ),
)

/** Every cached object with a marker, whether or not it passes the filters. */
export const selectUnfilteredObjects = createSelector(
    [selectFeed],
    ({ places, reports }) => [
        ...places,
        ...reports.filter(report => report.type !== 'weather'),
    ],
)
