import type { MapViewProps as LibraryProps } from 'react-native-maps'
import type { MapViewProps } from '../../types/map'
import { toCoordinate } from './geometry'
import { useRef } from 'react'

/** iOS can report a tap on a marker again as a tap on the map, after ruling out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 500

/** Returns the library's handlers that call onPress once for each tap that no marker handles. */
export const useMapPress = (
    onPress: MapViewProps['onPress'],
): Pick<LibraryProps, 'onPress' | 'onMarkerPress'> => {
    const markerPressTimeRef = useRef(-Infinity)
    return {
        onMarkerPress: ({ timeStamp }) => {
            markerPressTimeRef.current = timeStamp
        },
        onPress: ({ nativeEvent, timeStamp }) => {
            // The library's type omits 'press'. Overlay presses bubble here too, in addition to it.
            const action: string | undefined = nativeEvent.action
            const isMapPress =
                action === 'press' &&
                timeStamp - markerPressTimeRef.current >
                    DUPLICATE_PRESS_WINDOW_MS
            // Only a marker without its own onPress lets the event bubble.
            if (isMapPress || action === 'marker-press')
                onPress?.(toCoordinate(nativeEvent.coordinate))
        },
    }
}
