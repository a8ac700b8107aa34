import { AccessibilityInfo, Platform } from 'react-native'

/** Reads message aloud on iOS, which ignores aria-live. */
export const announceOnIos = (message: string): void => {
    if (Platform.OS === 'ios')
        AccessibilityInfo.announceForAccessibility(message)
}
