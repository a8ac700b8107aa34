import Animated, {
    type CSSAnimationProperties,
    useReducedMotion,
} from 'react-native-reanimated'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

/** x and y range from −1 to 1, with north at y = −1. */
export interface Blip {
    id: string
    x: number
    y: number
    color: string
}

interface RadarScopeProps {
    size: number
    blips: Blip[]
    isScanning: boolean
}

const VIEW_BOX = '-52 -52 104 104'
const RADIUS = 50

const SWEEP_ANIMATION: CSSAnimationProperties = {
    animationName: { to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: '1s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
}

const RadarScope: React.FC<RadarScopeProps> = ({ size, blips, isScanning }) => {
    const { palette } = useAppTheme()
    const isMotionReduced = useReducedMotion()
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Animated.View
                style={[
                    StyleSheet.absoluteFill,
                    isScanning && !isMotionReduced && SWEEP_ANIMATION,
                ]}>
                <Svg width={size} height={size} viewBox={VIEW_BOX}>
                    <Path
                        d="M0 0V-50A50 50 0 0 1 38.3 -32.1Z"
                        fill={palette.accent}
                        fillOpacity={0.2}
                    />
                </Svg>
            </Animated.View>
            <Svg width={size} height={size} viewBox={VIEW_BOX}>
                {[1, 2, 3].map(ring => (
                    <Circle
                        key={ring}
                        r={(ring * RADIUS) / 3}
                        fill="none"
                        stroke={palette.outline}
                    />
                ))}
                {blips.map(({ id, x, y, color }) => (
                    <Circle
                        key={id}
                        cx={x * (RADIUS - 2)}
                        cy={y * (RADIUS - 2)}
                        r={3}
                        fill={color}
                    />
                ))}
                <Circle r={3.5} fill={palette.info} stroke={palette.surface} />
            </Svg>
        </View>
    )
}

export default RadarScope
