import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import AppText from '../atoms/AppText'
import React from 'react'
import RoundButton from '../atoms/RoundButton'
import { SCREEN_PADDING } from '../../theme/metrics'
import { createThemedStyles } from '../../theme/themes'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface ScreenFrameProps extends React.PropsWithChildren {
    title: string
    /** Present on a screen above the tabs, which also has to clear the home bar. */
    onBack?: () => void
    headerAction?: React.ReactNode
    /** Stays below the content and above the keyboard. */
    footer?: React.ReactNode
    /** False if children bring their own list or fill the screen. */
    isScrollable?: boolean
    scrollRef?: React.Ref<ScrollView>
}

const ScreenFrame: React.FC<ScreenFrameProps> = ({
    title,
    onBack,
    headerAction,
    footer,
    isScrollable = true,
    scrollRef,
    children,
}) => {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { paddingTop: insets.top }]}>
            <View style={[styles.header, onBack && styles.headerWithBack]}>
                {onBack && (
                    <RoundButton
                        icon="arrow-left"
                        label="Back"
                        onPress={onBack}
                    />
                )}
                <AppText
                    variant={onBack ? 'sheetTitle' : 'screenTitle'}
                    role="heading"
                    numberOfLines={1}
                    style={styles.fill}>
                    {title}
                </AppText>
                {headerAction}
            </View>
            {isScrollable ? (
                <ScrollView
                    ref={scrollRef}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
            {onBack && <View style={{ height: insets.bottom }} />}
        </KeyboardAvoidingView>
    )
}

const useStyles = createThemedStyles(palette => ({
    screen: { flex: 1, backgroundColor: palette.background },
    header: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: SCREEN_PADDING,
    },
    headerWithBack: { paddingLeft: 4 },
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
    footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 10 },
}))

export default ScreenFrame
