import { RADIUS, SCREEN_PADDING, TOUCH_TARGET } from '../../theme/metrics'
import { createThemedStyles, useAppTheme } from '../../theme/themes'
import Icon from '../atoms/Icon'
import React from 'react'
import Touchable from '../atoms/Touchable'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The panel's rounded corners cover this much of the map above it. */
export const MAP_PANEL_OVERLAP = RADIUS.sheet
const HANDLE_HEIGHT = 24

interface MapPanelProps extends React.PropsWithChildren {
    height: number
    isExpanded: boolean
    onToggle: () => void
}

/** A panel below a map. Unlike a sheet, it leaves the map usable. */
const MapPanel: React.FC<MapPanelProps> = ({
    height,
    isExpanded,
    onToggle,
    children,
}) => {
    const styles = useStyles()
    const { palette } = useAppTheme()
    const insets = useSafeAreaInsets()
    return (
        <View style={[styles.panel, { height, paddingBottom: insets.bottom }]}>
            <Touchable
                aria-label={
                    isExpanded ? 'Collapse the list' : 'Expand the list'
                }
                onPress={onToggle}
                style={styles.handle}>
                <Icon
                    name={isExpanded ? 'chevron-down' : 'chevron-up'}
                    size={HANDLE_HEIGHT}
                    color={palette.textMuted}
                />
            </Touchable>
            <View style={styles.content}>{children}</View>
        </View>
    )
}

const useStyles = createThemedStyles(palette => ({
    panel: {
        marginTop: -MAP_PANEL_OVERLAP,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: palette.background,
        boxShadow: `0 -2px 8px ${palette.shadow}`,
    },
    /** The touch target extends over the first line of the content. */
    handle: {
        zIndex: 1,
        height: TOUCH_TARGET,
        marginBottom: HANDLE_HEIGHT - TOUCH_TARGET,
        alignItems: 'center',
    },
    content: {
        flex: 1,
        gap: 8,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: 10,
    },
}))

export default MapPanel
