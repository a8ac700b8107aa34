import { type Cluster, getVisibleMarkers } from '../../../domain/clustering'
import type { MapCamera, MapRegion } from '../../../types/map'
import React, { useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import {
    selectClusterIndexes,
    selectMapItems,
} from '../../../store/selectors/map-selectors'
import ClusterFace from '../../molecules/ClusterFace'
import ItemMarker from './ItemMarker'
import { MINUTE_MS } from '../../../domain/time'
import type { MapItem } from '../../../domain/map-items'
import { TOUCH_TARGET } from '../../../theme/metrics'
import { calculateDistanceM } from '../../../domain/geometry'
import { describeMarker } from '../../../utils/describe-marker'
import { estimateLabelWidth } from '../../molecules/MarkerFace'
import { findFittingLabels } from '../../../domain/label-layout'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectSpawnHighlighter } from '../../../store/selectors/spawn-selectors'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'
import { useClockValue } from '../../../hooks/use-clock-value'
import { useRuntime } from '../../../context/runtime-context'

/** Items closer than this cannot be told apart at any zoom. */
const SAME_POINT_M = 4

interface ObjectMarkersProps {
    region?: MapRegion
    /** Receives a report id or a place id. */
    onSelect: (objectId: string) => void
    /** Receives the items at one point. Without it, the most important of them is selected. */
    onSelectSeveral?: (objectIds: string[]) => void
    onZoom: (camera: MapCamera) => void
}

/** The clustered markers of everything that passes the filters. Time labels change once a minute. */
const ObjectMarkers: React.FC<ObjectMarkersProps> = props => {
    const { region, onZoom } = props
    const { store, dependencies } = useRuntime()
    const { dark } = useAppTheme()
    const indexes = useAppSelector(selectClusterIndexes)
    const getHighlights = useAppSelector(selectSpawnHighlighter)
    const minuteStart = useClockValue(time => time - (time % MINUTE_MS))
    const now = Math.max(minuteStart, useAppSelector(selectEvaluatedAt))

    // The markers' callback stays the same across renders, so unchanged markers do not re-render.
    const latestProps = useRef(props)
    useLayoutEffect(() => {
        latestProps.current = props
    })
    const selectItems = useCallback((items: MapItem[]) => {
        const { onSelect, onSelectSeveral } = latestProps.current
        if (items.length > 1 && onSelectSeveral)
            onSelectSeveral(items.map(item => item.id))
        else onSelect(items[0].id)
    }, [])
    const selectMarker = useCallback(
        (id: string) => {
            const items = selectMapItems(store.getState())
            const pressed = items.find(item => item.id === id)
            if (pressed)
                selectItems([
                    pressed,
                    ...items.filter(
                        item =>
                            item !== pressed &&
                            calculateDistanceM(item, pressed) < SAME_POINT_M,
                    ),
                ])
        },
        [store, selectItems],
    )

    const { markers, clusters } = useMemo(() => {
        if (!region) return { markers: [], clusters: [] }
        const visible = getVisibleMarkers(indexes, region)
        const described = visible.items.map(item => ({
            ...describeMarker(
                item,
                item.featured?.type === 'spawn'
                    ? getHighlights(item.featured)
                    : undefined,
                now,
            ),
            id: item.id,
            lat: item.lat,
            lon: item.lon,
        }))
        const fittingIds = findFittingLabels(
            [
                ...described
                    .filter(marker => !marker.isSmall)
                    .map(marker => ({
                        ...marker,
                        labelWidth: estimateLabelWidth(marker.label ?? ''),
                    })),
                ...visible.clusters
                    .filter(cluster => !cluster.isIdle)
                    .map(cluster => ({ ...cluster, labelWidth: 0 })),
            ],
            region,
        )
        return {
            markers: described.map(marker =>
                fittingIds.has(marker.id)
                    ? marker
                    : { ...marker, label: undefined },
            ),
            clusters: visible.clusters,
        }
    }, [indexes, region, getHighlights, now])

    const openCluster = (cluster: Cluster): void => {
        const expansion = cluster.expand()
        if ('items' in expansion) selectItems(expansion.items)
        else
            onZoom({
                center: { lat: cluster.lat, lon: cluster.lon },
                zoom: Math.max(expansion.zoom, region!.zoom + 1),
            })
    }

    return (
        <>
            {markers.map(marker => (
                <ItemMarker
                    key={marker.id}
                    {...marker}
                    onSelect={selectMarker}
                />
            ))}
            {clusters.map(cluster => (
                <dependencies.map.Marker
                    key={cluster.id}
                    coordinate={cluster}
                    accessibilityLabel={`${cluster.count} ${cluster.isIdle ? 'places' : 'reports'} here`}
                    width={TOUCH_TARGET}
                    height={TOUCH_TARGET}
                    appearanceKey={`${cluster.count} ${dark}`}
                    zIndex={cluster.isIdle ? 1 : 2}
                    onPress={() => openCluster(cluster)}>
                    <ClusterFace
                        count={cluster.count}
                        isIdle={cluster.isIdle}
                    />
                </dependencies.map.Marker>
            ))}
        </>
    )
}

export default ObjectMarkers
