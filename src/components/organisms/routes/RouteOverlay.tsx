import type { ResolvedStop, RoutePlan, RouteStop } from '../../../types/routes'
import NumberedMarker from '../map/NumberedMarker'
import React from 'react'
import { useAppTheme } from '../../../theme/themes'
import { useDependencies } from '../../../context/runtime-context'

/** Above every object marker. */
const STOP_Z_INDEX = 10

interface RouteOverlayProps {
    plan: RoutePlan<ResolvedStop>
    onRemove: (stop: RouteStop) => void
}

/** The legs after the last stop that is reached in time are dashed. */
const RouteOverlay: React.FC<RouteOverlayProps> = ({
    plan: { legs, path },
    onRemove,
}) => {
    const { Polyline } = useDependencies().map
    const { palette } = useAppTheme()
    const solidLegCount = legs.map(leg => leg.isInTime).lastIndexOf(true) + 1
    return (
        <>
            {solidLegCount > 0 && (
                <Polyline
                    points={path.slice(0, solidLegCount + 1)}
                    strokeColor={palette.accent}
                    strokeWidth={4}
                />
            )}
            {solidLegCount < legs.length && (
                <Polyline
                    points={path.slice(solidLegCount)}
                    strokeColor={palette.error}
                    strokeWidth={2}
                    isDashed
                />
            )}
            {legs.map(({ waypoint, isInTime }, index) => (
                <NumberedMarker
                    key={waypoint.stop.id}
                    coordinate={waypoint}
                    accessibilityLabel={`Stop ${index + 1}, ${waypoint.stop.name}`}
                    value={index + 1}
                    color={isInTime ? 'accent' : 'error'}
                    size={32}
                    zIndex={STOP_Z_INDEX}
                    onPress={() => onRemove(waypoint.stop)}
                />
            ))}
        </>
    )
}

export default RouteOverlay
