import { DARK_THEME, LIGHT_THEME } from '../../../theme/themes'
import { StatusBar, useColorScheme } from 'react-native'
import Icon from '../../atoms/Icon'
import type { IconName } from '../../../theme/icons'
import { PaperProvider } from 'react-native-paper'
import React from 'react'
import type { Settings } from '../../../store/slices/settings-slice'

const PAPER_SETTINGS: React.ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => (
        <Icon name={name as IconName} size={size} color={color} />
    ),
}

interface ThemeProviderProps extends React.PropsWithChildren {
    preference: Settings['theme']
}

const ThemeProvider: React.FC<ThemeProviderProps> = ({
    preference,
    children,
}) => {
    const systemScheme = useColorScheme()
    const theme =
        (preference === 'system' ? systemScheme : preference) === 'light'
            ? LIGHT_THEME
            : DARK_THEME
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            {children}
        </PaperProvider>
    )
}

export default ThemeProvider
