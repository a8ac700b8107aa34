import type { PolygonProps, PolylineProps } from '../../../src/types/map'
import React, { useLayoutEffect, useRef } from 'react'
import { createPortal } from 'react-dom'
import { useLibreMap } from './map-context'
import { wrapLongitude } from '../../../src/domain/geometry'

/** Draws a polygon or polyline as SVG between the map's canvas and its markers. */
const PreviewPath: React.FC<
    PolygonProps & PolylineProps & { isClosed?: boolean }
> = ({
    points,
    strokeColor,
    strokeWidth,
    fillColor = 'none',
    isDashed,
    isClosed,
}) => {
    const map = useLibreMap()
    const pathRef = useRef<SVGPathElement>(null)

    useLayoutEffect(() => {
        const projectPoints = (): void => {
            const pixels = points.map(({ lat, lon }) =>
                map.project({
                    lat,
                    lon: wrapLongitude(lon, map.getCenter().lng),
                }),
            )
            pathRef.current?.setAttribute(
                'd',
                pixels
                    .map(
                        ({ x, y }, index) =>
                            `${index === 0 ? 'M' : 'L'}${x} ${y}`,
                    )
                    .join('') + (isClosed && pixels.length > 0 ? 'Z' : ''),
            )
        }
        projectPoints()
        return map.on('move', projectPoints).unsubscribe
    }, [map, points, isClosed])

    return createPortal(
        <svg className="map-path" aria-hidden>
            <path
                ref={pathRef}
                stroke={strokeColor}
                strokeWidth={strokeWidth}
                strokeLinejoin="round"
                strokeDasharray={isDashed ? '5 5' : undefined}
                fill={fillColor}
            />
        </svg>,
        map.getCanvasContainer(),
    )
}

export default PreviewPath
