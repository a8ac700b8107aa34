import Svg, { Polygon, Polyline } from 'react-native-svg'
import { calculateBoundingCircle, calculateOffset } from '../../domain/geometry'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import type { Coordinate } from '../../types/models'
import { RADIUS } from '../../theme/metrics'
import React from 'react'
import { View } from 'react-native'
import { applyOpacity } from '../../theme/colors'

const SIZE = 68
const DRAWING_RADIUS = 25

interface ShapeThumbnailProps {
    points: Coordinate[]
    /** Draws a filled polygon instead of a line. */
    isClosed?: boolean
}

/** Scales points to fit the thumbnail, with north up. */
const projectPoints = (points: Coordinate[]): string => {
    const { center, radiusM } = calculateBoundingCircle({
        shape: 'polygon',
        points,
    })
    const scale = DRAWING_RADIUS / Math.max(radiusM, 1)
    return points
        .map(point => {
            const { eastM, northM } = calculateOffset(center, point)
            return `${SIZE / 2 + eastM * scale},${SIZE / 2 - northM * scale}`
        })
        .join(' ')
}

const ShapeThumbnail: React.FC<ShapeThumbnailProps> = ({
    points,
    isClosed,
}) => {
    const styles = useStyles()
    const { accent } = useAppTheme().palette
    const Outline = isClosed ? Polygon : Polyline
    return (
        <View aria-hidden style={styles.thumbnail}>
            <Svg width={SIZE} height={SIZE}>
                <Outline
                    points={projectPoints(points)}
                    fill={isClosed ? applyOpacity(accent, 0.2) : 'none'}
                    stroke={accent}
                    strokeWidth={isClosed ? 2 : 3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    thumbnail: {
        borderRadius: RADIUS.chip,
        backgroundColor: palette.background,
    },
}))

export default ShapeThumbnail
