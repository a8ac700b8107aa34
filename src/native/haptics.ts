import type { AppDependencies } from '../types/dependencies'
import { trigger } from 'react-native-haptic-feedback'

const FEEDBACK_TYPES = {
    tap: 'impactLight',
    success: 'notificationSuccess',
    warning: 'notificationWarning',
} as const

export const haptics: AppDependencies['haptics'] = {
    trigger: pattern => trigger(FEEDBACK_TYPES[pattern]),
}
