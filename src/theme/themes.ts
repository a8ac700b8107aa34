import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors'
import {
    DefaultTheme,
    type Theme as NavigationTheme,
} from '@react-navigation/native'
import {
    MD3DarkTheme,
    MD3LightTheme,
    type MD3Theme,
    useTheme,
} from 'react-native-paper'
import { StyleSheet, type ViewStyle } from 'react-native'

interface AppTheme extends MD3Theme {
    palette: ThemeColors
    navigation: NavigationTheme
}

const buildTheme = (base: MD3Theme, palette: ThemeColors): AppTheme => ({
    ...base,
    palette,
    colors: {
        ...base.colors,
        primary: palette.accent,
        onPrimary: palette.onAccent,
        primaryContainer: palette.accentContainer,
        onPrimaryContainer: palette.accent,
        secondary: palette.info,
        secondaryContainer: palette.accentContainer,
        onSecondaryContainer: palette.accent,
        background: palette.background,
        onBackground: palette.text,
        surface: palette.surface,
        onSurface: palette.text,
        surfaceVariant: palette.surfaceRaised,
        onSurfaceVariant: palette.textMuted,
        surfaceDisabled: palette.surfaceRaised,
        onSurfaceDisabled: palette.textMuted,
        outline: palette.outline,
        outlineVariant: palette.outline,
        error: palette.error,
        inverseSurface: palette.text,
        inverseOnSurface: palette.background,
        inversePrimary: base.dark ? LIGHT_COLORS.accent : DARK_COLORS.info,
        backdrop: DARK_COLORS.shadow,
        elevation: {
            level0: 'transparent',
            level1: palette.surface,
            level2: palette.surface,
            level3: palette.surface,
            level4: palette.surfaceRaised,
            level5: palette.surfaceRaised,
        },
    },
    navigation: {
        dark: base.dark,
        fonts: DefaultTheme.fonts,
        colors: {
            primary: palette.accent,
            background: palette.background,
            card: palette.surface,
            text: palette.text,
            border: palette.outline,
            notification: palette.accent,
        },
    },
})

export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_COLORS)
export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_COLORS)

/** Paper's provider holds the theme, so it also reaches the content of portals. */
export const useAppTheme = (): AppTheme => useTheme<AppTheme>()

/** Builds a stylesheet once per theme and returns a hook that selects the current one. */
export const createThemedStyles = <
    Styles extends StyleSheet.NamedStyles<Styles>,
>(
    buildStyles: (
        palette: ThemeColors,
    ) => Styles & StyleSheet.NamedStyles<Styles>,
): (() => Styles) => {
    const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
    const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
    return function useStyles() {
        return useAppTheme().dark ? darkStyles : lightStyles
    }
}

/** The surface of a control that floats above a map. */
export const getFloatingStyle = (palette: ThemeColors): ViewStyle => ({
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    boxShadow: `0 2px 6px ${palette.shadow}`,
})
