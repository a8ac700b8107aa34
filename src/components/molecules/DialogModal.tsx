import {
    KeyboardAvoidingView,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { RADIUS, SCREEN_PADDING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import ModalLayer from '../atoms/ModalLayer'
import PillButton from '../atoms/PillButton'
import React from 'react'
import Stack from '../atoms/Stack'
import { createThemedStyles } from '../../theme/themes'

interface DialogModalProps extends React.PropsWithChildren {
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
    isLoading?: boolean
    onConfirm: () => void
    onCancel: () => void
}

/** Open while mounted. */
const DialogModal: React.FC<DialogModalProps> = ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isLoading,
    onConfirm,
    onCancel,
    children,
}) => {
    const styles = useStyles()
    const dismissDialog = (): void => {
        if (!isLoading) onCancel()
    }
    return (
        <ModalLayer label={title} onRequestClose={dismissDialog}>
            <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={dismissDialog}
                    style={StyleSheet.absoluteFill}
                />
                <View style={styles.dialog}>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        <AppText variant="value" role="heading">
                            {title}
                        </AppText>
                        {message !== undefined && (
                            <AppText color="textMuted">{message}</AppText>
                        )}
                        {children}
                    </ScrollView>
                    <Stack isRow isWrapping style={styles.actions}>
                        <PillButton
                            variant="text"
                            label={cancelLabel}
                            isDisabled={isLoading}
                            onPress={onCancel}
                        />
                        <PillButton
                            label={confirmLabel}
                            isDestructive={isDestructive}
                            isLoading={isLoading}
                            onPress={onConfirm}
                            style={styles.confirm}
                        />
                    </Stack>
                </View>
            </KeyboardAvoidingView>
        </ModalLayer>
    )
}

const useStyles = createThemedStyles(palette => ({
    backdrop: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: SCREEN_PADDING,
        backgroundColor: palette.shadow,
    },
    dialog: {
        maxHeight: '85%',
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
    },
    content: { gap: 12, padding: 20 },
    actions: {
        justifyContent: 'flex-end',
        paddingHorizontal: 20,
        paddingBottom: 20,
    },
    confirm: { minWidth: 104 },
}))

export default DialogModal
