import { MARKER_COLORS, TEAM_COLORS, TYPE_COLORS } from '../../theme/colors'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import type { Appearance } from '../../theme/appearance'
import MarkerBadge from '../atoms/MarkerBadge'
import ObjectAvatar from '../atoms/ObjectAvatar'
import React from 'react'
import { useAppTheme } from '../../theme/themes'

const MARKER_SIZE = 36

const RINGS = [
    { radius: 49.5, strokeOpacity: 0.3 },
    { radius: 33.5, strokeOpacity: 0.55 },
    { radius: 17.5, strokeOpacity: 0.85 },
]

/** x and y are fractions of the artwork's size. */
const MARKERS: (Appearance & { x: number; y: number; badge?: string })[] = [
    {
        x: 0.22,
        y: 0.28,
        icon: 'snake',
        color: TYPE_COLORS.dragon,
        shape: 'circle',
        badge: '100',
    },
    {
        x: 0.78,
        y: 0.31,
        icon: 'water',
        color: TYPE_COLORS.water,
        shape: 'circle',
    },
    { x: 0.18, y: 0.7, icon: 'fire', color: TYPE_COLORS.fire, shape: 'circle' },
    {
        x: 0.82,
        y: 0.72,
        icon: 'sword-cross',
        color: TEAM_COLORS.red,
        shape: 'square',
    },
]

interface OnboardingArtworkProps {
    size: number
}

const OnboardingArtwork: React.FC<OnboardingArtworkProps> = ({ size }) => {
    const { accent } = useAppTheme().palette
    return (
        <View
            aria-hidden
            style={[styles.artwork, { width: size, height: size }]}>
            <View style={StyleSheet.absoluteFill}>
                <Svg width={size} height={size} viewBox="0 0 100 100">
                    {RINGS.map(({ radius, strokeOpacity }) => (
                        <Circle
                            key={radius}
                            cx={50}
                            cy={50}
                            r={radius}
                            fill={accent}
                            fillOpacity={0.04}
                            stroke={accent}
                            strokeOpacity={strokeOpacity}
                            strokeWidth={0.4}
                        />
                    ))}
                </Svg>
            </View>
            <ObjectAvatar
                appearance={{
                    icon: 'grass',
                    color: MARKER_COLORS.brand,
                    shape: 'square',
                }}
                size={size * 0.21}
            />
            {MARKERS.map(({ x, y, badge, ...appearance }) => (
                <View
                    key={appearance.icon}
                    style={[
                        styles.marker,
                        {
                            left: x * size - MARKER_SIZE / 2,
                            top: y * size - MARKER_SIZE / 2,
                        },
                    ]}>
                    <ObjectAvatar
                        appearance={appearance}
                        size={MARKER_SIZE}
                        hasBorder
                    />
                    {badge && (
                        <View style={styles.badge}>
                            <MarkerBadge
                                label={badge}
                                color={MARKER_COLORS.brand}
                            />
                        </View>
                    )}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    artwork: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
    },
    marker: { position: 'absolute' },
    badge: {
        position: 'absolute',
        top: -6,
        left: 24,
        width: 40,
        alignItems: 'flex-start',
    },
})

export default OnboardingArtwork
