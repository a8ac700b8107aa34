import {
    calculateBoundingCircle,
    calculateDistanceM,
    isInsideShape,
} from '../domain/geometry'
import type { Coordinate } from '../types/models'
import type { FeedState } from './slices/feed-slice'
import { getPlaceId } from '../domain/feed'
import { lruMemoize } from '@reduxjs/toolkit'

/** Android cannot read a storage row above 2 MB. */
const MAX_PLACES_BYTES = 700_000
const MAX_REPORTS_BYTES = 1_100_000
const MAX_BYTES_PER_CODE_UNIT = 3

const byteCountByItem = new WeakMap<object, number>()

/** Returns an upper bound of item's UTF-8 size in a row, which redux-persist encodes as JSON twice. */
const measureStoredBytes = (item: object): number => {
    let byteCount = byteCountByItem.get(item)
    if (byteCount === undefined) {
        const text = JSON.stringify(JSON.stringify(item))
        const nonAsciiCount = text.match(/[^ -~]/g)?.length ?? 0
        byteCount = text.length + nonAsciiCount * (MAX_BYTES_PER_CODE_UNIT - 1)
        byteCountByItem.set(item, byteCount)
    }
    return byteCount
}

/** Returns the items of lowest rank that fit into maxBytes, in their original order. */
const limitBytes = <Item extends object>(
    items: Item[],
    maxBytes: number,
    getRank: (item: Item) => number,
): Item[] => {
    let byteCount = items.reduce(
        (sum, item) => sum + measureStoredBytes(item),
        0,
    )
    if (byteCount <= maxBytes) return items

    const keptItems = new Set(items)
    const rankedItems = items
        .map(item => ({ item, rank: getRank(item) }))
        .sort((first, second) => second.rank - first.rank)
    for (const { item } of rankedItems) {
        if (byteCount <= maxBytes) break
        keptItems.delete(item)
        byteCount -= measureStoredBytes(item)
    }
    return [...keptItems]
}

/** Keeps the weather and the objects nearest to the last scan's center. A report is dropped with its place. */
export const limitStoredFeed = lruMemoize((feed: FeedState): FeedState => {
    const { lastScan } = feed
    const center = lastScan && calculateBoundingCircle(lastScan.shape).center
    const getDistanceM = (point: Coordinate): number =>
        center ? calculateDistanceM(center, point) : 0

    const places = limitBytes(feed.places, MAX_PLACES_BYTES, getDistanceM)
    const droppedPlaceIds = new Set<string | undefined>(
        feed.places.map(({ id }) => id),
    )
    places.forEach(({ id }) => droppedPlaceIds.delete(id))
    const reports = limitBytes(
        feed.reports.filter(report => !droppedPlaceIds.has(getPlaceId(report))),
        MAX_REPORTS_BYTES,
        report => (report.type === 'weather' ? 0 : getDistanceM(report)),
    )

    const keptObjects = new Set<Coordinate>([...places, ...reports])
    return {
        ...feed,
        places,
        reports,
        lastScan: lastScan && {
            ...lastScan,
            isTruncated:
                lastScan.isTruncated ||
                [...feed.places, ...feed.reports].some(
                    object =>
                        !keptObjects.has(object) &&
                        isInsideShape(object, lastScan.shape),
                ),
        },
    }
})
