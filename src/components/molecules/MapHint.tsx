import { RADIUS, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, getFloatingStyle } from '../../theme/themes'
import AppText from '../atoms/AppText'
import React from 'react'
import { View } from 'react-native'

interface MapHintProps {
    text: string
}

/** Floats above a map and passes touches through to it. */
const MapHint: React.FC<MapHintProps> = ({ text }) => (
    <View style={useStyles().hint}>
        <AppText variant="label" aria-live="polite" isCentered>
            {text}
        </AppText>
    </View>
)

const useStyles = createThemedStyles(palette => ({
    hint: {
        ...getFloatingStyle(palette),
        flexShrink: 1,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: RADIUS.sheet,
        pointerEvents: 'none',
    },
}))

export default MapHint
