import { DARK_THEME, LIGHT_THEME } from '../theme/themes'
import { StatusBar, useColorScheme } from 'react-native'
import Icon from '../components/atoms/Icon'
import type { IconName } from '../theme/icons'
import { NavigationContainer } from '@react-navigation/native'
import { PaperProvider } from 'react-native-paper'
import React from 'react'
import RootNavigator from './RootNavigator'
import ToastProvider from '../components/organisms/ToastProvider'
import { useAppSelector } from '../hooks/use-app-store'

const PAPER_SETTINGS: React.ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => (
        <Icon name={name as IconName} size={size} color={color} />
    ),
}

/** Applies the system theme, or the override from Settings, to Paper and React Navigation. */
const ThemedRoot: React.FC = () => {
    const systemScheme = useColorScheme()
    const preference = useAppSelector(state => state.settings.theme)
    const theme =
        (preference === 'system' ? systemScheme : preference) === 'light'
            ? LIGHT_THEME
            : DARK_THEME
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <ToastProvider>
                <NavigationContainer
                    theme={theme.navigation}
                    documentTitle={{ enabled: false }}>
                    <RootNavigator />
                </NavigationContainer>
            </ToastProvider>
        </PaperProvider>
    )
}

export default ThemedRoot
