import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 340

/** True on the smallest phones, and on larger ones with enlarged text. */
export const useIsNarrow = (): boolean => {
    const { width, fontScale } = useWindowDimensions()
    return width / fontScale < MIN_REGULAR_WIDTH
}
