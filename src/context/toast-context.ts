import { createContext, useContext } from 'react'

export interface Toast {
    message: string
    action?: { label: string; onPress: () => void }
}

type ShowToast = (toast: Toast) => void

export const ToastContext = createContext<ShowToast | undefined>(undefined)

export const useToast = (): ShowToast => {
    const showToast = useContext(ToastContext)
    if (!showToast) throw new Error('useToast requires a ToastContext provider')
    return showToast
}
