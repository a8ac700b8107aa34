import { LABEL_GAP, LABEL_HEIGHT, MARKER_SIZE } from '../../domain/label-layout'
import { StyleSheet, Text, View } from 'react-native'
import Icon from '../atoms/Icon'
import { MARKER_COLORS } from '../../theme/colors'
import type { MarkerAppearance } from '../../utils/describe-marker'
import MarkerBadge from '../atoms/MarkerBadge'
import ObjectAvatar from '../atoms/ObjectAvatar'
import React from 'react'
import { TOUCH_TARGET } from '../../theme/metrics'

const SMALL_SIZE = 22
const BADGE_OVERHANG = 7
const BADGE_LEFT = 6
const MAX_LABEL_WIDTH = 170

/** An upper estimate: a marker's size must be known before its text is laid out. */
export const estimateLabelWidth = (label: string): number =>
    Math.min(MAX_LABEL_WIDTH, Math.ceil(label.length * 6.2) + 22)

/** Returns the size that contains the face, and the position of its avatar's center. */
export const measureMarkerFace = ({
    isSmall,
    badge,
    label,
}: MarkerAppearance): {
    width: number
    height: number
    anchor: { x: number; y: number }
} => {
    if (isSmall)
        return {
            width: TOUCH_TARGET,
            height: TOUCH_TARGET,
            anchor: { x: 0.5, y: 0.5 },
        }
    const height =
        BADGE_OVERHANG + MARKER_SIZE + LABEL_GAP + (label ? LABEL_HEIGHT : 0)
    const width = Math.max(
        MARKER_SIZE + 2 * BADGE_OVERHANG,
        badge ? 2 * (BADGE_LEFT + badge.length * 7 + 14) : 0,
        label ? estimateLabelWidth(label) : 0,
    )
    return {
        width,
        height,
        anchor: { x: 0.5, y: (BADGE_OVERHANG + MARKER_SIZE / 2) / height },
    }
}

const MarkerFace: React.FC<MarkerAppearance> = appearance => {
    const {
        icon,
        color,
        shape,
        isSmall,
        isDimmed,
        isBoosted,
        badge,
        badgeColor = MARKER_COLORS.border,
        label,
    } = appearance
    const { width, height } = measureMarkerFace(appearance)
    return (
        <View
            aria-hidden
            style={[
                styles.face,
                isSmall ? styles.smallFace : styles.largeFace,
                { width, height },
            ]}>
            <View style={isDimmed && styles.dimmed}>
                <ObjectAvatar
                    appearance={{ icon, color, shape }}
                    size={isSmall ? SMALL_SIZE : MARKER_SIZE}
                    hasBorder
                />
            </View>
            {isBoosted && (
                <View
                    style={[
                        styles.boost,
                        { left: (width - MARKER_SIZE) / 2 - BADGE_OVERHANG },
                    ]}>
                    <Icon
                        name="white-balance-sunny"
                        size={12}
                        color={MARKER_COLORS.glyph}
                    />
                </View>
            )}
            {badge && (
                <View style={[styles.badge, { left: width / 2 + BADGE_LEFT }]}>
                    <MarkerBadge label={badge} color={badgeColor} />
                </View>
            )}
            {label && (
                <View style={styles.label}>
                    <Text
                        allowFontScaling={false}
                        numberOfLines={1}
                        style={styles.labelText}>
                        {label}
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    face: { alignItems: 'center' },
    smallFace: { justifyContent: 'center' },
    largeFace: { paddingTop: BADGE_OVERHANG, gap: LABEL_GAP },
    dimmed: { opacity: 0.6 },
    boost: {
        position: 'absolute',
        top: 0,
        width: 17,
        height: 17,
        borderRadius: 9,
        borderWidth: 1,
        borderColor: MARKER_COLORS.glyph,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: MARKER_COLORS.border,
    },
    badge: { position: 'absolute', top: 0 },
    label: {
        maxWidth: '100%',
        height: LABEL_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: 7,
        borderRadius: 9,
        backgroundColor: MARKER_COLORS.label,
    },
    labelText: { fontSize: 11, fontWeight: '500', color: MARKER_COLORS.border },
})

export default MarkerFace
