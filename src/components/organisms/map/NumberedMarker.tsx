import { StyleSheet, View } from 'react-native'
import type { ColorName } from '../../../theme/colors'
import type { MarkerProps } from '../../../types/map'
import NumberBadge from '../../atoms/NumberBadge'
import React from 'react'
import { TOUCH_TARGET } from '../../../theme/metrics'
import { useAppTheme } from '../../../theme/themes'
import { useDependencies } from '../../../context/runtime-context'

interface NumberedMarkerProps extends Pick<
    MarkerProps,
    'coordinate' | 'accessibilityLabel' | 'zIndex' | 'onPress' | 'onDragEnd'
> {
    value: number
    color: ColorName
    size?: number
}

/** A polygon's vertex or a route's stop. */
const NumberedMarker: React.FC<NumberedMarkerProps> = ({
    value,
    color,
    size,
    ...markerProps
}) => {
    const { Marker } = useDependencies().map
    const { palette } = useAppTheme()
    return (
        <Marker
            {...markerProps}
            width={TOUCH_TARGET}
            height={TOUCH_TARGET}
            appearanceKey={`${value} ${palette[color]} ${size}`}>
            <View style={styles.marker}>
                <NumberBadge value={value} color={color} size={size} />
            </View>
        </Marker>
    )
}

const styles = StyleSheet.create({
    marker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})

export default NumberedMarker
