import { StyleSheet } from 'react-native'

export const SCREEN_PADDING = 16
export const TOUCH_TARGET = 44
export const BUTTON_HEIGHT = 48
export const RADIUS = { chip: 12, card: 16, sheet: 24, pill: 999 }

export const TEXT_STYLES = StyleSheet.create({
    display: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
    screenTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
    sheetTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    value: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
    rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
    body: { fontSize: 15, lineHeight: 21 },
    strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
    secondary: { fontSize: 13, lineHeight: 18 },
    caption: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
})

export type TextVariant = keyof typeof TEXT_STYLES
