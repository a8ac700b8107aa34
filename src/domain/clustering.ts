import Supercluster, { type PointFeature } from 'supercluster'
import type { Coordinate } from '../types/models'
import type { MapItem } from './map-items'
import type { MapRegion } from '../types/map'
import { calculateBoundingCircle } from './geometry'
import { calculateMetersPerPoint } from './map-camera'

export const MAX_MARKER_COUNT = 140
const MAX_ACTIVE_MARKER_COUNT = 100
const MAX_CLUSTER_ZOOM = 19
/** Below this zoom, or in a crowded view, idle places are drawn only if nothing active is in view. */
const MIN_IDLE_ZOOM = 14.5
/** Markers this far outside the region, as a fraction of its size, are mounted for the next pan. */
const REGION_MARGIN = 0.15

/** Smaller than the default of 64, because scanning a leaf is slow without a JIT. */
const KD_TREE_LEAF_SIZE = 12

type LevelIndex = Supercluster<{ item: MapItem }>

export interface Cluster extends Coordinate {
    id: string
    count: number
    isIdle: boolean
    /** Returns a zoom at which the cluster splits, or its items if it never does. */
    expand: () => { zoom: number } | { items: MapItem[] }
}

interface VisibleMarkers {
    /** Raids first, so that their labels, which hold a timer, get room before others. */
    items: MapItem[]
    clusters: Cluster[]
}

interface ClusterIndex {
    /** In points. */
    radius: number
    isIdle: boolean
    getLevel: (level: number) => LevelIndex
}

/** Idle places cluster apart from active items, so that a stop never hides the spawn beside it. */
interface ClusterIndexes {
    active: ClusterIndex
    idle: ClusterIndex
}

/** Builds each zoom level on first use: items change whenever one ends, and most levels are never shown. */
const createIndex = (
    items: MapItem[],
    options: Omit<ClusterIndex, 'getLevel'>,
): ClusterIndex => {
    const features = items.map((item): PointFeature<{ item: MapItem }> => ({
        type: 'Feature',
        properties: { item },
        geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    }))
    const levels: LevelIndex[] = []
    return {
        ...options,
        getLevel: level =>
            (levels[level] ??= new Supercluster<{ item: MapItem }>({
                radius: options.radius,
                extent: 256,
                nodeSize: KD_TREE_LEAF_SIZE,
                minZoom: level,
                maxZoom: level,
            }).load(features)),
    }
}

export const buildClusterIndexes = (items: MapItem[]): ClusterIndexes => ({
    active: createIndex(
        items.filter(item => item.featured),
        { radius: 32, isIdle: false },
    ),
    idle: createIndex(
        items.filter(item => !item.featured),
        { radius: 20, isIdle: true },
    ),
})

const expandCluster = (
    index: ClusterIndex,
    level: number,
    clusterId: number,
): ReturnType<Cluster['expand']> => {
    const items = index
        .getLevel(level)
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.item)
    const { center, radiusM } = calculateBoundingCircle({
        shape: 'polygon',
        points: items,
    })
    // At this zoom the items span more than the cluster radius.
    const splitZoom = Math.ceil(
        Math.log2(
            (calculateMetersPerPoint(center.lat, 0) * index.radius) /
                (2 * radiusM),
        ),
    )
    const zoom = Math.max(splitZoom, level + 1)
    return zoom <= MAX_CLUSTER_ZOOM ? { zoom } : { items }
}

/** Uses the clusters of lower zoom levels, and sets isCrowded, if there are more than maxCount markers. */
const queryIndex = (
    index: ClusterIndex,
    region: MapRegion,
    maxCount: number,
): VisibleMarkers & { isCrowded?: boolean } => {
    const { west, south, east, north } = region.bounds
    const lonMargin = (east - west) * REGION_MARGIN
    const latMargin = (north - south) * REGION_MARGIN
    const level = Math.max(
        0,
        Math.min(MAX_CLUSTER_ZOOM, Math.round(region.zoom)),
    )
    const features = index
        .getLevel(level)
        .getClusters(
            [
                west - lonMargin,
                south - latMargin,
                east + lonMargin,
                north + latMargin,
            ],
            level,
        )
    if (features.length > maxCount && level > 0)
        return {
            ...queryIndex(index, { ...region, zoom: level - 1 }, maxCount),
            isCrowded: true,
        }

    const markers: VisibleMarkers = { items: [], clusters: [] }
    for (const { properties, geometry } of features) {
        if ('cluster' in properties) {
            const [lon, lat] = geometry.coordinates
            const { cluster_id: clusterId, point_count: count } = properties
            const { isIdle } = index
            // The position is the id, because supercluster renumbers clusters whenever any item changes.
            markers.clusters.push({
                id: `${isIdle} ${lat} ${lon}`,
                lat,
                lon,
                count,
                isIdle,
                expand: () => expandCluster(index, level, clusterId),
            })
        } else {
            markers.items.push(properties.item)
        }
    }
    return markers
}

const compareRaidsFirst = (first: MapItem, second: MapItem): number =>
    Number(second.featured?.type === 'raid') -
    Number(first.featured?.type === 'raid')

export const getVisibleMarkers = (
    indexes: ClusterIndexes,
    region: MapRegion,
): VisibleMarkers => {
    const active = queryIndex(indexes.active, region, MAX_ACTIVE_MARKER_COUNT)
    const activeCount = active.items.length + active.clusters.length
    const hasRoomForIdle = !active.isCrowded && region.zoom >= MIN_IDLE_ZOOM
    const idle =
        activeCount === 0 || hasRoomForIdle
            ? queryIndex(indexes.idle, region, MAX_MARKER_COUNT - activeCount)
            : { items: [], clusters: [] }
    return {
        items: [...active.items.sort(compareRaidsFirst), ...idle.items],
        clusters: [...active.clusters, ...idle.clusters],
    }
}
