import React, {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useId,
    useMemo,
    useState,
} from 'react'
import { type Toast, ToastContext } from '../../context/toast-context'
import { Snackbar } from 'react-native-paper'
import { StyleSheet } from 'react-native'
import { announceOnIos } from '../../utils/announce'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const TOAST_DURATION_MS = 4000
const ACTION_TOAST_DURATION_MS = 8000
const TOP_CONTROLS_HEIGHT = 52

interface OutletState {
    toast?: Toast & { key: number }
    topOutletId?: string
    dismissToast: () => void
    registerOutlet: (id: string) => () => void
}

const OutletContext = createContext<OutletState | undefined>(undefined)

/**
 * Shows the current toast at the top of the screen, where it covers no primary action. A native modal
 * covers the root outlet, so each modal mounts its own and only the newest outlet renders.
 */
export const ToastOutlet: React.FC = () => {
    const id = useId()
    const insets = useSafeAreaInsets()
    const { toast, topOutletId, dismissToast, registerOutlet } =
        useContext(OutletContext)!
    useEffect(() => registerOutlet(id), [registerOutlet, id])

    if (!toast || topOutletId !== id) return null
    return (
        <Snackbar
            key={toast.key}
            visible
            action={toast.action}
            duration={
                toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS
            }
            onDismiss={dismissToast}
            wrapperStyle={[
                styles.wrapper,
                { top: insets.top + TOP_CONTROLS_HEIGHT },
            ]}
            style={styles.toast}>
            {toast.message}
        </Snackbar>
    )
}

const ToastProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [toast, setToast] = useState<OutletState['toast']>()
    const [outletIds, setOutletIds] = useState<string[]>([])

    const showToast = useCallback((next: Toast) => {
        announceOnIos(next.message)
        setToast(current => ({ ...next, key: (current?.key ?? 0) + 1 }))
    }, [])
    const dismissToast = useCallback(() => setToast(undefined), [])
    const registerOutlet = useCallback((id: string) => {
        setOutletIds(ids => [...ids, id])
        return () => setOutletIds(ids => ids.filter(other => other !== id))
    }, [])
    const outletState = useMemo(
        () => ({
            toast,
            topOutletId: outletIds.at(-1),
            dismissToast,
            registerOutlet,
        }),
        [toast, outletIds, dismissToast, registerOutlet],
    )

    return (
        <ToastContext value={showToast}>
            <OutletContext value={outletState}>
                {children}
                <ToastOutlet />
            </OutletContext>
        </ToastContext>
    )
}

const styles = StyleSheet.create({
    wrapper: { bottom: 'auto', paddingBottom: 0, zIndex: 1000 },
    toast: { borderRadius: 12, marginHorizontal: 16 },
})

export default ToastProvider
