import ActionSheet, {
    type ActionSheetRef,
    ScrollView,
} from 'react-native-actions-sheet'
import { RADIUS, SCREEN_PADDING } from '../../theme/metrics'
import React, { useEffect, useRef } from 'react'
import { View, useWindowDimensions } from 'react-native'
import AppText from '../atoms/AppText'
import { InsideModalContext } from '../atoms/ModalLayer'
import { ToastOutlet } from './ToastProvider'
import { createThemedStyles } from '../../theme/themes'
import { useReducedMotion } from 'react-native-reanimated'

const MAX_HEIGHT_FRACTION = 0.82
const BACKDROP_OPACITY = 0.5

interface BottomSheetProps extends React.PropsWithChildren {
    label: string
    title?: string
    /** Stay in place while children scroll. */
    header?: React.ReactNode
    footer?: React.ReactNode
    onClose: () => void
}

/** Opens when mounted. The parent unmounts it after onClose, or to close it at once. */
const BottomSheet: React.FC<BottomSheetProps> = ({
    label,
    title,
    header,
    footer,
    onClose,
    children,
}) => {
    const styles = useStyles()
    const { height } = useWindowDimensions()
    const isMotionReduced = useReducedMotion()
    const sheetRef = useRef<ActionSheetRef>(null)
    useEffect(() => sheetRef.current?.show(), [])

    return (
        <ActionSheet
            ref={sheetRef}
            gestureEnabled
            defaultOverlayOpacity={BACKDROP_OPACITY}
            animated={!isMotionReduced}
            onClose={() => onClose()}
            backdropProps={{ role: 'button', 'aria-label': `Close ${label}` }}
            ExtraOverlayComponent={<ToastOutlet />}
            containerStyle={styles.sheet}
            indicatorStyle={styles.indicator}>
            <InsideModalContext value>
                <View
                    role="region"
                    aria-label={label}
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.body,
                        { maxHeight: height * MAX_HEIGHT_FRACTION },
                    ]}>
                    {title && (
                        <AppText
                            variant="sheetTitle"
                            role="heading"
                            style={styles.header}>
                            {title}
                        </AppText>
                    )}
                    {header && <View style={styles.header}>{header}</View>}
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                        style={styles.body}>
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </InsideModalContext>
        </ActionSheet>
    )
}

const useStyles = createThemedStyles(palette => ({
    sheet: {
        backgroundColor: palette.background,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    indicator: {
        width: 36,
        height: 4,
        marginVertical: 10,
        backgroundColor: palette.outline,
    },
    body: { flexShrink: 1 },
    header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
    content: {
        gap: 12,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
    footer: {
        gap: 8,
        paddingHorizontal: SCREEN_PADDING,
        paddingTop: 8,
        paddingBottom: SCREEN_PADDING,
    },
}))

export default BottomSheet
