import type { Coordinate } from '../types/models'
import type { MapItem } from './map-items'
import type { MapRegion } from '../types/map'
import Supercluster from 'supercluster'

export const MAX_MARKER_COUNT = 140
const MAX_ACTIVE_MARKER_COUNT = 100
const MAX_CLUSTER_ZOOM = 19
/** Below this zoom, idle places are drawn only if nothing active is in view. */
const MIN_IDLE_ZOOM = 14.5
/** Markers this far outside the region, as a fraction of its size, are mounted for the next pan. */
const REGION_MARGIN = 0.15

type Index = Supercluster<{ item: MapItem }>

/** Idle places cluster apart from active items, so that a stop never hides the spawn beside it. */
export interface ClusterIndexes {
    active: Index
    idle: Index
}

export interface Cluster extends Coordinate {
    id: string
    count: number
    isIdle: boolean
    /** Returns the zoom at which the cluster splits, or its items if it never does. */
    expand: () => { zoom: number } | { items: MapItem[] }
}

export interface VisibleMarkers {
    /** Raids first, so that their labels, which hold a timer, get room before others. */
    items: MapItem[]
    clusters: Cluster[]
}

const buildIndex = (items: MapItem[], radius: number): Index =>
    new Supercluster<{ item: MapItem }>({
        radius,
        extent: 256,
        maxZoom: MAX_CLUSTER_ZOOM,
    }).load(
        items.map(item => ({
            type: 'Feature',
            properties: { item },
            geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
        })),
    )

export const buildClusterIndexes = (items: MapItem[]): ClusterIndexes => ({
    active: buildIndex(
        items.filter(item => item.featured),
        32,
    ),
    idle: buildIndex(
        items.filter(item => !item.featured),
        20,
    ),
})

const expandCluster = (
    index: Index,
    clusterId: number,
): ReturnType<Cluster['expand']> => {
    const zoom = index.getClusterExpansionZoom(clusterId)
    return zoom <= MAX_CLUSTER_ZOOM
        ? { zoom }
        : {
              items: index
                  .getLeaves(clusterId, Infinity)
                  .map(leaf => leaf.properties.item),
          }
}

/** Uses the clusters of lower zoom levels until at most maxCount markers remain. */
const queryIndex = (
    index: Index,
    { bounds: { west, south, east, north }, zoom }: MapRegion,
    maxCount: number,
): ReturnType<Index['getClusters']> => {
    const lonMargin = (east - west) * REGION_MARGIN
    const latMargin = (north - south) * REGION_MARGIN
    for (let level = Math.min(MAX_CLUSTER_ZOOM, Math.round(zoom)); ; level--) {
        const features = index.getClusters(
            [
                west - lonMargin,
                south - latMargin,
                east + lonMargin,
                north + latMargin,
            ],
            level,
        )
        if (features.length <= maxCount || level <= 0) return features
    }
}

export const getVisibleMarkers = (
    { active, idle }: ClusterIndexes,
    region: MapRegion,
): VisibleMarkers => {
    const markers: VisibleMarkers = { items: [], clusters: [] }
    const addMarkers = (index: Index, maxCount: number): number => {
        const features = queryIndex(index, region, maxCount)
        for (const { properties, geometry } of features) {
            if (!('cluster' in properties)) {
                markers.items.push(properties.item)
                continue
            }
            const [lon, lat] = geometry.coordinates
            const { cluster_id: clusterId, point_count: count } = properties
            const isIdle = index === idle
            markers.clusters.push({
                id: `${isIdle ? 'idle' : 'active'}-${clusterId}`,
                lat,
                lon,
                count,
                isIdle,
                expand: () => expandCluster(index, clusterId),
            })
        }
        return features.length
    }
    const activeCount = addMarkers(active, MAX_ACTIVE_MARKER_COUNT)
    if (activeCount === 0 || region.zoom >= MIN_IDLE_ZOOM)
        addMarkers(idle, MAX_MARKER_COUNT - activeCount)
    markers.items.sort(
        (first, second) =>
            Number(second.featured?.type === 'raid') -
            Number(first.featured?.type === 'raid'),
    )
    return markers
}
