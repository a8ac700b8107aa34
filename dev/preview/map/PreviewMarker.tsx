import React, { useEffect, useEffectEvent, useState } from 'react'
import { Marker } from 'maplibre-gl'
import type { MarkerProps } from '../../../src/types/map'
import { createPortal } from 'react-dom'
import { useLibreMap } from './map-context'

const PreviewMarker: React.FC<MarkerProps> = ({
    coordinate: { lat, lon },
    accessibilityLabel,
    width,
    height,
    anchor = { x: 0.5, y: 0.5 },
    zIndex = 0,
    onPress,
    onDragEnd,
    children,
}) => {
    const map = useLibreMap()
    const [marker] = useState(() =>
        new Marker({
            element: document.createElement('div'),
            anchor: 'top-left',
        }).setLngLat({ lat, lon }),
    )
    const emitPress = useEffectEvent(() => onPress?.())
    const emitDragEnd = useEffectEvent(() =>
        onDragEnd?.({
            lat: marker.getLngLat().lat,
            lon: marker.getLngLat().wrap().lng,
        }),
    )

    useEffect(() => {
        const listeners = new AbortController()
        const subscription = marker.on('dragend', () => emitDragEnd())
        marker.getElement().addEventListener('click', () => emitPress(), {
            signal: listeners.signal,
        })
        marker.addTo(map)
        return () => {
            listeners.abort()
            subscription.unsubscribe()
            marker.remove()
        }
    }, [map, marker])

    useEffect(() => {
        marker
            .setLngLat({ lat, lon })
            .setOffset([-anchor.x * width, -anchor.y * height])
            .setDraggable(onDragEnd !== undefined)
        const element = marker.getElement()
        element.role = onPress ? 'button' : 'img'
        element.ariaLabel = accessibilityLabel
        Object.assign(element.style, {
            width: `${width}px`,
            height: `${height}px`,
            display: 'flex',
            flexDirection: 'column',
            zIndex,
            pointerEvents: onPress || onDragEnd ? 'auto' : 'none',
        })
    })

    return createPortal(children, marker.getElement())
}

export default PreviewMarker
