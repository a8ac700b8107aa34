import type { MapCamera, MapHandle, MapRegion } from '../types/map'
import {
    type RefObject,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from 'react'
import {
    STREET_ZOOM,
    calculateMetersPerPoint,
    fitCamera,
} from '../domain/map-camera'
import {
    pannedAwayChanged,
    selectPosition,
} from '../store/slices/session-slice'
import { useAppDispatch, useAppSelector } from './use-app-store'
import type { Coordinate } from '../types/models'
import { SCREEN_PADDING } from '../theme/metrics'
import { calculateDistanceM } from '../domain/geometry'
import { cameraMoved } from '../store/slices/viewport-slice'
import { selectActiveArea } from '../store/slices/areas-slice'
import { selectScanShape } from '../store/selectors/scan-selectors'
import { useDependencies } from '../context/runtime-context'
import { useInitialCamera } from './use-initial-camera'
import { useWindowDimensions } from 'react-native'

/** A smaller shift, such as that of a pinch, keeps the map on the player. */
const PAN_THRESHOLD_POINTS = 40
const MIN_PAN_THRESHOLD_M = 40
const MAX_PAN_THRESHOLD_M = 400
/** Moving to a point keeps the current zoom if it is at least this. */
const MIN_KEPT_ZOOM = 14
/** A drag is reported only when it ends, so the map does not follow for this long after a touch. */
const FOLLOW_PAUSE_MS = 3000
const FOCUS_FOLLOW_PAUSE_MS = 30_000

interface MapCameraControl {
    mapRef: RefObject<MapHandle | null>
    initialCamera: MapCamera
    region: MapRegion | undefined
    handleRegionChange: (region: MapRegion) => void
    handleTouch: () => void
    moveCamera: (camera: MapCamera) => void
    /** Centers the map on a point, which also picks it for a player without a location. */
    centerOn: (center: Coordinate) => void
}

const isAwayFrom = (
    position: Coordinate,
    { center, zoom }: MapCamera,
): boolean => {
    const thresholdM =
        PAN_THRESHOLD_POINTS * calculateMetersPerPoint(center.lat, zoom)
    return (
        calculateDistanceM(position, center) >
        Math.min(MAX_PAN_THRESHOLD_M, Math.max(MIN_PAN_THRESHOLD_M, thresholdM))
    )
}

/** The Map's camera follows the player until they pan away, and moves to a new active area or focus. */
export const useMapCamera = (): MapCameraControl => {
    const dispatch = useAppDispatch()
    const { width } = useWindowDimensions()
    const initialCamera = useInitialCamera()
    const mapRef = useRef<MapHandle>(null)
    const { clock } = useDependencies()
    const followResumeTime = useRef(0)
    const [region, setRegion] = useState<MapRegion>()
    const position = useAppSelector(selectPosition)
    const activeArea = useAppSelector(selectActiveArea)
    const focus = useAppSelector(state => state.session.mapFocus)
    const isPannedAway = useAppSelector(state => state.session.isPannedAway)
    const radiusM = useAppSelector(state => state.settings.radiusM)
    const storedZoom = useAppSelector(
        state => state.viewport.camera?.zoom ?? STREET_ZOOM,
    )
    const hasScanShape = useAppSelector(
        state => selectScanShape(state) !== undefined,
    )

    const moveCamera = (camera: MapCamera): void =>
        mapRef.current?.moveCamera(camera)

    const pauseFollowing = (durationMs: number): void => {
        followResumeTime.current = clock.now() + durationMs
    }

    /** Showing an object within the player's radius is not a pan, so scans stay around the player. */
    const isPan = (from: Coordinate, camera: MapCamera): boolean => {
        const isOnNearbyFocus =
            focus &&
            !isAwayFrom(focus, camera) &&
            calculateDistanceM(from, focus) <= radiusM
        return !isOnNearbyFocus && isAwayFrom(from, camera)
    }

    // Stored at once, because a map on a hidden tab reports no region until it is shown.
    const storeCamera = (camera: MapCamera): void => {
        dispatch(cameraMoved(camera))
        dispatch(
            pannedAwayChanged(
                position !== undefined && isPan(position, camera),
            ),
        )
    }

    const centerOn = (center: Coordinate): void => {
        const camera = {
            center,
            zoom: storedZoom >= MIN_KEPT_ZOOM ? storedZoom : STREET_ZOOM,
        }
        storeCamera(camera)
        moveCamera(camera)
    }

    const followPosition = useEffectEvent((current: Coordinate) => {
        if (
            !activeArea &&
            !isPannedAway &&
            clock.now() >= followResumeTime.current
        )
            centerOn(current)
    })
    useEffect(() => position && followPosition(position), [position])

    const showScope = useEffectEvent((area: typeof activeArea) => {
        if (area) moveCamera(fitCamera(area, width - 2 * SCREEN_PADDING))
        else if (position) centerOn(position)
    })
    useEffect(() => showScope(activeArea), [activeArea])

    const showFocus = useEffectEvent((point: Coordinate) => {
        pauseFollowing(FOCUS_FOLLOW_PAUSE_MS)
        centerOn(point)
    })
    useEffect(() => focus && showFocus(focus), [focus])

    const handleRegionChange = (next: MapRegion): void => {
        setRegion(next)
        if (hasScanShape) storeCamera(next)
    }

    return {
        mapRef,
        initialCamera,
        region,
        handleRegionChange,
        handleTouch: () => pauseFollowing(FOLLOW_PAUSE_MS),
        moveCamera,
        centerOn,
    }
}
