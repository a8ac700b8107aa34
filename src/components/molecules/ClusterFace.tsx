import { Text, View } from 'react-native'
import React from 'react'
import { createThemedStyles } from '../../theme/themes'

interface ClusterFaceProps {
    count: number
    /** A cluster of places where nothing is live. */
    isIdle?: boolean
}

const ClusterFace: React.FC<ClusterFaceProps> = ({ count, isIdle }) => {
    const styles = useStyles()
    return (
        <View
            aria-hidden
            style={[styles.face, isIdle ? styles.idle : styles.active]}>
            <Text
                allowFontScaling={false}
                style={isIdle ? styles.idleCount : styles.count}>
                {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
            </Text>
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    face: {
        margin: 'auto',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.surface,
    },
    active: {
        width: 38,
        height: 38,
        borderRadius: 19,
        borderWidth: 2,
        borderColor: palette.accent,
    },
    idle: {
        minWidth: 22,
        height: 22,
        paddingHorizontal: 3,
        borderRadius: 7,
        borderWidth: 1.5,
        borderColor: palette.info,
    },
    count: { fontSize: 14, fontWeight: '700', color: palette.text },
    idleCount: { fontSize: 11, fontWeight: '700', color: palette.text },
}))

export default ClusterFace
