import 'maplibre-gl/dist/maplibre-gl.css'

import {
    Map as LibreMap,
    type LngLat,
    type MapMouseEvent,
    setWorkerUrl,
} from 'maplibre-gl'
import type { MapCamera, MapRegion, MapViewProps } from '../../../src/types/map'
import React, {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react'
import type { Coordinate } from '../../../src/types/models'
import { LibreMapContext } from './map-context'
import { createBasemapStyle } from './basemap-style'
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url'

setWorkerUrl(workerUrl)

/** MapLibre's tiles are 512 points wide, so its zoom is one less than the app's. */
const ZOOM_OFFSET = 1
const LONG_PRESS_MS = 500

const toCoordinate = (lngLat: LngLat): Coordinate => ({
    lat: lngLat.lat,
    lon: lngLat.wrap().lng,
})

const toCameraOptions = ({
    center,
    zoom,
}: MapCamera): { center: Coordinate; zoom: number } => ({
    center,
    zoom: zoom - ZOOM_OFFSET,
})

const getRegion = (map: LibreMap): MapRegion => {
    const [[west, south], [east, north]] = map.getBounds().toArray()
    return {
        center: toCoordinate(map.getCenter()),
        zoom: map.getZoom() + ZOOM_OFFSET,
        bounds: { west, south, east, north },
    }
}

const isOnMarker = (event: { originalEvent: Event }): boolean =>
    (event.originalEvent.target as Element).closest('.maplibregl-marker') !==
    null

/** Reports a press, or a long press if the pointer stays down without moving the map. */
const listenForPresses = (
    map: LibreMap,
    onPress: (lngLat: LngLat, isLong: boolean) => void,
): void => {
    let timer: number | undefined
    let isLongPress = false
    const cancelTimer = (): void => window.clearTimeout(timer)
    const startTimer = (
        event: Pick<MapMouseEvent, 'lngLat'> & { originalEvent: Event },
    ): void => {
        cancelTimer()
        isLongPress = false
        if (isOnMarker(event)) return
        timer = window.setTimeout(() => {
            isLongPress = true
            onPress(event.lngLat, true)
        }, LONG_PRESS_MS)
    }
    map.on('mousedown', startTimer)
    map.on('touchstart', startTimer)
    for (const type of [
        'mouseup',
        'touchend',
        'dragstart',
        'zoomstart',
    ] as const)
        map.on(type, cancelTimer)
    map.on(
        'click',
        event =>
            !isLongPress && !isOnMarker(event) && onPress(event.lngLat, false),
    )
}

const PreviewMapView: React.FC<MapViewProps> = props => {
    const {
        ref,
        accessibilityLabel,
        mapStyle,
        isDark,
        isScrollEnabled = true,
        attributionInset = 0,
        children,
    } = props
    const containerRef = useRef<HTMLDivElement>(null)
    const mapRef = useRef<LibreMap>(undefined)
    const [map, setMap] = useState<LibreMap>()

    const emitPress = useEffectEvent((lngLat: LngLat, isLong: boolean) =>
        (isLong ? props.onLongPress : props.onPress)?.(toCoordinate(lngLat)),
    )
    const emitRegion = useEffectEvent((source: LibreMap) => {
        if (source.getContainer().clientWidth > 0)
            props.onRegionChangeComplete?.(getRegion(source))
    })
    const createMap = useEffectEvent(
        () =>
            new LibreMap({
                container: containerRef.current!,
                ...toCameraOptions(props.initialCamera),
                attributionControl: false,
                dragRotate: false,
                touchPitch: false,
                doubleClickZoom: false,
                locale: { 'Map.Title': accessibilityLabel },
            }),
    )

    useEffect(() => {
        const created = createMap()
        created.touchZoomRotate.disableRotation()
        created.on('moveend', () => emitRegion(created))
        // Screenshots wait until no map is busy.
        created.on('render', () => (created.getContainer().ariaBusy = 'true'))
        created.on('idle', () => (created.getContainer().ariaBusy = 'false'))
        listenForPresses(created, (lngLat, isLong) => emitPress(lngLat, isLong))
        mapRef.current = created
        setMap(created)
        emitRegion(created)
        return () => created.remove()
    }, [])

    useEffect(() => {
        map?.setStyle(createBasemapStyle(mapStyle, isDark), { diff: false })
    }, [map, mapStyle, isDark])

    useEffect(() => {
        for (const handler of [map?.dragPan, map?.scrollZoom])
            handler?.[isScrollEnabled ? 'enable' : 'disable']()
    }, [map, isScrollEnabled])

    useImperativeHandle(
        ref,
        () => ({
            moveCamera: camera =>
                mapRef.current?.easeTo({
                    ...toCameraOptions(camera),
                    duration: 300,
                }),
        }),
        [],
    )

    return (
        <div className="map">
            <div ref={containerRef} className="map-canvas" />
            {map && <LibreMapContext value={map}>{children}</LibreMapContext>}
            <span
                className="map-attribution"
                style={{ bottom: attributionInset }}>
                © OpenStreetMap contributors
            </span>
        </div>
    )
}

export default PreviewMapView
